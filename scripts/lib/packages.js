const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT, runShell } = require('./project');

function installedVersion(folder) {
  const manifest = path.join(ROOT, folder, 'package.json');
  return fs.existsSync(manifest) ? JSON.parse(fs.readFileSync(manifest, 'utf8')).version : undefined;
}

function matchesLockFile() {
  const { '': project, ...packages } = require('../../package-lock.json').packages;
  // npm writes this file last, so an interrupted install lacks it.
  const finished = fs.existsSync(path.join(ROOT, 'node_modules/.package-lock.json'));
  return (
    finished &&
    Object.keys({ ...project.dependencies, ...project.devDependencies })
      .map((name) => `node_modules/${name}`)
      .every((folder) => installedVersion(folder) === packages[folder].version)
  );
}

function runNpm(args) {
  // During a global install from git, npm would inherit `--global`.
  if (runShell(`npm ${args} --global=false`)) return;
  console.error('The packages could not be installed; npm says why above.');
  process.exit(1);
}

function installMissingPackages() {
  if (matchesLockFile()) return;
  console.error('Installing packages. The first time, this takes a few minutes.');
  // Unlike `npm ci`, this keeps what is there, such as a compiled addon.
  runNpm('install --no-save --include=dev --ignore-scripts --no-audit --no-fund');
}

/** Tests and benches also need better-sqlite3's addon, which may have to be compiled. */
function installTestPackages() {
  installMissingPackages();
  const opens = spawnSync(process.execPath, ['-e', "require('better-sqlite3')()"], { cwd: ROOT }).status === 0;
  if (!opens) runNpm('rebuild better-sqlite3');
}

module.exports = { installMissingPackages, installTestPackages };
