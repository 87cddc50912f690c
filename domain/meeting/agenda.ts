import type { Answer } from '@/domain/audits/answer';
import { slotKey, type Slot } from '@/domain/audits/slots';
import { answerOf, hasFinding, type Workbook } from '@/domain/audits/workbook';
import type { Ink } from '@/domain/ink/ink';
import type { Photo } from '@/domain/photos/photo';
import { deviationsWithoutPoint } from '@/domain/points/drafts';
import { isUnfinished, type ListedPoint } from '@/domain/points/point';
import { gravity, isDeviation } from '@/domain/scoring/ratings';
import { groupBy } from '@/utils/collections';
import { isBlank } from '@/utils/text';

/** All that the meeting may show beside the workbook. Notes and documents are not among it. */
export interface Exhibits {
  points: ListedPoint[];
  photos: Photo[];
  inks: Ink[];
}

export interface Topic extends Exhibits {
  slot: Slot;
  answer: Answer;
}

/** One screen of the closing meeting. */
export type AgendaItem =
  | { kind: 'result' }
  | { kind: 'strengths'; praised: Topic[] }
  | { kind: 'deviation'; topic: Topic; index: number; total: number }
  | { kind: 'points'; points: ListedPoint[] }
  | { kind: 'end'; deviations: number; withoutPoint: number; points: ListedPoint[] };

/** The result, the strengths, each deviation from the worst on, the unfinished points that none of them has, the end. */
export function agendaOf(workbook: Workbook, exhibits: Exhibits): AgendaItem[] {
  const points = groupBy(exhibits.points, slotKey);
  const photos = groupBy(exhibits.photos, slotKey);
  const inks = groupBy(exhibits.inks, slotKey);
  const topics = workbook.slots.map((slot): Topic => ({
    slot,
    answer: answerOf(workbook, slot.key),
    points: points.get(slot.key) ?? [],
    photos: photos.get(slot.key) ?? [],
    inks: inks.get(slot.key) ?? [],
  }));
  const weight = ({ answer, slot }: Topic): number => gravity(answer.rating, slot.question.isStar);
  const deviations = topics.filter(({ answer }) => isDeviation(answer.rating)).sort((a, b) => weight(b) - weight(a));
  const praised = topics.filter(
    ({ slot, answer: { rating } }) => rating !== null && !isDeviation(rating) && hasFinding(workbook, slot.key),
  );
  const discussed = new Set(deviations.map(({ slot }) => slot.key));
  const unfinished = exhibits.points.filter(isUnfinished);
  const others = unfinished.filter((point) => !discussed.has(slotKey(point)));
  const withoutPoint = deviationsWithoutPoint(workbook, exhibits.points).length;
  const hasStrengths = praised.length > 0 || !isBlank(workbook.audit.strengths);
  return [
    { kind: 'result' },
    ...(hasStrengths ? [{ kind: 'strengths' as const, praised }] : []),
    ...deviations.map((topic, index) => ({ kind: 'deviation' as const, topic, index, total: deviations.length })),
    ...(others.length > 0 ? [{ kind: 'points' as const, points: others }] : []),
    { kind: 'end', deviations: deviations.length, withoutPoint, points: unfinished },
  ];
}
