import type { ReactNode } from 'react';

import { ratedLabel } from '@/components/results/RatingMark';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import type { Slot } from '@/domain/audits/slots';
import { isLow } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { isBlank } from '@/utils/text';

/** What the slot got at the milestone before. */
export function EarlierScore({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTexts();
  const earlier = useWorkbook((workbook) => workbook.earlier.get(slot.key));
  if (!earlier) return null;
  const answer = earlier.notYetDue ? t('scoring.notYetDue') : ratedLabel(earlier, t);
  return (
    <Badge tone={isLow(earlier.rating) ? 'warning' : 'neutral'} label={t('development.lastMilestone', { answer })} />
  );
}

export function EarlierFinding({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTexts();
  const finding = useWorkbook(({ earlier }) => earlier.get(slot.key)?.finding ?? '');
  return !isBlank(finding) && <Notice icon="rotate-ccw" message={t('development.lastFinding', { finding })} />;
}
