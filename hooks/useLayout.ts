import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '@/config/tokens';
import { textScale } from '@/services/device/textScale';

export type SizeClass = 'phone' | 'tablet' | 'wide';

function subscribe(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function sizeClass(): SizeClass {
  // Large text needs the layout of a smaller screen.
  const room = Dimensions.get('window').width / Math.max(1, textScale());
  if (room >= breakpoints.wide) return 'wide';
  return room >= breakpoints.tablet ? 'tablet' : 'phone';
}

export const useLayout = (): SizeClass => useSyncExternalStore(subscribe, sizeClass);

export const useTextScale = (): number => useSyncExternalStore(subscribe, textScale);
