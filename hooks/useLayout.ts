import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '@/config/tokens';

export type SizeClass = 'phone' | 'tablet' | 'wide';

function subscribe(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

function sizeClass(): SizeClass {
  const { width, fontScale } = Dimensions.get('window');
  // Large text needs the layout of a smaller screen.
  const room = width / Math.max(1, fontScale);
  if (room >= breakpoints.wide) return 'wide';
  return room >= breakpoints.tablet ? 'tablet' : 'phone';
}

export const useLayout = (): SizeClass => useSyncExternalStore(subscribe, sizeClass);
