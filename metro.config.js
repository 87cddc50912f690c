const fs = require('node:fs');
const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const defaults = getDefaultConfig(__dirname);
defaults.resolver.assetExts.push('wasm');
// A module runs when it is first used, which spares the start the libraries that Home does not need.
defaults.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// expo-sqlite's file layer for the browser breaks on a full disk. Ours says how.
defaults.resolver.resolveRequest = (context, name, platform) => {
  const isFileLayer = name === './wa-sqlite/AccessHandlePoolVFS';
  return context.resolveRequest(
    context,
    isFileLayer ? path.join(__dirname, 'services/db/web/fileLayer.js') : name,
    platform,
  );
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
