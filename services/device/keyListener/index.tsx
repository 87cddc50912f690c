import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput } from 'react-native';

import type { KeyListenerProps } from './types';

export const KEYS_ALWAYS_HEARD: boolean = false;

const REFOCUS_EVERY_MS = 250;

/** React Native tells only text fields of key presses, so an unseen one takes the focus whenever no other has it. */
export function KeyListener({ onKey, onFieldFocus, onSubmit }: KeyListenerProps): ReactNode {
  const input = useRef<TextInput>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <TextInput
      ref={input}
      testID="key-listener"
      aria-hidden
      value=""
      showSoftInputOnFocus={false}
      disableKeyboardShortcuts
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onChangeText={(typed) => void onKey([...typed].at(-1) ?? '')}
      onBlur={() => onFieldFocus?.()}
      onSubmitEditing={() => onSubmit()}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
    />
  );
}
