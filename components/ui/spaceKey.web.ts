import type { PressableProps } from 'react-native';

/** react-native-web lets Space press only a button, but it is also the key for a tick box or a radio button. */
export function pressOnSpace(press: () => void): PressableProps {
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) press();
  }
  return { onKeyDown } as unknown as PressableProps;
}
