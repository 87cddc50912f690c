import { AppError } from '@/domain/errors';

// A reloading page may still hold the lock for a moment.
const LOCK_WAIT_MS = 2000;

/** Whether public/index.html got the lock. */
declare const earlyClaim: Promise<boolean>;

let claimed = false;

function waitForLock(): Promise<void> {
  return new Promise<void>((resolve, reject) => {
    const holdForever = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('vehicle-audit-checklist', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdForever)
      .catch((cause: unknown) => reject(new AppError('common.errors.otherTab', {}, cause)));
  });
}

/** Takes the browser's storage for this tab, since a second one cannot open the database. */
export async function claimDataFolder(): Promise<string | undefined> {
  if (claimed) return undefined;
  if (!navigator.locks || !navigator.storage?.getDirectory) throw new AppError('common.errors.browserUnsupported');
  if (!(await earlyClaim)) await waitForLock();
  claimed = true;
  // The browser may refuse; the data is then as safe as any site's.
  void Promise.allSettled([navigator.storage.persist()]);
  return undefined;
}
