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

/** A call on a small file mostly waits for its answer, so this many are under way at a time. */
export const FILES_AT_ONCE = 8;

/** Works on several files at a time. After a failure no more are begun, and those under way are waited for. */
export async function forEachFile<Item>(
  items: Item[] | AsyncIterator<Item>,
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const waiting = Array.isArray(items) ? items.values() : items;
  const failures: unknown[] = [];
  async function workOn(): Promise<void> {
    for (let next = await waiting.next(); !next.done && failures.length === 0; next = await waiting.next()) {
      await work(next.value);
    }
  }
  await Promise.all(Array.from({ length: FILES_AT_ONCE }, () => workOn().catch((error) => failures.push(error))));
  if (failures.length > 0) throw failures[0];
}
