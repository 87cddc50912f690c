import { selectionAsync } from 'expo-haptics';

import { ignoreFailure } from '@/utils/promises';

/** Tablets without a haptic engine refuse; that is no fault. */
export const hapticTick = (): void => void ignoreFailure(selectionAsync());
