const fs = require('node:fs');
const path = require('node:path');

const { installMissingPackages } = require('./lib/packages');
const { ROOT, runExpo } = require('./lib/project');

/** `expo run` reuses a native project that exists, which would keep an earlier build's permissions. */
function generateProject(platform) {
  // Prebuild moves Expo and React into `dependencies`, which are only what the installed command needs.
  const manifest = path.join(ROOT, 'package.json');
  const before = fs.readFileSync(manifest);
  const generated = runExpo(['prebuild', '--no-install', '--platform', platform]);
  fs.writeFileSync(manifest, before);
  return generated;
}

const [platform, ...options] = process.argv.slice(2);
installMissingPackages();
process.exitCode = generateProject(platform) && runExpo([`run:${platform}`, ...options]) ? 0 : 1;
