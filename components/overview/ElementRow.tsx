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
import { useLayout, useTextScale } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled } from '@/utils/text';

type Columns = Record<'progress' | 'track' | 'result', { width: number }>;

/** The table's widths, which grow with the text. Null on a phone, where a row has two lines and no columns. */
export function useColumns(): Columns | null {
  const scale = useTextScale();
  if (useLayout() === 'phone') return null;
  return { progress: { width: 100 * scale }, track: { width: 68 * scale }, result: { width: 80 * scale } };
}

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
  const columns = useColumns();
  const Title = nested ? Body : Strong;
  const inkOf = (own?: Tally): string => (own?.band === 'C' ? toneColors.bad.text : colors.body);
  return (
    <Touch
      aria-label={joinFilled([title, progress, ...spoken, figureLabel(figures, t, language)], ', ')}
      onPress={onPress}
      className={`gap-x-2 gap-y-1 border-t border-line py-2.5 ${columns ? 'flex-row items-center' : ''} ${nested ? 'pl-4' : ''}`}
    >
      <View className={columns ? 'flex-1' : ''}>
        <Title>{title}</Title>
        {figures.evaluated < figures.answered && figures.evaluated > 0 && (
          <Caption>{coverageLabel(figures, t)}</Caption>
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <View aria-hidden className={columns ? '' : 'flex-1'} style={columns?.progress}>
          <Caption>{columns ? t('audits.ofTotal', { ...figures }) : progress}</Caption>
          <Meter value={figures.answered} total={figures.total} label={progress} />
        </View>
        {columns &&
          cells.map(({ track, own }) => (
            <Body key={track} className="text-right" style={columns.track} color={inkOf(own)}>
              {own && figureLabel(own, t, language)}
            </Body>
          ))}
        <View className="min-w-20 items-end" style={columns?.result}>
          <Badge label={figureLabel(figures, t, language)} tone={figures.band ? gradeTones[figures.band] : 'neutral'} />
        </View>
      </View>
      {!columns && figures.evaluated > 0 && (
        <View className="flex-row flex-wrap gap-x-4">
          {cells.map(
            ({ track, own }, index) =>
              own && (
                <Caption key={track} color={inkOf(own)}>
                  {spoken[index]}
                </Caption>
              ),
          )}
        </View>
      )}
    </Touch>
  );
}
