const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** A keyboard, dock or monitor is attached, or the text's size or weight or the display size is set. */
const CHANGES = ['navigation', 'touchscreen', 'colorMode', 'fontScale', 'fontWeightAdjustment', 'density'];

/** Android restarts an activity for each change that it does not list, which closes every screen and picker. */
module.exports = function withSteadyActivity(config) {
  return withAndroidManifest(config, (mod) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const listed = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...listed, ...CHANGES])].join('|');
    return mod;
  });
};
