import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type GestureResponderEvent, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, PointerType, State, type PanGesture } from 'react-native-gesture-handler';

import { TouchSorter, type StrokeHandlers } from '@/domain/drawing/touches';

interface StrokeSurfaceProps extends StrokeHandlers, Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  label: string;
  className?: string;
  ref?: Ref<View>;
}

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

/** A browser follows a tap with a click, which would land on any dialog that the tap opened. */
function withholdClick(event: GestureResponderEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** Reports strokes of a finger, stylus or mouse, in points from its top left. Its children only show. */
export function StrokeSurface(props: StrokeSurfaceProps): ReactNode {
  const { label, onLayout, style, className, children, ref } = props;
  const [sorter] = useState(() => new TouchSorter(props));
  const [gesture] = useState(() => rawTouches(sorter));
  useLayoutEffect(() => sorter.reportTo(props));
  return (
    <View ref={ref} accessible role="img" aria-label={label} onLayout={onLayout} style={style} className={className}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} onTouchEnd={withholdClick} style={styles.surface}>
          <View style={styles.content}>{children}</View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, pointerEvents: 'none' },
});
