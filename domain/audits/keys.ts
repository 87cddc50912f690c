import type { Rating, Scheme } from '@/domain/scoring/ratings';

/** Whoever types "10" within this time means 10, not 10 and then 0. */
const ONE_NUMBER_MS = 800;

const RATING_KEYS: Record<Scheme, Record<string, Rating>> = {
  score0to10: { 1: 10, 8: 8, 6: 6, 4: 4, 0: 0 },
  traffic: { 1: 'green', 2: 'yellow', 3: 'red' },
};

export interface KeyPress {
  /** As the DOM names it. */
  key: string;
  slotKey: string;
  /** In milliseconds. */
  at: number;
}

export function ratingFor(scheme: Scheme, press: KeyPress, before?: KeyPress): Rating | undefined {
  const followsOne = before?.key === '1' && before.slotKey === press.slotKey && press.at - before.at < ONE_NUMBER_MS;
  return RATING_KEYS[scheme][press.key === '0' && followsOne ? '1' : press.key];
}

/** What a key types; nothing for one such as Tab or Shift. */
export const characterOf = (key: string): string => (/^\P{Cc}$/u.test(key) ? key : '');

/** A finding that has text already goes on with a new word. */
export const startedWith = (finding: string, character: string): string =>
  /\S$/.test(finding) && /[\p{L}\d]/u.test(character) ? `${finding} ${character}` : finding + character;
