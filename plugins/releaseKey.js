const fs = require('node:fs');
const path = require('node:path');

const NO_KEY =
  'A release needs your own key, or it could not be updated without deleting its audits. ' +
  'Set ANDROID_KEYSTORE, ANDROID_KEYSTORE_PASSWORD and ANDROID_KEY_ALIAS.';

/** The Android key that the environment names, or null if it names none. The passwords stay in the environment. */
function releaseKey(projectRoot) {
  const file = process.env.ANDROID_KEYSTORE;
  const alias = process.env.ANDROID_KEY_ALIAS;
  if (!file || !alias || !process.env.ANDROID_KEYSTORE_PASSWORD) return null;
  const keystore = path.resolve(projectRoot, file);
  if (keystore.startsWith(path.join(projectRoot, 'android', path.sep))) {
    throw new Error('ANDROID_KEYSTORE must lie outside android/, which every build deletes.');
  }
  if (!fs.existsSync(keystore)) throw new Error(`ANDROID_KEYSTORE names ${keystore}, which does not exist.`);
  return { keystore, alias };
}

module.exports = { NO_KEY, releaseKey };
