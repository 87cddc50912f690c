import { ask } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import type { Slot } from '@/domain/audits/slots';
import { headingLabel } from '@/domain/catalogues/catalogue';
import { dueRanges, markNotYetDue, type DueRange } from '@/domain/development/notYetDue';
import type { Texts } from '@/hooks/useTexts';
import type { WorkbookSource } from '@/hooks/useWorkbook';
import { changeAnswersUndoably } from '@/services/audits/answers';
import { joinFilled } from '@/utils/text';

function rangeLabel({ element, track, slots: [first] }: DueRange, { t, language }: Texts): string {
  const where = element && (track || !first ? element : headingLabel(first.element, language));
  return joinFilled([where, track && t(`audits.track.${track}`)], ' · ');
}

/** Lets the auditor mark all unanswered questions of an element or track at once. */
export async function offerNotYetDue(source: WorkbookSource, texts: Texts, around?: Slot): Promise<void> {
  const { t } = texts;
  const choices = dueRanges(source.get(), around).map((range) => ({
    value: range,
    icon: 'clock' as const,
    label: rangeLabel(range, texts),
    caption: t('development.unansweredCount', { count: range.slots.length }),
  }));
  if (choices.length === 0) return notify(t('development.nothingUnanswered'));
  const range = await ask({ title: t('development.markRest'), choices, layout: 'list' });
  if (!range) return;
  notify(
    t('development.marked', { count: range.slots.length }),
    changeAnswersUndoably(source.get(), markNotYetDue(range)),
  );
}
