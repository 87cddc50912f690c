const { once } = require('node:events');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');

const HOST = '127.0.0.1';

/**
 * Serves a browser build on loopback. Port 0 takes a free one.
 * @returns {Promise<{ url: string, close(): void }>}
 */
async function serveBuild(port, folder = path.join(__dirname, '../dist')) {
  // `dev` looks each file up when asked and has the browser revalidate it, so a new build shows on reload.
  const files = sirv(folder, { dev: true, etag: true, single: true, ignores: ['^/(vendor|assets|_expo)/'] });
  const server = http.createServer(files).listen(port, HOST);
  await once(server, 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
  };
}

module.exports = { serveBuild };
