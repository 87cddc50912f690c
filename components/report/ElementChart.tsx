import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { ChartBlock, ChartRow } from '@/domain/report/blocks';
import { joinFilled, shorten } from '@/utils/text';

const FONT = Platform.select({ web: '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif' });
const BAR_PITCH = 34;
const AXIS_HEIGHT = 52;
const LABELLED_FROM_WIDTH = 640;
const LETTER_WIDTH = 7;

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
export function ElementChart({ rows, scale, max, legend }: ChartBlock): ReactNode {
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

  const height = lines.length * BAR_PITCH + AXIS_HEIGHT;
  return (
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <View style={{ height }}>
        {width > 0 && (
          <BarChart
            accessibilityLabel={rows.map(inWords).join('. ')}
            data={data}
            xKey="line"
            yKeys={keys}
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
            renderBar={drawBar}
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
