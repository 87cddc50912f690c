const { installMissingPackages } = require('./lib/packages');
const { buildWeb } = require('./lib/webBuild');

installMissingPackages();
process.exitCode = buildWeb() ? 0 : 1;
