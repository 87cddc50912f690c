import type { Translate } from '@/config/texts';
import { scopeLabel } from '@/domain/audits/labels';
import { slotKey, type Placement, type Slot } from '@/domain/audits/slots';
import { answerOf, type Workbook } from '@/domain/audits/workbook';
import type { Tag } from '@/domain/keywords/keywordIndex';
import type { Language } from '@/types/language';
import { groupBy } from '@/utils/collections';
import { remembered } from '@/utils/remember';
import { searchWords, type SearchWord } from '@/utils/search';

import {
  answerPassages,
  elementPassages,
  passagesOf,
  questionPassages,
  sentencesOf,
  WEIGHTS,
  type Passage,
} from './passages';

/** What the user has written about an audit's questions, beside the answers. */
export interface OwnWords {
  tags: Pick<Tag, 'questionId' | 'word'>[];
  notes: (Placement & { text: string })[];
}

export interface SlotHit {
  slot: Slot;
  rank: number;
  /** The passage that matched best; empty where the question's number or name did, which its row shows anyway. */
  reason: string;
}

interface Match {
  rank: number;
  passage?: Passage;
}

const NO_MATCH: Match = { rank: 0 };
const NONE: Passage[] = [];
const LETTER = /[\p{L}\p{N}]/u;

/** A whole word counts more than the start of one, and that more than its middle. */
function closeness({ kind, searched }: Passage, spelling: string): number {
  // "2.1" is no match for 6.2.1.
  if (kind === 'number') return searched === spelling ? 4 : Number(searched.startsWith(spelling));
  let best = 0;
  for (let at = searched.indexOf(spelling); at >= 0 && best < 4; at = searched.indexOf(spelling, at + 1)) {
    const [starts, ends] = [at - 1, at + spelling.length].map((index) => !LETTER.test(searched[index] ?? ''));
    best = Math.max(best, starts ? (ends ? 4 : 2) : 1);
  }
  return best;
}

/** Further matches add a little, so that a question that is about the word comes before one that only names it. */
function bestMatch(passages: Passage[], word: SearchWord, language: Language): Match {
  let best = NO_MATCH;
  let count = 0;
  for (const passage of passages) {
    let close = 0;
    for (const spelling of word) close = Math.max(close, closeness(passage, spelling));
    if (close === 0) continue;
    count += 1;
    const rank = close * WEIGHTS[passage.kind] - ((passage.language ?? language) === language ? 0 : 0.5);
    if (rank > best.rank) best = { rank, passage };
  }
  return { ...best, rank: best.rank + Math.min(count, 8) / 4 };
}

const better = (a: Match, b: Match): Match => (b.rank > a.rank ? b : a);

function passagesBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
  passages: (item: Item) => Passage[],
): Map<string, Passage[]> {
  return new Map([...groupBy(items, keyOf)].map(([key, own]) => [key, own.flatMap(passages)]));
}

const ownPassages = remembered(({ tags, notes }: OwnWords) => ({
  byQuestion: passagesBy(
    tags,
    ({ questionId }) => questionId,
    ({ word }) => passagesOf('keyword', [word]),
  ),
  bySlot: passagesBy(notes, slotKey, ({ text }) => passagesOf('own', sentencesOf(text))),
}));

/** The slots in which every word of the query is found, best first. An empty query finds them all, in their order. */
export function searchSlots(
  workbook: Workbook,
  own: OwnWords,
  query: string,
  t: Translate,
  language: Language,
): SlotHit[] {
  const words = searchWords(query);
  const { byQuestion, bySlot } = ownPassages(own);
  // The slots of one question share its passages.
  const matchesIn = remembered((passages: Passage[]) => words.map((word) => bestMatch(passages, word, language)));
  const scopes = new Map(
    [...workbook.result.scopes.keys()].map((id) => [id, passagesOf('element', [scopeLabel(workbook.audit, id, t)])]),
  );
  const hits = workbook.slots.flatMap((slot): SlotHit[] => {
    const sources = [
      questionPassages(slot.question),
      elementPassages(slot.element),
      answerPassages(answerOf(workbook, slot.key)),
      byQuestion.get(slot.questionId) ?? NONE,
      bySlot.get(slot.key) ?? NONE,
      scopes.get(slot.scope) ?? NONE,
    ].map(matchesIn);
    const matches = words.map((_, index) => sources.map((found) => found[index] as Match).reduce(better));
    if (matches.some(({ rank }) => rank === 0)) return [];
    const { passage } = matches.reduce(better, NO_MATCH);
    const isShown = !passage || passage.kind === 'number' || (passage.kind === 'name' && passage.language === language);
    const rank = matches.reduce((sum, match) => sum + match.rank, 0);
    return [{ slot, rank, reason: isShown ? '' : passage.text }];
  });
  return hits.sort((a, b) => b.rank - a.rank);
}

/** One hit for each question: its best, and among equals the one in the track or step that is being worked on. */
export function bestPerQuestion(hits: SlotHit[], scope: string): SlotHit[] {
  return [...groupBy(hits, ({ slot }) => slot.questionId).values()].map((own) => {
    const first = own[0] as SlotHit;
    return own.find(({ slot, rank }) => rank === first.rank && slot.scope === scope) ?? first;
  });
}
