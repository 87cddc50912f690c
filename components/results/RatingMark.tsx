import type { ReactNode } from 'react';
import { Text } from 'react-native';

import type { Translate } from '@/config/texts';
import { ratingColors, toneColors } from '@/config/tokens';
import { ratingLabel } from '@/domain/scoring/describe';
import type { Rated } from '@/domain/scoring/tally';
import { useTexts } from '@/hooks/useTexts';

/** The mark's meaning in full, for the name of the control around it. */
export function ratedLabel({ rating, notEvaluated }: Rated, t: Translate): string {
  if (rating !== null) return ratingLabel(rating, t);
  return t(notEvaluated ? 'scoring.notEvaluated' : 'scoring.unanswered');
}

/** A score or light as a small coloured mark. */
export function RatingMark({ rating, notEvaluated }: Rated): ReactNode {
  const { t } = useTexts();
  const { fill, border, text } = rating === null ? toneColors.neutral : ratingColors[rating];
  const unrated = notEvaluated ? t('scoring.notEvaluatedShort') : '–';
  return (
    <Text
      className="min-w-[30px] overflow-hidden rounded-chip border px-1 py-1 text-center text-chip font-bold"
      style={{ backgroundColor: fill, borderColor: border, color: text }}
    >
      {rating === null ? unrated : ratingLabel(rating, t)}
    </Text>
  );
}
