import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { breakpoints } from '@/config/tokens';
import { textScale } from '@/services/device/textScale';

export type SizeClass = 'phone' | 'tablet' | 'wide';

function subscribe(listener: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Large text needs the layout of a smaller screen. */
const room = (): number => Dimensions.get('window').width / Math.max(1, textScale());

function sizeClass(): SizeClass {
  if (room() >= breakpoints.wide) return 'wide';
  return room() >= breakpoints.tablet ? 'tablet' : 'phone';
}

export const useLayout = (): SizeClass => useSyncExternalStore(subscribe, sizeClass);

export const useTextScale = (): number => useSyncExternalStore(subscribe, textScale);

/** A phone with large text, where a line holds about one German word. */
export const useIsCramped = (): boolean => useSyncExternalStore(subscribe, () => room() < breakpoints.cramped);

function isLow(): boolean {
  const { width, height } = Dimensions.get('window');
  return width >= breakpoints.lying && height < breakpoints.low;
}

/** A phone held sideways. */
export const useIsLow = (): boolean => useSyncExternalStore(subscribe, isLow);
