import { useLayoutEffect, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TouchSorter, type StrokeHandlers } from '@/domain/drawing/touches';

import { TouchLayer } from './TouchLayer';

interface StrokeSurfaceProps extends StrokeHandlers, Pick<ViewProps, 'onLayout' | 'style' | 'children'> {
  label: string;
  className?: string;
  ref?: Ref<View>;
}

/** Reports strokes of a finger, stylus or mouse, in points from its top left. Its children only show. */
export function StrokeSurface(props: StrokeSurfaceProps): ReactNode {
  const { label, onLayout, style, className, children, ref } = props;
  const [sorter] = useState(() => new TouchSorter(props));
  useLayoutEffect(() => sorter.reportTo(props));
  return (
    <View ref={ref} accessible role="img" aria-label={label} onLayout={onLayout} style={style} className={className}>
      <TouchLayer sorter={sorter}>
        <View style={styles.content}>{children}</View>
      </TouchLayer>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'none' },
});
