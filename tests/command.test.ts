import { spawnSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { serveBuild } from '@/bin/server';
import { dependencies } from '@/package.json';

const folder = mkdtempSync(path.join(tmpdir(), 'audit-serve-'));
const build = path.join(folder, 'dist');
let server: Awaited<ReturnType<typeof serveBuild>>;

const get = (file: string) => fetch(server.url + file);

function runCommand(port: string) {
  const command = require.resolve('../bin/vehicle-audit-checklist');
  return spawnSync(process.execPath, [command], { env: { PORT: port }, encoding: 'utf8', timeout: 30_000 });
}

beforeAll(async () => {
  mkdirSync(build);
  writeFileSync(path.join(build, 'index.html'), 'the app');
  writeFileSync(path.join(folder, 'private.txt'), 'not part of the build');
  server = await serveBuild(0, build);
});

afterAll(() => {
  server.close();
  rmSync(folder, { recursive: true });
});

describe('the server', () => {
  it("answers any screen's address with the app", async () => {
    expect(await (await get('/audits/12')).text()).toBe('the app');
  });

  it('reports a missing script, so that no page is run in its place', async () => {
    expect((await get('/vendor/missing.js')).status).toBe(404);
  });

  it('serves a file that was built after it started', async () => {
    writeFileSync(path.join(build, 'later.js'), 'later');
    expect(await (await get('/later.js')).text()).toBe('later');
  });

  it('serves nothing outside the build', async () => {
    expect(await (await get('/..%2fprivate.txt')).text()).not.toContain('not part of the build');
  });
});

describe('the command', () => {
  it("installs with its server alone, since the app's libraries are compiled into the build", () => {
    expect(Object.keys(dependencies)).toEqual(['sirv']);
  });

  it('stops if its port is taken, since another port would show no audits', () => {
    const { port } = new URL(server.url);
    expect(runCommand(port)).toMatchObject({ status: 1, stderr: expect.stringContaining(`Port ${port} is in use`) });
  });

  it.each(['abc', '-1', '65536', '80.5'])('refuses PORT=%s', (port) => {
    expect(runCommand(port)).toMatchObject({ status: 1, stderr: expect.stringContaining('PORT must be') });
  });
});
