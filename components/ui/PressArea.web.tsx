import type { ReactNode } from 'react';
import { Pressable, View, type GestureResponderEvent, type PressableProps, type ViewProps } from 'react-native';

type KeyEvent = GestureResponderEvent & { key: string };

/**
 * react-native-web's `Pressable` draws itself again on hover, focus, blur and press, all on the way to a tap's paint.
 * The browser does those in CSS, so only a long press needs it.
 */
export function PressArea(props: PressableProps): ReactNode {
  const { onPress, onLongPress, disabled, className = '', ...view } = props;

  function press(event: GestureResponderEvent): void {
    event.stopPropagation();
    if (!disabled) onPress?.(event);
  }

  // A button element takes these keys by itself.
  function onKeyDown(event: KeyEvent): void {
    if (view.role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    press(event);
  }

  if (onLongPress)
    return <Pressable {...props} {...{ onKeyDown: (event: KeyEvent) => event.key === ' ' && onKeyDown(event) }} />;
  return (
    <View
      tabIndex={disabled ? -1 : 0}
      {...(view as ViewProps)}
      {...{ onClick: press, onKeyDown }}
      aria-disabled={disabled ?? undefined}
      className={`${disabled ? '' : 'web:cursor-pointer'} web:touch-manipulation web:select-none ${className}`}
    />
  );
}
