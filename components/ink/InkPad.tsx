import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { FigureLayer } from '@/components/drawing/FigureLayer';
import { StrokeSurface } from '@/components/drawing/StrokeSurface';
import { Button } from '@/components/ui/Button';
import { nearestIn, times, wholeOf, type Point, type Size } from '@/domain/drawing/geometry';
import type { PathFigure, Scene } from '@/domain/drawing/scene';
import { extendStroke, type Stroke } from '@/domain/drawing/stroke';
import { inkFigure, padScale } from '@/domain/ink/inkScene';
import { useIsLow } from '@/hooks/useLayout';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { observable, type Observable } from '@/utils/observable';

const UNMEASURED: Size = { width: 1, height: 1 };
const NO_STROKE: Stroke = [];
const figures = new WeakMap<Stroke, PathFigure>();

/** The same figure each time, so that a new stroke redraws none of the others. */
function figureOf(stroke: Stroke): PathFigure {
  const figure = figures.get(stroke) ?? inkFigure(stroke);
  figures.set(stroke, figure);
  return figure;
}

function PenLayer({ pen, ...shown }: { pen: Observable<Stroke> } & Pick<Scene, 'area' | 'scale'>): ReactNode {
  // Hiding the back face makes a browser keep this layer apart, and so not repaint the strokes below it.
  return (
    <View style={{ flex: 1, backfaceVisibility: 'hidden' }}>
      <FigureLayer {...shown} figures={[inkFigure(useObservable(pen))]} />
    </View>
  );
}

interface InkPadProps {
  strokes: readonly Stroke[];
  onChange: (change: (strokes: readonly Stroke[]) => readonly Stroke[]) => void;
  /** While the strokes are being saved. */
  locked: boolean;
  /** Goes with Undo and Clear: above the pad, or beside it on a low screen. */
  children: ReactNode;
}

/** Fills the room that it is given. */
export function InkPad({ strokes, onChange, locked, children }: InkPadProps): ReactNode {
  const { t } = useTexts();
  const isLow = useIsLow();
  const [pen] = useState(() => observable(NO_STROKE));
  const [size, setSize] = useState(UNMEASURED);
  const scale = padScale(strokes, size);
  const area = wholeOf({ width: size.width / scale, height: size.height / scale });
  const frozen = locked || strokes.length === 0;

  function follow(point: Point): void {
    if (!locked) pen.set(extendStroke(pen.get(), nearestIn(area, times(point, 1 / scale))));
  }

  function lift(): void {
    const stroke = pen.get();
    pen.set(NO_STROKE);
    if (stroke.length > 0) onChange((before) => [...before, stroke]);
  }

  return (
    <View className={`flex-1 gap-3 ${isLow ? 'flex-row' : ''}`}>
      <View className={`flex-row flex-wrap items-end gap-2 ${isLow ? 'w-1/4 content-between' : 'justify-end'}`}>
        <View className="min-h-12 max-w-full grow basis-64 justify-center">{children}</View>
        <Button
          iconOnly={isLow}
          icon="corner-up-left"
          label={t('common.undo')}
          disabled={frozen}
          onPress={() => onChange((before) => before.slice(0, -1))}
        />
        <Button
          iconOnly={isLow}
          icon="trash"
          label={t('common.clear')}
          disabled={frozen}
          onPress={() => onChange(() => [])}
        />
      </View>
      <View
        pointerEvents={size === UNMEASURED ? 'none' : 'auto'}
        className="flex-1 overflow-hidden rounded-control border border-edge"
      >
        <StrokeSurface
          label={t('ink.pad')}
          className="flex-1"
          onLayout={({ nativeEvent: { layout } }) => layout.width * layout.height > 0 && setSize(layout)}
          onStart={follow}
          onMove={follow}
          onEnd={lift}
          onCancel={() => pen.set(NO_STROKE)}
        >
          <FigureLayer area={area} scale={scale} figures={strokes.map(figureOf)} />
          <PenLayer area={area} scale={scale} pen={pen} />
        </StrokeSurface>
      </View>
    </View>
  );
}
