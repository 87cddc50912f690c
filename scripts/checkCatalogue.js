const path = require('node:path');

const { installMissingPackages } = require('./lib/packages');
const { commandOf, runNode } = require('./lib/project');

const [file, ...surplus] = process.argv.slice(2);
if (!file || surplus.length > 0) {
  console.error('Usage: npm run -s check-catalogue -- FILE');
  process.exit(2);
}

installMissingPackages();
// npm runs scripts in the project's root, and names the caller's folder in INIT_CWD.
const target = path.resolve(process.env.INIT_CWD ?? '.', file);
process.exitCode = runNode([commandOf('tsx'), 'scripts/printCatalogue.ts', target]) ? 0 : 1;
