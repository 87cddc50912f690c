/** Like `Promise.all`, but a failure waits for the other to end, so that cleaning up cannot overtake it. */
export async function bothFinished<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return Promise.all([first, second]);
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
