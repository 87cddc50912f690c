import type { ReactNode } from 'react';

import { ratedLabel } from '@/components/results/RatingMark';
import { Notice } from '@/components/ui/Notice';
import type { Slot } from '@/domain/audits/slots';
import { isLow } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

/** What the slot got at the milestone before. */
export function EarlierAnswerNote({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTexts();
  const earlier = useWorkbook((workbook) => workbook.earlier.get(slot.key));
  if (!earlier) return null;
  const answer = earlier.notYetDue ? t('scoring.notYetDue') : ratedLabel(earlier, t);
  return (
    <Notice
      icon="rotate-ccw"
      tone={isLow(earlier.rating) ? 'warning' : 'neutral'}
      message={joinFilled([t('development.lastMilestone', { answer }), earlier.finding], '\n')}
    />
  );
}
