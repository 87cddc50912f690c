import type { ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
  className?: string;
  ref?: Ref<View>;
}

/** Anything that can be tapped: at least 48 high, a button unless told otherwise, and dimmed while pressed. */
export function Touch({ role = 'button', className = '', onPress, disabled, ...rest }: TouchProps): ReactNode {
  // react-native-web lets the space bar press buttons only.
  const keys = role !== 'button' && {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ' || disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      className={`min-h-12 active:opacity-60 ${className}`}
      {...keys}
      {...rest}
    />
  );
}
