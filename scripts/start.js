const { installMissingPackages } = require('./lib/packages');
const { buildWebIfStale } = require('./lib/webBuild');

installMissingPackages();
if (!buildWebIfStale()) process.exit(1);
require('../bin/vehicle-audit-checklist');
