import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ButtonRow } from '@/components/ui/ButtonRow';

import { useToastsAbove } from './useToastsAbove';

/** A screen's main buttons. Toasts stay above them, however many lines they take. */
export function PinnedFooter({ className = '', children }: { className?: string; children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastsAbove(height, { floating: false });
  return (
    <View
      className="border-t border-line bg-card"
      style={{ paddingBottom: bottom }}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height - bottom)}
    >
      <ButtonRow className={`w-full items-center justify-end self-center px-4 py-3 ${className}`}>{children}</ButtonRow>
    </View>
  );
}
