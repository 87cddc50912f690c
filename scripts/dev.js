const { installMissingPackages } = require('./lib/packages');
const { runExpo } = require('./lib/project');
const { copyVendorFiles } = require('./lib/webBuild');

installMissingPackages();
copyVendorFiles();
process.exitCode = runExpo(['start', '--web', '--localhost', ...process.argv.slice(2)]) ? 0 : 1;
