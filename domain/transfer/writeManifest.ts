import { MEDIA_PATH } from './layout';
import type { Fingerprint, Manifest } from './manifest';

/** `found` is by path. The app stores no empty file, so one has lost its content and counts as missing. */
export function withEntries(manifest: Manifest, found: Map<string, Fingerprint>): Manifest {
  const emptied = [...found].filter(([, { size }]) => size === 0).map(([path]) => path.slice(MEDIA_PATH.length));
  return {
    ...manifest,
    missingFiles: [...manifest.missingFiles, ...emptied],
    entries: Object.fromEntries([...found].filter(([, { size }]) => size > 0)),
  };
}

export const manifestText = (manifest: Manifest): string => JSON.stringify(manifest, null, 2);
