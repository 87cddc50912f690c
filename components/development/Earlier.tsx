import type { ReactNode } from 'react';

import { ratedLabel } from '@/components/results/RatingMark';
import { Badge } from '@/components/ui/Badge';
import { Notice } from '@/components/ui/Notice';
import type { SlotFinder } from '@/domain/audits/run';
import { isLow } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { isBlank } from '@/utils/text';

/** What the slot got at the milestone before. */
export function EarlierScore({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const earlier = useWorkbook((workbook) => workbook.earlier.get(find(workbook).key));
  if (!earlier) return null;
  const answer = earlier.notYetDue ? t('scoring.notYetDue') : ratedLabel(earlier, t);
  return (
    <Badge tone={isLow(earlier.rating) ? 'warning' : 'neutral'} label={t('development.lastMilestone', { answer })} />
  );
}

export function EarlierFinding({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const finding = useWorkbook((workbook) => workbook.earlier.get(find(workbook).key)?.finding ?? '');
  return !isBlank(finding) && <Notice icon="rotate-ccw" message={t('development.lastFinding', { finding })} />;
}
