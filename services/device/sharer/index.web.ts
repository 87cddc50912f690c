import { safeFileName } from '@/utils/fileNames';

import { blobOf } from '../files/web/blobUrls';
import { releaseFromMemory } from '../fileStore/index.web';
import type { Sharer } from './types';

/** The browser reads the URL some time after the click. */
const URL_KEPT_MS = 60_000;

export const sharer: Sharer = {
  hasShareSheet: false,
  async share({ uri, name }) {
    const blob = blobOf(uri);
    // Told the real type, the browser would add its own ending to a name that has none.
    const href = URL.createObjectURL(blob.slice(0, blob.size, 'application/octet-stream'));
    Object.assign(document.createElement('a'), { href, download: safeFileName(name) }).click();
    setTimeout(() => URL.revokeObjectURL(href), URL_KEPT_MS);
    releaseFromMemory(uri);
  },
  saveToFolder: () => Promise.reject(new Error('The browser has only its downloads')),
};
