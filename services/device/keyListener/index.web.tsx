import { useEffectEvent, useLayoutEffect, type ReactNode } from 'react';

import type { KeyListenerProps } from './types';

export const KEYS_ALWAYS_HEARD: boolean = true;

export function KeyListener({ onKey, onSubmit }: KeyListenerProps): ReactNode {
  const handle = useEffectEvent((event: KeyboardEvent): boolean => {
    const target = event.target as HTMLElement;
    if (event.isComposing || event.altKey || document.querySelector('[aria-modal="true"]')) return false;
    if (event.ctrlKey || event.metaKey) {
      if (event.key === 'Enter') onSubmit();
      return event.key === 'Enter';
    }
    if (target.matches('input, textarea')) {
      if (event.key === 'Escape') target.blur();
      return false;
    }
    // Enter presses the control that has the focus.
    return (event.key !== 'Enter' || target.tabIndex < 0) && onKey(event.key);
  });

  useLayoutEffect(() => {
    const listener = (event: KeyboardEvent): void => {
      if (!handle(event)) return;
      event.preventDefault();
      event.stopPropagation();
    };
    // react-native-web stops a field's key events from bubbling.
    document.addEventListener('keydown', listener, { capture: true });
    return () => document.removeEventListener('keydown', listener, { capture: true });
  }, []);

  return null;
}
