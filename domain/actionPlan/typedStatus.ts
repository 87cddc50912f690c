import { POINT_STATUSES, type PointStatus } from '@/domain/points/point';

import { bareWord } from './columns';

const WORDS: Record<PointStatus, RegExp> = {
  Open: /^(open|notstarted|offen|nichtbegonnen)$/,
  InProgress: /^(inprogress|inwork|ongoing|started|inarbeit|inbearbeitung|inumsetzung|begonnen|lauft|laufend)$/,
  Done: /^(done|closed|completed?|finished|implemented|erledigt|abgeschlossen|geschlossen|umgesetzt|fertig)$/,
};

export function statusMeant(typed: string): PointStatus | undefined {
  const word = bareWord(typed);
  return POINT_STATUSES.find((status) => WORDS[status].test(word));
}
