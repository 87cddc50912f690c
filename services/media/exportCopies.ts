import { fileStore } from '@/services/device/fileStore';

/** The app that got a file may still be reading it, and does not say when it has finished. */
const KEPT_MS = 30 * 60_000;

const sentAt = new Map<string, number>();

/** For a temporary copy that has been offered to another app. A file of the media folder is never removed by this. */
export const noteExportCopy = (uri: string): void => void sentAt.set(uri, Date.now());

/** A phone can keep the app alive for weeks, so the copies do not wait for the next start. */
export async function dropOldExportCopies(): Promise<void> {
  for (const [uri, time] of sentAt) {
    if (Date.now() - time < KEPT_MS) continue;
    sentAt.delete(uri);
    await fileStore.release(uri);
  }
}
