import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/config/tokens';
import { useTexts } from '@/hooks/useTexts';

/** Lies over the room in which something is about to appear. */
export function Waiting(): ReactNode {
  const { t } = useTexts();
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <ActivityIndicator size="large" color={colors.brand} aria-label={t('common.loading')} />
    </View>
  );
}
