const { spawnSync } = require('node:child_process');
const path = require('node:path');

const { ROOT, commandOf, runNode } = require('./project');

/** Runs a TypeScript file of `scripts/` on the file that is named on the command line. */
function checkFile(command, printer) {
  const [file, ...surplus] = process.argv.slice(2);
  if (!file || surplus.length > 0) {
    console.error(`Usage: npm run -s ${command} -- FILE`);
    process.exit(2);
  }

  // Standard output is for the result alone, so npm's goes to standard error.
  const install = ['-e', "require('./scripts/lib/packages').installMissingPackages()"];
  const installed = spawnSync(process.execPath, install, { cwd: ROOT, stdio: ['ignore', 2, 2] }).status === 0;

  // npm runs scripts in the project's root, and names the caller's folder in INIT_CWD.
  const target = path.resolve(process.env.INIT_CWD ?? '.', file);
  process.exitCode = installed && runNode([commandOf('tsx'), `scripts/${printer}`, target]) ? 0 : 1;
}

module.exports = { checkFile };
