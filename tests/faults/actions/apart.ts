/**
 * An action on something that a world leaves out. Afterwards `read` finds in the rows what it found `before`, or
 * `wanted`, and the latter once `run` has gone through.
 */
export function apart(before, read, wanted, run) {
  let isStored = false;
  return {
    async run(app) {
      await run(app);
      isStored = true;
    },
    effect() {},
    afterwards: ({ rows }, struck) =>
      expect(isStored && struck !== 'kill' ? [wanted] : [wanted, read(before)]).toContainEqual(read(rows)),
  };
}
