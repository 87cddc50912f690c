const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const METHODS = `  private fun isFromRecents(intent: Intent): Boolean =
    (intent.flags and Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0

  override fun onNewIntent(intent: Intent) {
    if (isFromRecents(intent)) intent.setData(null)
    setIntent(intent)
    super.onNewIntent(intent)
  }`;

const ON_CREATE = '    if (savedInstanceState != null || isFromRecents(intent)) intent.setData(null)';

const below = (anchor, tag, newSrc, src) =>
  CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 1, comment: '//' }).contents;

/**
 * Makes `Linking.getInitialURL()` name the file that the user has just opened, and no other. Android repeats an old
 * intent to an activity that it restores or starts from Recents. And React Native drops a new one while it starts.
 */
module.exports = function withOpenedFileOnce(config) {
  return withMainActivity(config, (mod) => {
    let source = AndroidConfig.CodeMod.addImports(mod.modResults.contents, ['android.content.Intent'], false);
    source = below(/^class MainActivity/, 'new-intent', METHODS, source);
    mod.modResults.contents = below(/override fun onCreate\(/, 'old-intent', ON_CREATE, source);
    return mod;
  });
};
