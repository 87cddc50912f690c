import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { colors } from '@/config/tokens';
import type { Rect as Frame } from '@/domain/drawing/geometry';
import type { Bar, ChartBlock, ChartLine } from '@/domain/report/blocks';
import { joinFilled } from '@/utils/text';

export const CHART_FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });
export const BAR_PITCH = 34;
const LETTER_WIDTH = 7;
const PADDING = 6;

interface ChartLineViewProps {
  chart: ChartBlock;
  line: ChartLine;
  /** From 0 to the chart's `max`. */
  track: Frame;
  /** The first line names the thresholds. */
  isFirst: boolean;
  roomy: boolean;
}

export const lengthOf = (bars: Bar[]): number => bars.reduce((sum, { value }) => sum + value, 0);

const Words = (props: ComponentProps<typeof SvgText>): ReactNode => (
  <SvgText fontFamily={CHART_FONT} fontSize={13} fontWeight="600" fill={colors.title} {...props} />
);

/** One line of a chart: its bars, its figure, and its piece of the dashed thresholds. */
export function ChartLineView({ chart, line, track, isFirst, roomy }: ChartLineViewProps): ReactNode {
  const { bars, figure, note } = line;
  const xOf = (value: number): number => track.x + (value / chart.max) * track.width;
  const baseline = track.y + track.height / 2 + 4.5;
  const top = track.y + (track.height - BAR_PITCH) / 2;
  const end = xOf(lengthOf(bars));
  const counts = chart.scale === 'count';
  const text = joinFilled([!counts && figure, roomy && note], ' · ');
  const needed = text.length * LETTER_WIDTH + 2 * PADDING;
  const inside = !counts && end - track.x > needed;
  const showsText = !counts || xOf(chart.max) - end > needed;
  return (
    <G>
      <Rect {...track} fill={colors.page} />
      {bars.map(({ value, paint, series }, index) => {
        const x = xOf(lengthOf(bars.slice(0, index)));
        return (
          <G key={series}>
            <Rect {...track} x={x} width={xOf(value) - track.x} rx={3} fill={paint.fill} />
            {counts && value > 0 && (
              <Words x={x + PADDING} y={baseline} fill={paint.text}>
                {String(value)}
              </Words>
            )}
          </G>
        );
      })}
      {chart.thresholds.map(({ value, label }) => {
        const ends = { x1: xOf(value), x2: xOf(value), y1: top, y2: top + BAR_PITCH };
        return (
          <G key={value}>
            <Line {...ends} stroke={colors.card} strokeWidth={2} />
            <Line {...ends} stroke={colors.title} strokeWidth={1.5} strokeDasharray="5 3.5" />
            {isFirst && (
              <Words x={xOf(value)} y={top - 3} textAnchor="middle" fontSize={12} fontWeight="400">
                {roomy ? label : String(value)}
              </Words>
            )}
          </G>
        );
      })}
      {showsText && (
        <Words x={(inside ? track.x : end) + PADDING} y={baseline} fill={inside ? bars[0]?.paint.text : colors.title}>
          {text}
        </Words>
      )}
    </G>
  );
}
