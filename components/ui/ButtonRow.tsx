import { createContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

export const ButtonsStretch = createContext(false);

interface ButtonRowProps {
  /** On every screen. */
  stretch?: boolean;
  className?: string;
  children: ReactNode;
}

/** Buttons that wrap. On a phone they fill each line, where they would otherwise form a ragged stack. */
export function ButtonRow({ stretch = false, className = '', children }: ButtonRowProps): ReactNode {
  return (
    <ButtonsStretch value={useLayout() === 'phone' || stretch}>
      <View className={`flex-row flex-wrap gap-2 ${className}`}>{children}</View>
    </ButtonsStretch>
  );
}
