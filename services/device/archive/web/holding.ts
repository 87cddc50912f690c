const busy = new Set<object>();

/**
 * Chromium never answers a call on a file's handle that is collected meanwhile. That someone awaits the answer does not
 * keep it alive, so it is held until then.
 */
export function holding<Result>(owner: object, call: Promise<Result>): Promise<Result> {
  busy.add(owner);
  return call.finally(() => busy.delete(owner));
}
