import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Line, Rect, Text as SvgText } from 'react-native-svg';

import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { ChartBlock, ChartRow } from '@/domain/report/blocks';
import { joinFilled, shorten } from '@/utils/text';

const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });
const BAR_PITCH = 34;
const AXIS_HEIGHT = 52;
const LABELLED_FROM_WIDTH = 640;
const LETTER_WIDTH = 7;
/** The unseen series that fills each line up. The chart tells its scale only through its bars, and a line may have none. */
const REST = 'rest';

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.edge,
  text: colors.title,
  mutedText: colors.body,
  typography: { fontFamily: FONT, axisLabelSize: 13 },
};

const inWords = ({ label, lines }: ChartRow): string =>
  `${label}: ${lines.map(({ figure, note }) => joinFilled([figure, note], ', ')).join('; ')}`;

/** Each line of the chart is a row of its own; a row's further lines go without a label. */
export function ElementChart({ rows, scale, max, legend, thresholds }: ChartBlock): ReactNode {
  const [width, setWidth] = useState(0);
  const roomy = width >= LABELLED_FROM_WIDTH;
  const lines = rows.flatMap((row) =>
    row.lines.map((line, index) => ({
      ...line,
      label: index > 0 ? '' : shorten(roomy ? row.label : row.code, roomy ? 34 : 8),
    })),
  );
  const keys = Array.from({ length: Math.max(1, legend.length) }, (_, series) => `series${series}`);
  const data = lines.map(({ bars }, index): Record<string, string | number> => ({
    line: `line${index}`,
    ...Object.fromEntries(bars.map(({ series, value }) => [keys[series], value])),
    [REST]: max - bars.reduce((sum, { value }) => sum + value, 0),
  }));

  function drawBar({ bar }: BarChartRenderBarProps): ReactNode {
    const line = lines[bar.dataIndex];
    const paint = line?.bars.find(({ series }) => series === bar.seriesIndex)?.paint;
    if (!line || !paint) return null;
    const text = scale === 'count' ? String(bar.value) : joinFilled([line.figure, roomy && line.note], ' · ');
    const inside = scale === 'count' || bar.width > text.length * LETTER_WIDTH + 12;
    return (
      <G>
        <Rect x={bar.x} y={bar.y} width={bar.width} height={bar.height} rx={3} fill={paint.fill} />
        <SvgText
          x={bar.x + 6 + (inside ? 0 : bar.width)}
          y={bar.y + bar.height / 2 + 4.5}
          fontFamily={FONT}
          fontSize={13}
          fontWeight="600"
          fill={inside ? paint.text : colors.title}
        >
          {text}
        </SvgText>
      </G>
    );
  }

  /** Each line's last bar, which ends at `max`, brings that line's piece of them. */
  function drawThresholds({ bar }: BarChartRenderBarProps): ReactNode {
    const endsLine = bar.seriesIndex === keys.length || data[bar.dataIndex]?.[REST] === 0;
    if (!endsLine || bar.value <= 0) return null;
    const top = bar.y + (bar.height - BAR_PITCH) / 2;
    return thresholds.map(({ value, label }) => {
      const x = bar.x + bar.width - ((max - value) * bar.width) / bar.value;
      const ends = { x1: x, x2: x, y1: top, y2: top + BAR_PITCH };
      return (
        <G key={value}>
          <Line {...ends} stroke={colors.card} strokeWidth={2} />
          <Line {...ends} stroke={colors.title} strokeWidth={1.5} strokeDasharray="5 3.5" />
          {bar.dataIndex === 0 && (
            <SvgText x={x} y={top - 3} textAnchor="middle" fontFamily={FONT} fontSize={12} fill={colors.title}>
              {roomy ? label : String(value)}
            </SvgText>
          )}
        </G>
      );
    });
  }

  const height = lines.length * BAR_PITCH + AXIS_HEIGHT;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={{ height }}>
        {width > 0 && (
          <BarChart
            accessibilityLabel={rows.map(inWords).join('. ')}
            data={data}
            xKey="line"
            yKeys={[...keys, REST]}
            mode="stacked"
            orientation="horizontal"
            width={width}
            height={height}
            yDomain={[0, max]}
            yTickCount={Math.min(max + 1, roomy ? 11 : 6)}
            barWidthRatio={0.82}
            labelStrategy="show"
            legend={false}
            theme={THEME}
            formatXLabel={(_, index) => lines[index]?.label ?? ''}
            formatYLabel={String}
            renderBar={(drawn) => (
              <G>
                {drawBar(drawn)}
                {drawThresholds(drawn)}
              </G>
            )}
          />
        )}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-4">
        {legend.map(({ label, paint }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className="size-3 border border-hint" style={{ backgroundColor: paint.fill }} />
            <Caption>{label}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}
