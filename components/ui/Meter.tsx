import type { ReactNode } from 'react';
import { View } from 'react-native';

interface MeterProps {
  value: number;
  total: number;
  label: string;
}

/** A progress bar. */
export function Meter({ value, total, label }: MeterProps): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={value}
      className="h-2 overflow-hidden rounded-full bg-line"
    >
      <View className="h-2 bg-brand" style={{ width: `${total > 0 ? (value / total) * 100 : 0}%` }} />
    </View>
  );
}
