/** Waits for work whose failure changes nothing for the caller, such as cleaning up after another failure. */
export const ignoreFailure = (work: Promise<unknown> | undefined): Promise<void> =>
  Promise.resolve(work).then(
    () => undefined,
    () => undefined,
  );

/** Like `Promise.all`, but a failure waits for the other to end, so that cleaning up cannot overtake it. */
export async function bothFinished<First, Second>(
  first: Promise<First>,
  second: Promise<Second>,
): Promise<[First, Second]> {
  await Promise.allSettled([first, second]);
  return Promise.all([first, second]);
}
