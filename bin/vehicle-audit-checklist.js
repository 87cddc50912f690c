#!/usr/bin/env node
const { serveBuild } = require('./server');

// A browser keeps its data per address, so the port never changes by itself.
const DEFAULT_PORT = 4630;

function fail(message) {
  console.error(message);
  process.exit(1);
}

const port = Number(process.env.PORT || DEFAULT_PORT);
if (!Number.isInteger(port) || port < 0 || port > 65535) fail('PORT must be a whole number from 0 to 65535.');

serveBuild(port).then(
  ({ url }) => console.log(`Vehicle Audit Checklist is at ${url}\nPress Ctrl+C to stop.`),
  (error) =>
    fail(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. If the app is already running, open http://127.0.0.1:${port}\n` +
            'Otherwise free the port, or set PORT. Audits saved under one port do not show under another.'
        : `The app could not be served: ${error.message}`,
    ),
);
