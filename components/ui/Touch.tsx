import { useId, type ReactNode, type Ref } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native';

import { secondTap } from './secondTap';
import { pressOnSpace } from './spaceKey';

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  className?: string;
  /** Makes a double tap count once; with `ifQuick` only a quick one, for a control that is tapped many times in a row. */
  once?: boolean | 'ifQuick';
  ref?: Ref<View>;
}

/** Anything that can be tapped: at least 48 high, a button unless told otherwise, and dimmed while pressed. */
export function Touch({ role = 'button', className = '', onPress, disabled, once, ...rest }: TouchProps): ReactNode {
  const id = useId();
  function press(event: GestureResponderEvent): void {
    const second = secondTap(id, event);
    const isDropped = { elsewhere: true, again: Boolean(once), againSlowly: once === true };
    if (second === null || !isDropped[second]) onPress();
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
      className={`min-h-12 active:opacity-60 ${className}`}
      {...(role !== 'button' && !disabled && pressOnSpace(onPress))}
      {...rest}
    />
  );
}
