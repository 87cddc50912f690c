import type { AppError } from '@/domain/errors';

export interface JobControls {
  /** From 0 to 1. */
  onProgress?: (done: number) => void;
  signal?: AbortSignal;
}

/** What a worker can do, by name. Inputs and results must survive `structuredClone`. */
export type WorkerJobs = Record<string, (input: never, controls: Required<JobControls>) => unknown>;

/** Comes with a port of its own, which carries the replies one way and a request to cancel the other. */
export interface Order {
  name: string;
  input: unknown;
}

export type Reply = { done: number } | { result: unknown } | { failure: Pick<AppError, 'code' | 'values'> };
