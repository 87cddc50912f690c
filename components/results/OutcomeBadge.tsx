import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { gradeTones } from '@/config/tokens';
import { resultLabel } from '@/domain/scoring/describe';
import type { Grade } from '@/domain/scoring/ratings';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled } from '@/utils/text';

interface OutcomeBadgeProps {
  grade: Grade | null;
  percent: number | null;
  provisional?: boolean;
}

export function OutcomeBadge({ grade, percent, provisional }: OutcomeBadgeProps): ReactNode {
  const { t, language } = useTexts();
  const parts = [resultLabel(grade, percent, t, language), grade && provisional && t('scoring.provisional')];
  return <Badge label={joinFilled(parts, ' · ')} tone={grade ? gradeTones[grade] : 'neutral'} />;
}
