const fs = require('node:fs');
const path = require('node:path');

const { installMissingPackages } = require('./lib/packages');
const { ROOT } = require('./lib/project');
const { buildWebIfStale } = require('./lib/webBuild');

const command = process.env.npm_command;
const packedFrom = process.env.npm_package_resolved;
const prefix = process.env.npm_config_global_prefix;

/**
 * To install a git URL globally, npm first links its temporary clone into the global folder, then unpacks through
 * that link and deletes the clone. Putting a real folder back keeps the command. The same step removes the
 * dependencies that npm has unpacked by then, which is why package.json bundles them.
 */
function unlinkTemporaryClone() {
  const packing = path.basename(ROOT).startsWith('git-clone') && !process.env._PACOTE_NO_PREPARE_;
  if (!packing || !prefix) return;
  const target = path.join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules/vehicle-audit-checklist');
  if (!fs.existsSync(target) || fs.realpathSync(target) !== ROOT) return;
  fs.unlinkSync(target);
  fs.mkdirSync(target);
}

// The build is for `npm pack` and for an install from git. An install in a checkout runs this too, and needs none.
if (packedFrom || !['install', 'ci'].includes(command)) {
  installMissingPackages();
  if (!buildWebIfStale()) process.exit(1);
  unlinkTemporaryClone();
}
