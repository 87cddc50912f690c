import { createHash } from 'node:crypto';

import { AWKWARD_TEXTS } from '../support/awkward';

/** The same seed gives the same throws. */
export function diceOf(seed) {
  let throws = 0;
  const below = (bound) => createHash('sha256').update(`${seed}/${throws++}`).digest().readUInt32BE() % bound;
  const pick = (items) => (items.length > 0 ? items[below(items.length)] : undefined);
  return {
    below,
    pick,
    oneIn: (count) => below(count) === 0,
    /** At least one. */
    some(items) {
      const sure = pick(items);
      return items.filter((item) => item === sure || below(2) === 0);
    },
    /** Never the same twice. */
    word: () => `w${throws++}`,
    text: () => `${pick(AWKWARD_TEXTS)} ${throws}`,
  };
}
