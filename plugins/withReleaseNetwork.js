const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const OFFLINE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Takes INTERNET from an Android release unless it is `allowed`, so that ML Kit cannot send usage metrics.
 * Only the release manifest is touched, since a development build needs the network to reach Metro.
 */
module.exports = function withReleaseNetwork(config, { allowed }) {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifest = path.join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      if (allowed) {
        await fs.rm(manifest, { force: true });
      } else {
        await fs.mkdir(path.dirname(manifest), { recursive: true });
        await fs.writeFile(manifest, OFFLINE_MANIFEST);
      }
      return mod;
    },
  ]);
};
