import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart, type BarChartRenderBarProps } from 'react-native-chart-kit/v2';

import { Caption } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { ChartBlock, ChartRow } from '@/domain/report/blocks';
import { joinFilled, shorten } from '@/utils/text';

import { BAR_PITCH, CHART_FONT, ChartLineView, lengthOf } from './ChartLineView';

const AXIS_HEIGHT = 52;
const LABELLED_FROM_WIDTH = 640;
/** The unseen series that fills each line up. The chart tells its scale only through its bars, and a line may have none. */
const REST = 'rest';

const THEME = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.edge,
  text: colors.title,
  mutedText: colors.body,
  typography: { fontFamily: CHART_FONT, axisLabelSize: 13 },
};

const inWords = ({ label, lines }: ChartRow): string =>
  `${label}: ${lines.map(({ figure, note }) => joinFilled([figure, note], ', ')).join('; ')}`;

/** Each line of the chart is a row of its own; a row's further lines go without a label. */
export function ElementChart(chart: ChartBlock): ReactNode {
  const { rows, max, legend } = chart;
  const [width, setWidth] = useState(0);
  const roomy = width >= LABELLED_FROM_WIDTH;
  const counts = chart.scale === 'count';
  const lines = rows.flatMap((row) =>
    row.lines.map((line, index) => ({
      ...line,
      // Counts leave no room for the figure on their bars.
      label:
        index > 0
          ? ''
          : joinFilled(
              [shorten(roomy ? row.label : row.code, roomy ? (counts ? 26 : 34) : 8), counts && line.figure],
              ' · ',
            ),
    })),
  );
  const keys = Array.from({ length: Math.max(1, legend.length) }, (_, series) => `series${series}`);
  const data = lines.map(({ bars }, index): Record<string, string | number> => ({
    line: `line${index}`,
    ...Object.fromEntries(bars.map(({ series, value }) => [keys[series], value])),
    [REST]: max - lengthOf(bars),
  }));

  /** A line's last bar ends at `max`, and so tells where the whole line lies. */
  function drawLine({ bar }: BarChartRenderBarProps): ReactNode {
    const line = lines[bar.dataIndex];
    if (!line || bar.value <= 0) return null;
    const filled = line.bars.filter(({ value }) => value > 0).map(({ series }) => series);
    if (bar.seriesIndex !== (lengthOf(line.bars) < max ? keys.length : Math.max(...filled))) return null;
    const length = (bar.width / bar.value) * max;
    const track = { x: bar.x + bar.width - length, y: bar.y, width: length, height: bar.height };
    return <ChartLineView chart={chart} line={line} track={track} isFirst={bar.dataIndex === 0} roomy={roomy} />;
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
            renderBar={drawLine}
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
