import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { gradeTones } from '@/config/tokens';
import { resultLabel, type Graded } from '@/domain/scoring/describe';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled } from '@/utils/text';

export function OutcomeBadge({ outcome, provisional }: { outcome: Graded; provisional?: boolean }): ReactNode {
  const { t, language } = useTexts();
  const { grade } = outcome;
  const parts = [resultLabel(outcome, t, language), grade && provisional && t('scoring.provisional')];
  return <Badge label={joinFilled(parts, ' · ')} tone={grade ? gradeTones[grade] : 'neutral'} />;
}
