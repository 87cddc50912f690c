import { ignoreFailure } from './promises';

export interface JobQueue {
  /** Runs the job after those before it, whether they failed or not. A job that waits for a later one never ends. */
  run<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Resolves once the jobs given so far have ended. */
  idle(): Promise<void>;
}

export function jobQueue(): JobQueue {
  let last = Promise.resolve();
  return {
    run(job) {
      const result = last.then(job);
      last = ignoreFailure(result);
      return result;
    },
    idle: () => last,
  };
}
