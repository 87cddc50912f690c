import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Meter } from '@/components/ui/Meter';
import { Touch } from '@/components/ui/Touch';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { colors, gradeTones, toneColors } from '@/config/tokens';
import type { Track } from '@/domain/catalogues/catalogue';
import { coverageLabel, figureLabel } from '@/domain/scoring/describe';
import type { Tally } from '@/domain/scoring/tally';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled } from '@/utils/text';

export const COLUMN = {
  title: 'shrink grow basis-56',
  figures: 'shrink grow-0 flex-row items-center gap-2',
  progress: 'w-[92px] shrink',
  track: 'w-[68px]',
  result: 'min-w-[76px] items-end',
};

interface ElementRowProps {
  title: string;
  figures: Tally & { byScope?: Map<string, Tally> };
  /** The tracks that have a column of their own. */
  tracks: Track[];
  /** Below a heading. */
  nested?: boolean;
  onPress: () => void;
}

export function ElementRow({ title, figures, tracks, nested, onPress }: ElementRowProps): ReactNode {
  const { t, language } = useTexts();
  const progress = t('audits.progress', { ...figures });
  const cells = tracks.map((track) => ({ track, own: figures.byScope?.get(track) }));
  const spoken = cells.map(
    ({ track, own }) => own && `${t(`audits.trackShort.${track}`)} ${figureLabel(own, t, language)}`,
  );
  const Title = nested ? Body : Strong;
  return (
    <Touch
      aria-label={joinFilled([title, progress, ...spoken, figureLabel(figures, t, language)], ', ')}
      onPress={onPress}
      className="flex-row flex-wrap items-center justify-end gap-2 border-t border-line py-2"
    >
      <View className={`${COLUMN.title} ${nested ? 'pl-4' : ''}`}>
        <Title>{title}</Title>
        {figures.evaluated < figures.answered && figures.evaluated > 0 && (
          <Caption>{coverageLabel(figures, t)}</Caption>
        )}
      </View>
      <View className={COLUMN.figures}>
        <View aria-hidden className={COLUMN.progress}>
          <Caption>{t('audits.ofTotal', { ...figures })}</Caption>
          <Meter value={figures.answered} total={figures.total} label={progress} />
        </View>
        {cells.map(({ track, own }) => (
          <Body
            key={track}
            className={`${COLUMN.track} text-right`}
            color={own?.band === 'C' ? toneColors.bad.text : colors.body}
          >
            {own && figureLabel(own, t, language)}
          </Body>
        ))}
        <View className={COLUMN.result}>
          <Badge label={figureLabel(figures, t, language)} tone={figures.band ? gradeTones[figures.band] : 'neutral'} />
        </View>
      </View>
    </Touch>
  );
}
