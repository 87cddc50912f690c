const { installTestPackages } = require('./lib/packages');

installTestPackages();
