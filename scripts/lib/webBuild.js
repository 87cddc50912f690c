const { createHash } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');

const vendorFiles = require('../vendorFiles');
const { DIST, ROOT, runExpo, runNode } = require('./project');

const VENDOR = path.join(ROOT, 'public/vendor');
const STAMP = path.join(DIST, '.sources');

const SOURCE_FOLDERS = ['app', 'assets', 'components', 'config', 'domain', 'hooks', 'public', 'services', 'utils'];
const SOURCE_FILES = [
  '.env',
  '.env.local',
  'app.config.ts',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
  'package.json',
  'package-lock.json',
  'scripts/vendorFiles.js',
  'scripts/writeServiceWorker.js',
  'tailwind.config.js',
];

function filesIn(entry) {
  if (entry === VENDOR || /\.test\.tsx?$/.test(entry) || !fs.existsSync(entry)) return [];
  if (!fs.statSync(entry).isDirectory()) return [entry];
  return fs.readdirSync(entry).flatMap((name) => filesIn(path.join(entry, name)));
}

function fingerprintSources() {
  const hash = createHash('sha1').update(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '');
  const files = [...SOURCE_FOLDERS, ...SOURCE_FILES].flatMap((entry) => filesIn(path.join(ROOT, entry)));
  for (const file of files.sort()) hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  return hash.digest('hex');
}

/** Expo serves public/ in development, and copies it into a build. */
function copyVendorFiles() {
  fs.rmSync(VENDOR, { recursive: true, force: true });
  for (const [target, source] of Object.entries(vendorFiles)) {
    fs.cpSync(path.join(ROOT, 'node_modules', source), path.join(VENDOR, target), { recursive: true });
  }
}

function buildWeb() {
  const sources = fingerprintSources();
  fs.rmSync(STAMP, { force: true });
  copyVendorFiles();
  if (!runExpo(['export', '--platform', 'web', '--output-dir', DIST])) return false;
  if (!runNode(['scripts/writeServiceWorker.js'])) return false;
  fs.writeFileSync(STAMP, sources);
  return true;
}

function buildWebIfStale() {
  const present = [STAMP, path.join(DIST, 'index.html')].every((file) => fs.existsSync(file));
  return (present && fs.readFileSync(STAMP, 'utf8') === fingerprintSources()) || buildWeb();
}

module.exports = { buildWeb, buildWebIfStale, copyVendorFiles };
