const { installMissingPackages } = require('./lib/packages');
const { runExpo } = require('./lib/project');
const { copyVendorFiles } = require('./lib/webBuild');

installMissingPackages();
copyVendorFiles();
process.exitCode = runExpo(process.argv.slice(2)) ? 0 : 1;
