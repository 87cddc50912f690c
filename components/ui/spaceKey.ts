import type { PressableProps } from 'react-native';

/** A phone presses whatever has the focus by itself. */
export const pressOnSpace = (_press: () => void): PressableProps => ({});
