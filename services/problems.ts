import { observable } from '@/utils/observable';

/** The latest failure of work that no tap is waiting for. The frame shows it. */
export const latestProblem = observable<{ error: unknown; retry?: () => void } | null>(null);

export const reportProblem = (error: unknown): void => latestProblem.set({ error });

export const offerRetry = (error: unknown, retry: () => void): void => latestProblem.set({ error, retry });
