const fs = require('node:fs');
const path = require('node:path');

const { NO_KEY, releaseKey } = require('../plugins/releaseKey');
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

/** Ends the command before minutes of building, and before prebuild could delete a keystore inside `android/`. */
function requireUsableKey(options) {
  try {
    const isRelease = /--variant[ =]release\b/i.test(options.join(' '));
    if (!releaseKey(ROOT) && isRelease) throw new Error(NO_KEY);
  } catch ({ message }) {
    console.error(message);
    process.exit(1);
  }
}

const [platform, ...options] = process.argv.slice(2);
if (platform === 'android') requireUsableKey(options);
installMissingPackages();
process.exitCode = generateProject(platform) && runExpo([`run:${platform}`, ...options]) ? 0 : 1;
