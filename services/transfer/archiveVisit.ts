import { reportProblem } from '@/services/problems';
import { observable, type Observable } from '@/utils/observable';
import { jobQueue } from '@/utils/jobQueue';

import type { IncomingArchive } from './incoming';
import { openArchive } from './incoming';
import { previewArchive } from './preview';
import type { BackupPreview, PackagePreview } from './preview';

export type VisitState =
  | { step: 'checking'; percent: number }
  | { step: 'asking' | 'applying'; archive: IncomingArchive; preview: BackupPreview | PackagePreview }
  | { step: 'refused' | 'failed'; error: unknown };

/** The way of one backup or package from its check to its use. */
export interface ArchiveVisit {
  state: Observable<VisitState>;
  /** Starts the check. The returned function cancels it, and drops what was unpacked once nothing uses it. */
  begin(): () => void;
  /** Null if it failed; the state then says why. */
  apply<Result>(work: (archive: IncomingArchive) => Promise<Result>): Promise<{ result: Result } | null>;
}

export function archiveVisit(uri: string): ArchiveVisit {
  const state = observable<VisitState>({ step: 'checking', percent: 0 });
  const steps = jobQueue();
  let opened: IncomingArchive | undefined;

  async function check(signal: AbortSignal): Promise<void> {
    const onProgress = (done: number): void => {
      if (state.get().step === 'checking') state.set({ step: 'checking', percent: Math.floor(done * 100) });
    };
    try {
      opened = await openArchive(uri, { signal, onProgress });
      const preview = await previewArchive(opened);
      if (!signal.aborted) state.set({ step: 'asking', archive: opened, preview });
    } catch (error) {
      if (!signal.aborted) state.set({ step: 'refused', error });
    }
  }

  async function discard(): Promise<void> {
    const archive = opened;
    opened = undefined;
    await archive?.discard();
  }

  return {
    state,
    begin() {
      const cancelling = new AbortController();
      void steps.run(() => check(cancelling.signal));
      return () => {
        cancelling.abort();
        steps.run(discard).catch(reportProblem);
      };
    },
    async apply(work) {
      const asked = state.get();
      if (asked.step !== 'asking') return null;
      state.set({ ...asked, step: 'applying' });
      try {
        return { result: await steps.run(() => work(asked.archive)) };
      } catch (error) {
        state.set({ step: 'failed', error });
        return null;
      }
    },
  };
}
