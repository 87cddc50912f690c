const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const defaults = getDefaultConfig(__dirname);
defaults.resolver.assetExts.push('wasm');
// In the browser a module runs when it is first used, which spares the start libraries that Home does not need.
defaults.transformer.getTransformOptions = async (_entryPoints, { platform }) => ({
  transform: { experimentalImportSupport: true, inlineRequires: platform === 'web' },
});

/** Modules of libraries that the browser build takes from this project instead. Each file says why. */
const BROWSER_SUBSTITUTES = new Map([
  ['./wa-sqlite/AccessHandlePoolVFS', 'services/db/browserVfs.js'],
  [defaults.transformer.asyncRequireModulePath, 'app/browser/asyncRequire.js'],
  ...['nativewind', 'react-native-css-interop']
    .flatMap((name) => [name, `${name}/jsx-runtime`, `${name}/jsx-dev-runtime`])
    .map((name) => [name, 'app/browser/jsxRuntime.js']),
]);
defaults.resolver.resolveRequest = (context, name, platform) => {
  const substitute = platform === 'web' && BROWSER_SUBSTITUTES.get(name);
  return context.resolveRequest(context, substitute ? path.join(__dirname, substitute) : name, platform);
};

// The DSN is compiled into the code, and Metro's cache would otherwise keep the previous one.
defaults.cacheVersion += process.env.EXPO_PUBLIC_SENTRY_DSN ?? '';

const config = withNativeWind(defaults, {
  input: './app/global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
const { transformer } = config;

// Transformer settings are part of Metro's cache key. With a relative path, every checkout shares one cache.
transformer.cssInterop_transformerPath = path.relative(
  path.dirname(config.transformerPath),
  transformer.cssInterop_transformerPath,
);

// NativeWind writes this file only after Metro has listed the project's files, which fails the first build.
fs.appendFileSync(path.resolve(transformer.cssInterop_outputDirectory, 'web.css'), '');

module.exports = config;
