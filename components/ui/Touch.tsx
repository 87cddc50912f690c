import { useId, type ReactNode, type Ref } from 'react';
import { Pressable, type GestureResponderEvent, type PressableProps, type View } from 'react-native';

import { secondTap } from './secondTap';
import { pressOnSpace } from './spaceKey';

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  className?: string;
  /** Makes a double tap count once. */
  once?: boolean;
  ref?: Ref<View>;
}

/** Anything that can be tapped: at least 48 high, a button unless told otherwise, and dimmed while pressed. */
export function Touch({ role = 'button', className = '', onPress, disabled, once, ...rest }: TouchProps): ReactNode {
  const id = useId();
  function press(event: GestureResponderEvent): void {
    const second = secondTap(id, event);
    if (second === null || (second === 'again' && !once)) onPress();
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
