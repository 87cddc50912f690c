import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

import { chromiumOptions } from '../../../scripts/lib/chromium';
import { addLag } from './lag';
import { Profile } from './profile';

interface Fixtures {
  /** Watches a context. The test fails if one of its pages throws or asks anything of another host. */
  guard: (context: BrowserContext) => Promise<void>;
  /** Makes a further empty profile on disk. */
  newProfile: (options?: { cameraAllowed?: boolean; heapMegabytes?: number }) => Profile;
  /** A profile on disk: `open()`, `kill()`, and `open()` again. */
  profile: Profile;
  /** Another device: an empty profile that shares nothing with `page` or `profile`. */
  secondProfile: Profile;
}

/**
 * Playwright takes over file pickers only while someone listens, and does not wait until it has. A listener added with
 * the click can come too late, so one is there from the start.
 */
const interceptPickers = (page: Page) => page.on('filechooser', () => {});

export const test = base.extend<Fixtures>({
  guard: [
    async ({ baseURL }, provide) => {
      const faults: string[] = [];
      const noteRequest = (url: string) => {
        if (/^(http|ws)s?:/.test(url) && !url.startsWith(`${baseURL}/`)) faults.push(`Request to ${url}`);
      };
      await provide((context) => {
        context.on('weberror', (thrown) => faults.push(`Uncaught ${thrown.error().stack || thrown.error().message}`));
        context.on('request', (request) => noteRequest(request.url()));
        context.on('page', (page) => page.on('websocket', (socket) => noteRequest(socket.url())));
        context.on('page', interceptPickers);
        context.pages().forEach(interceptPickers);
        return addLag(context);
      });
      expect(faults, 'The app must not throw, nor ask anything of another host').toEqual([]);
    },
    { auto: true },
  ],

  context: async ({ context, guard }, provide) => {
    await guard(context);
    await provide(context);
  },

  newProfile: async ({ baseURL, locale, viewport, serviceWorkers, guard }, provide) => {
    const profiles: Profile[] = [];
    await provide((options) => {
      const profile = new Profile({ ...chromiumOptions(options), baseURL, locale, viewport, serviceWorkers }, guard);
      profiles.push(profile);
      return profile;
    });
    await Promise.all(profiles.map((profile) => profile.discard()));
  },

  profile: ({ newProfile }, provide) => provide(newProfile()),
  secondProfile: ({ newProfile }, provide) => provide(newProfile()),
});

export { expect };
