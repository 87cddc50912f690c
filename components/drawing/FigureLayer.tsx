import { memo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import Svg, { Path, Text } from 'react-native-svg';

import { FIGURE_FONT, type Figure, type Scene } from '@/domain/drawing/scene';

/** The phones take one family's name. */
const LABEL_TYPEFACE = Platform.select({ ios: 'Arial', android: 'sans-serif', default: FIGURE_FONT.family });

const FigureShape = memo(function FigureShape({ figure }: { figure: Figure }): ReactNode {
  if ('path' in figure) {
    const { path, fill = 'none', stroke, strokeWidth } = figure;
    return (
      <Path
        d={path}
        fill={fill}
        stroke={stroke}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    );
  }
  const { text, at, fontSize, fill } = figure;
  return (
    <Text
      x={at.x}
      y={at.y}
      fill={fill}
      fontSize={fontSize}
      fontFamily={LABEL_TYPEFACE}
      fontWeight={FIGURE_FONT.weight}
      textAnchor="middle"
    >
      {text}
    </Text>
  );
});

const Figures = memo(function Figures({ figures }: Pick<Scene, 'figures'>): ReactNode {
  return figures.map((figure, index) => <FigureShape key={index} figure={figure} />);
});

/**
 * Shows `area` from its parent's top left, at `scale` points to a unit. A phone repaints a whole layer on any change,
 * so what follows the pen belongs on a layer of its own.
 */
export function FigureLayer({ area, scale, figures }: Omit<Scene, 'picture'>): ReactNode {
  // react-native-svg cuts a size down to whole points, which on a phone would shift the figures by several pixels.
  return (
    <View style={{ position: 'absolute', left: 0, top: 0, width: area.width * scale, height: area.height * scale }}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
        preserveAspectRatio="none"
      >
        <Figures figures={figures} />
      </Svg>
    </View>
  );
}
