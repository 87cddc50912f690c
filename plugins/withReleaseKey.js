const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

const { NO_KEY, releaseKey } = require('./releaseKey');

const TAG = 'release-key';

/** Groovy expands nothing between single quotes. */
const quoted = (text) => `'${text.replace(/[\\']/g, '\\$&')}'`;

const signing = ({ keystore, alias }) => `android {
    signingConfigs {
        release {
            storeFile = file(${quoted(keystore)})
            storePassword = System.getenv('ANDROID_KEYSTORE_PASSWORD')
            keyAlias = ${quoted(alias)}
            keyPassword = System.getenv('ANDROID_KEY_PASSWORD') ?: System.getenv('ANDROID_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}`;

const REFUSAL = `android.buildTypes.release.signingConfig = null
gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:bundleRelease')) {
        throw new GradleException(${quoted(NO_KEY)})
    }
}`;

/** Expo's template signs a release with its public debug key. This signs it with yours, or refuses to build it. */
module.exports = function withReleaseKey(config) {
  return withAppBuildGradle(config, (mod) => {
    const key = releaseKey(mod.modRequest.projectRoot);
    const newSrc = key ? signing(key) : REFUSAL;
    const merge = {
      src: mod.modResults.contents,
      newSrc,
      tag: TAG,
      anchor: /^dependencies \{/,
      offset: 0,
      comment: '//',
    };
    mod.modResults.contents = CodeGenerator.mergeContents(merge).contents;
    return mod;
  });
};
