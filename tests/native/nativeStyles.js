const { execFileSync } = require('node:child_process');
const path = require('node:path');
const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const ROOT = path.join(__dirname, '../..');

/** The app's classes as Metro compiles them for a phone. */
function compileStyles(platform) {
  const css = execFileSync(process.execPath, ['node_modules/tailwindcss/lib/cli.js', '--input', 'app/global.css'], {
    cwd: ROOT,
    env: { ...process.env, NATIVEWIND_OS: platform },
    stdio: 'pipe',
  });
  return cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}

module.exports = { compileStyles };
