import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Paint } from '@/domain/report/blocks';

/** A tile in a score's or grade's colour. Its texts take `paint.text`. */
export function Painted({
  paint,
  className = '',
  ...rest
}: ViewProps & { paint: Paint; className?: string }): ReactNode {
  return (
    <View
      className={`items-center justify-center rounded-chip px-1.5 py-1 ${className}`}
      style={{ backgroundColor: paint.fill }}
      {...rest}
    />
  );
}
