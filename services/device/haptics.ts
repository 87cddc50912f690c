import { selectionAsync } from 'expo-haptics';

/** Tablets without a haptic engine refuse; that is no fault. */
export const hapticTick = (): void => void Promise.allSettled([selectionAsync()]);
