/** Like `Promise.all`, but a failure waits for the others to end, so that cleaning up cannot overtake them. */
export async function allFinished<const Jobs extends readonly Promise<unknown>[]>(
  jobs: Jobs,
): Promise<{ -readonly [Index in keyof Jobs]: Awaited<Jobs[Index]> }> {
  await Promise.allSettled(jobs);
  return Promise.all(jobs);
}

export interface Lane {
  /** Runs the job after those before it, whether they failed or not. */
  run<Result>(job: () => Promise<Result>): Promise<Result>;
  /** Resolves once the jobs given so far have ended. */
  idle(): Promise<unknown>;
}

export function lane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  return {
    run(job) {
      const result = last.then(job);
      last = Promise.allSettled([result]);
      return result;
    },
    idle: () => last,
  };
}
