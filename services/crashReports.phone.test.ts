import { once } from 'node:events';
import http from 'node:http';

// The real SDK, which sends to an endpoint that this file starts.
jest.unmock('@sentry/react-native');
jest.mock('@/services/device/appInfo', () => ({ appVersion: () => '1.0.0' }));

const SECRETS = ['Example Plastics', 'Weld seam', 'Hall', 'seam.jpg', 'drawing.js', 'INSTALLATION'];
const AUDIT_TEXT = 'Example Plastics: Weld seam torn\n    at Hall (seam.jpg:3:1)\n    at Hall (drawing.js:4:2)';

let endpoint, received;
const sdkLoaded = () => '__SENTRY__' in globalThis;

function auditError() {
  const error = new TypeError(AUDIT_TEXT, { cause: new Error(AUDIT_TEXT) });
  const frame = 'at saveFinding (address at /var/containers/INSTALLATION/App.app/main.jsbundle:1:4711)';
  return Object.assign(error, { stack: `TypeError: ${AUDIT_TEXT}\n    ${frame}`, finding: AUDIT_TEXT });
}

function post(url, { method, body }) {
  return new Promise((resolve, reject) => {
    const answered = (response) => resolve({ status: response.resume().statusCode, headers: new Map() });
    http.request(url, { method, agent: false }, answered).on('error', reject).end(body);
  });
}

/** Starts the app's crash reporting afresh, as built with or without a DSN. */
function startApp({ hasDsn = true } = {}) {
  jest.resetModules();
  delete globalThis.__SENTRY__;
  process.env.EXPO_PUBLIC_SENTRY_DSN = hasDsn ? `http://key@127.0.0.1:${endpoint.address().port}/1` : '';
  return require('./crashReports');
}

/** Once caught by a screen, once uncaught. The SDK would skip an error that it has seen before. */
async function crash(app, makeError = auditError) {
  await app.reportCrash(makeError());
  await ErrorUtils.getGlobalHandler()(makeError(), false);
  if (sdkLoaded()) await require('@sentry/react-native').flush();
}

beforeAll(async () => {
  endpoint = http.createServer(async (request, response) => {
    const body = Buffer.concat(await request.toArray()).toString();
    received.push({ all: `${request.url} ${request.rawHeaders} ${body}`, event: JSON.parse(body.split('\n')[2]) });
    response.end();
  });
  await once(endpoint.listen(0, '127.0.0.1'), 'listening');
  // The phone's own fetch is native code.
  globalThis.fetch = post;
  // The SDK starts a timer on import, which would keep Jest from exiting.
  jest.spyOn(globalThis, 'setInterval').mockImplementation(() => 0);
});

afterAll(() => endpoint.close());

beforeEach(() => {
  received = [];
  let handler = () => {};
  globalThis.ErrorUtils = { getGlobalHandler: () => handler, setGlobalHandler: (next) => (handler = next) };
});

test('with the toggle off, nothing is sent and the SDK is not loaded', async () => {
  const app = startApp();
  await app.setCrashConsent(false);
  await crash(app);
  expect([received, sdkLoaded()]).toEqual([[], false]);
});

test('a build without a DSN sends nothing, even with the toggle on', async () => {
  const app = startApp({ hasDsn: false });
  await app.setCrashConsent(true);
  await crash(app);
  expect([app.canSendCrashReports, received, sdkLoaded()]).toEqual([false, [], false]);
});

test('with the toggle on, caught and uncaught errors arrive as type and frames, without the audit text', async () => {
  const app = startApp();
  await app.setCrashConsent(true);
  const Sentry = require('@sentry/react-native');
  Sentry.addBreadcrumb({ message: AUDIT_TEXT });
  Sentry.setExtra('finding', AUDIT_TEXT);
  await crash(app);

  expect(received).toHaveLength(2);
  for (const { all, event } of received) {
    for (const secret of SECRETS) expect(all).not.toContain(secret);
    const frames = [{ filename: 'main.jsbundle', function: 'saveFinding', lineno: 1, colno: 4711 }];
    expect(event.exception).toEqual({ values: [{ type: 'TypeError', stacktrace: { frames } }] });
    expect(Object.keys(event).sort().join()).toBe('event_id,exception,level,platform,release,sdk,timestamp');
  }
});

test.each([
  ['a text', () => AUDIT_TEXT],
  ['an object', () => ({ name: 'Example Plastics', message: AUDIT_TEXT, stack: AUDIT_TEXT })],
  ['an error named after a finding', () => Object.assign(auditError(), { name: 'Weld seam' })],
])('throwing %s gives nothing away', async (_, thrown) => {
  const app = startApp();
  await app.setCrashConsent(true);
  await crash(app, thrown);
  expect(received.map(({ event }) => event.exception.values[0].type)).toEqual(['Error', 'Error']);
  for (const secret of SECRETS) expect(JSON.stringify(received)).not.toContain(secret);
});

test('switching off stops even a report that is under way, and switching on again resumes', async () => {
  const app = startApp();
  await app.setCrashConsent(true);
  await Promise.all([crash(app), app.setCrashConsent(false)]);
  await crash(app);
  expect(received).toEqual([]);

  await app.setCrashConsent(true);
  await crash(app);
  expect(received).toHaveLength(2);
});
