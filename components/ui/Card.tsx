import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export const CARD = 'rounded-card border border-line bg-card';

export function Card({ className = '', ...rest }: ViewProps & { className?: string }): ReactNode {
  return <View className={`${CARD} gap-3 p-4 ${className}`} {...rest} />;
}
