import { hasCode } from '@/domain/errors';
import { fileStore } from '@/services/device/fileStore';

/** The app that got a file may still be reading it, and does not say when it has finished. */
const KEPT_MS = 30 * 60_000;

const sentAt = new Map<string, number>();

/** For a temporary copy that has been offered to another app. A file of the media folder is never removed by this. */
export const noteExportCopy = (uri: string): void => void sentAt.set(uri, Date.now());

async function dropOlderThan(ageMs: number): Promise<void> {
  for (const [uri, time] of sentAt) {
    if (Date.now() - time < ageMs) continue;
    sentAt.delete(uri);
    await fileStore.release(uri);
  }
}

/** A phone can keep the app alive for weeks, so the copies do not wait for the next start. */
export const dropOldExportCopies = (): Promise<void> => dropOlderThan(KEPT_MS);

/** Runs `work` again if the storage was too full for it while earlier copies took up room. */
export async function withRoomOfExportCopies<Result>(work: () => Promise<Result>): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    if (!hasCode(error, 'common.errors.storageFull') || sentAt.size === 0) throw error;
    await dropOlderThan(-Infinity);
    return work();
  }
}
