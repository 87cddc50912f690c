import { serveBuild } from '../../../bin/server';
import { buildWebIfStale } from '../../../scripts/lib/webBuild';

/** Workers read the Playwright config after this has run, and so find the address in E2E_URL. */
export default async function serveApp() {
  if (!buildWebIfStale()) throw new Error('The browser build failed.');
  const server = await serveBuild(Number(process.env.E2E_PORT || 0));
  process.env.E2E_URL = server.url;
  return server.close;
}
