import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

export const ButtonsStretch = createContext(false);

/** Buttons that wrap. On a phone they fill each line, where they would otherwise form a ragged stack. */
export function ButtonRow({ className = '', children }: { className?: string; children: ReactNode }): ReactNode {
  return (
    <ButtonsStretch value={useLayout() === 'phone'}>
      <View className={`flex-row flex-wrap gap-2 ${className}`}>{children}</View>
    </ButtonsStretch>
  );
}
