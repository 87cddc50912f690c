import { observable } from '@/utils/observable';

/** The latest failure of work that no tap is waiting for. The frame shows it. */
export const latestProblem = observable<{ error: unknown } | null>(null);

export const reportProblem = (error: unknown): void => latestProblem.set({ error });
