import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';

import type { KeyListenerProps } from './types';

export const KEYS_ALWAYS_HEARD: boolean = true;

/** A Mac turns a letter with Option into another sign, so the key's place has to tell. */
const letterOf = ({ key, code }: KeyboardEvent): string =>
  (/^[a-z]$/i.test(key) ? key : code.replace(/^Key/, '')).toLowerCase();

export function KeyListener({ onKey, onCommand, onFieldFocus, onSubmit }: KeyListenerProps): ReactNode {
  const handle = useEffectEvent((event: KeyboardEvent): boolean => {
    const target = event.target as HTMLElement;
    if (event.isComposing || document.querySelector('[aria-modal="true"]')) return false;
    if ((event.ctrlKey && !event.getModifierState('AltGraph')) || event.metaKey) {
      if (event.key === 'Enter') onSubmit();
      return event.key === 'Enter';
    }
    if (target.matches('input, textarea')) {
      if (event.key === 'Escape') target.blur();
      return false;
    }
    if (event.altKey && !event.ctrlKey) {
      if (onCommand?.(letterOf(event))) return true;
      // A sign such as @ is text. All else with Alt is the browser's.
      if (/^[a-z\d]/i.test(event.key)) return false;
    }
    // Enter presses the control that has the focus.
    return (event.key !== 'Enter' || target.tabIndex < 0) && onKey(event.key);
  });

  const tellOfFocus = useEffectEvent(() => onFieldFocus?.());

  useLayoutEffect(() => {
    const focusListener = (): void => tellOfFocus();
    const listener = (event: KeyboardEvent): void => {
      if (!handle(event)) return;
      event.preventDefault();
      event.stopPropagation();
    };
    // react-native-web stops a field's key events from bubbling.
    document.addEventListener('keydown', listener, { capture: true });
    document.addEventListener('focusin', focusListener);
    return () => {
      document.removeEventListener('keydown', listener, { capture: true });
      document.removeEventListener('focusin', focusListener);
    };
  }, []);

  return null;
}
