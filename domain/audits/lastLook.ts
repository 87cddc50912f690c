import { deviationsWithoutPoint } from '@/domain/points/drafts';
import type { ListedPoint } from '@/domain/points/point';
import { isLow } from '@/domain/scoring/ratings';
import type { Place, Verdict } from '@/domain/scoring/verdict';
import { isBlank } from '@/utils/text';

import type { Slot } from './slots';
import { answerOf, hasFinding, listGaps, score, type Gap, type Workbook } from './workbook';

const SLOT_DOUBTS = ['noPoint', 'noRemark', 'noReason', 'bookmark'] as const;

/** What a reviewer would ask. None of it stands in the way of Complete. */
export type Doubt =
  | { kind: (typeof SLOT_DOUBTS)[number]; slot: Slot }
  /** `slot` is the first one that would help. */
  | { kind: 'fewEvaluated'; slot: Slot; verdict: Verdict }
  | { kind: 'unsortedPhotos'; count: number };

export interface LastLook {
  gaps: Gap[];
  doubts: Doubt[];
}

const isIn = ({ element, scope }: Slot, place: Place): boolean =>
  ['', element.code, element.group?.code].includes(place.element) && ['', scope].includes(place.scope);

/** The workbook rules set no minimum, so the trade's is the measure under both rule sets. */
function fewEvaluated(workbook: Workbook): Doubt[] {
  const verdict = score(workbook, 'vda').overall;
  if (!verdict.incomplete && verdict.evaluated > 0) return [];
  const [place] = verdict.incompleteIn;
  const slot = workbook.slots.find((one) => {
    const { notEvaluated, notYetDue } = answerOf(workbook, one.key);
    return notEvaluated && !notYetDue && (!place || isIn(one, place));
  });
  return slot ? [{ kind: 'fewEvaluated', slot, verdict }] : [];
}

export function lastLook(workbook: Workbook, points: ListedPoint[], unsortedPhotos: number): LastLook {
  const withoutPoint = new Set(deviationsWithoutPoint(workbook, points));
  const raised = workbook.slots.map((slot) => {
    const { rating, notEvaluated, notYetDue, reason, flagged } = answerOf(workbook, slot.key);
    return {
      slot,
      noPoint: isLow(rating) && withoutPoint.has(slot),
      noRemark: rating === 8 && !hasFinding(workbook, slot.key),
      noReason: notEvaluated && !notYetDue && isBlank(reason),
      bookmark: flagged,
    };
  });
  const gaps = listGaps(workbook);
  const doubts: Doubt[] = [
    // Unanswered questions are listed already, and would make every audit look too thin.
    ...(gaps.some(({ lacks }) => lacks === 'answer') ? [] : fewEvaluated(workbook)),
    ...(unsortedPhotos > 0 ? [{ kind: 'unsortedPhotos' as const, count: unsortedPhotos }] : []),
    ...SLOT_DOUBTS.flatMap((kind) => raised.filter((one) => one[kind]).map(({ slot }) => ({ kind, slot }))),
  ];
  return { gaps, doubts };
}
