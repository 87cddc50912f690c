const path = require('node:path');
const { generateSW } = require('workbox-build');

const { DIST } = require('./lib/project');

generateSW({
  swDest: path.join(DIST, 'serviceWorker.js'),
  globDirectory: DIST,
  globPatterns: ['**/*'],
  // The default leaves out assets/node_modules/, where SQLite and the icons are.
  globIgnores: [],
  maximumFileSizeToCacheInBytes: Number.MAX_SAFE_INTEGER,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
  clientsClaim: true,
  // While the server runs, the page comes from there, so that a new build shows at the next start.
  directoryIndex: null,
  runtimeCaching: [
    {
      urlPattern: ({ request }) => request.mode === 'navigate',
      handler: 'NetworkOnly',
      options: { precacheFallback: { fallbackURL: 'index.html' } },
    },
  ],
}).then(({ warnings }) => {
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
});
