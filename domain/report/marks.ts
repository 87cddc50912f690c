import type { Translate } from '@/config/texts';
import { colors, gradeTones, printColors, ratingColors, toneColors } from '@/config/tokens';
import { gradeLabel, ratingLabel } from '@/domain/scoring/describe';
import type { Grade, Rating } from '@/domain/scoring/ratings';
import type { Rated } from '@/domain/scoring/tally';

import type { Cell, Mark, Paint } from './blocks';

export const PLAIN: Paint = { fill: colors.inset, text: colors.body };

export const solid = (fill: string): Paint => ({ fill, text: colors.card });
const warning = (fill: string): Paint => ({ fill, text: colors.title });

/** Darker as they get worse, so that low scores stand out in greyscale too. */
export const RATING_PAINTS: Record<Rating, Paint> = {
  10: ratingColors[10],
  8: ratingColors[8],
  6: warning(printColors.warning),
  4: warning(printColors.poor),
  0: solid(ratingColors[0].text),
  green: ratingColors.green,
  yellow: warning(printColors.warning),
  red: solid(ratingColors.red.text),
};

export function ratingMark({ rating, notEvaluated, notYetDue }: Rated & { notYetDue?: boolean }, t: Translate): Mark {
  if (rating !== null) return { label: ratingLabel(rating, t), paint: RATING_PAINTS[rating] };
  const skipped = t(notYetDue ? 'scoring.notYetDueShort' : 'scoring.notEvaluatedShort');
  return { label: notEvaluated ? skipped : '–', paint: PLAIN };
}

export function gradeMark(grade: Grade | null, t: Translate): Mark {
  if (grade === null) return { label: '–', paint: { fill: colors.line, text: colors.body } };
  const tone = gradeTones[grade];
  return {
    label: gradeLabel(grade, t),
    paint:
      tone === 'warning' ? RATING_PAINTS.yellow : solid(tone === 'bad' ? ratingColors.red.text : toneColors.good.text),
  };
}

export const markCell = ({ label, paint }: Mark): Cell => ({ text: label, paint, strong: true });
