import { memo, useState, type ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Touch } from '@/components/ui/Touch';
import { colors, ratingColors } from '@/config/tokens';
import { ratingLabel } from '@/domain/scoring/describe';
import { RATINGS, type Rating } from '@/domain/scoring/ratings';
import { useLayout, useTextScale } from '@/hooks/useLayout';
import { useStableHandler } from '@/hooks/useStableHandler';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';

/** What a tile's longest word takes at the usual text size. */
const TEXT_WIDTHS = { score0to10: 40, traffic: 76 };
/** What five tiles take with their captions spelt out. */
const FULL_ROW_WIDTH = 480;

interface TileProps {
  rating: Rating;
  checked: boolean;
  minWidth: number;
  isNarrow: boolean;
  onRate: (rating: Rating) => void;
}

const RatingTile = memo(function RatingTile({ rating, checked, minWidth, isNarrow, onRate }: TileProps): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const { fill, border, text } = ratingColors[rating];
  const isShortened = isNarrow && (rating === 8 || rating === 6 || rating === 4);
  const caption = t(isShortened ? `scoring.shortCaption.${rating}` : `scoring.caption.${rating}`);
  return (
    <Touch
      role="radio"
      aria-label={`${ratingLabel(rating, t)} ${caption}: ${t(`scoring.ratingMeaning.${rating}`)}`}
      aria-checked={checked}
      disabled={completed}
      onPress={() => onRate(rating)}
      className="grow items-center justify-center rounded-control py-2"
      style={{
        // With `minWidth` and no `flexBasis`, Yoga lays a wrapped tile over the button below.
        flexBasis: minWidth,
        backgroundColor: checked ? fill : colors.card,
        borderColor: checked ? border : colors.edge,
        borderWidth: checked ? 3 : 1,
        marginVertical: checked ? 0 : 2,
      }}
    >
      <Text className="text-score font-bold" style={{ color: text }}>
        {ratingLabel(rating, t)}
      </Text>
      <Text className="text-center text-xs" style={{ color: checked ? text : colors.body }}>
        {caption}
      </Text>
    </Touch>
  );
});

export function RatingTiles({ value, onRate }: { value: Rating | null; onRate: (rating: Rating) => void }): ReactNode {
  const { t } = useTexts();
  const rate = useStableHandler(onRate);
  const scheme = useWorkbook(({ catalogue }) => catalogue.scheme);
  const textScale = useTextScale();
  const minWidth = Math.max(48, TEXT_WIDTHS[scheme] * textScale);
  const [isNarrow, setNarrow] = useState(useLayout() === 'phone');
  return (
    <View
      role="radiogroup"
      aria-label={t('question.score')}
      className="flex-row flex-wrap gap-1.5"
      onLayout={({ nativeEvent }) => setNarrow(nativeEvent.layout.width < FULL_ROW_WIDTH * textScale)}
    >
      {RATINGS[scheme].map((rating) => (
        <RatingTile
          key={rating}
          rating={rating}
          checked={rating === value}
          minWidth={minWidth}
          isNarrow={isNarrow}
          onRate={rate}
        />
      ))}
    </View>
  );
}
