import type { Translate } from '@/config/texts';
import { countsLabel } from '@/domain/changes/summary';
import { joinFilled, shorten } from '@/utils/text';

import { outcomeOf, takenIn, type MergeOutcome } from './outcome';
import type { MergePlan } from './planMerge';

const DESCRIPTION_LENGTH = 60;

/** "Taken in: 3 answers, 1 photo", and what is deleted. */
export function changesLabel(outcome: MergeOutcome, t: Translate): string {
  const lines = (['taken', 'deleted'] as const).map((kind) => {
    const own = takenIn(outcome).filter(({ values }) => (values === null) === (kind === 'deleted'));
    return (
      own.length > 0 &&
      t(`merge.${kind}`, {
        counts: countsLabel(
          own.map(({ difference }) => difference),
          t,
        ),
      })
    );
  });
  return joinFilled(lines, '\n') || t('merge.nothingNew');
}

/** What the user has to know before the merge. */
export function consequencesOf({ reopened, superseded, refused, moved }: MergeOutcome, t: Translate): string[] {
  const numbers = moved.map((point) =>
    t('merge.moved', { ...point, description: shorten(point.description, DESCRIPTION_LENGTH) }),
  );
  const report = [
    reopened[0] && t(`merge.reopened.${reopened[0]}`),
    superseded.length > 0 && t('merge.superseded', { count: superseded.length }),
    refused.length > 0 && t('merge.signaturesStay'),
  ];
  return [joinFilled(report, ' '), numbers.join('\n')].filter(Boolean);
}

/** Whether there is anything to ask or to announce. Otherwise one tap merges. */
export function needsCheck(plan: MergePlan, t: Translate): boolean {
  const outcome = outcomeOf(plan, {});
  return (
    plan.conflicts.length > 0 || consequencesOf(outcome, t).length > 0 || takenIn(outcome).some(({ values }) => !values)
  );
}
