import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType, State, type PanGesture } from 'react-native-gesture-handler';

import type { TouchSorter } from '@/domain/drawing/touches';

import type { TouchLayerProps } from './TouchLayer.types';

/**
 * A pan wins against scrolling at once. Its raw touches are read, since its own events average the fingers. A dot
 * may end it as failed, and still counts.
 */
function rawTouches(sorter: TouchSorter): PanGesture {
  return Gesture.Pan()
    .withTestId('strokes')
    .minDistance(0)
    .shouldCancelWhenOutside(false)
    .runOnJS(true)
    .onTouchesDown(({ changedTouches, pointerType }) => sorter.down(changedTouches, pointerType === PointerType.STYLUS))
    .onTouchesMove(({ changedTouches }) => sorter.move(changedTouches))
    .onTouchesUp(({ changedTouches }) => sorter.up(changedTouches))
    .onFinalize(({ state }) => (state === State.CANCELLED ? sorter.cancel() : sorter.finish()));
}

export function TouchLayer({ sorter, children }: TouchLayerProps): ReactNode {
  const [gesture] = useState(() => rawTouches(sorter));
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        {children}
      </View>
    </GestureDetector>
  );
}
