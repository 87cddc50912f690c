import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import { DeviceEventEmitter, Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

const MARGIN = 16;

type Reveal = Required<Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>>;

/** Properties for a scroll view that keep the field being typed in above the keyboard, and how far it is scrolled. */
export function useFieldReveal(scrollView: () => ScrollView | null | undefined): [Reveal, RefObject<number>] {
  const offset = useRef(0);
  const lastFieldHeight = useRef(0);

  function reveal({ onlyIfGrown = false } = {}): void {
    if (!Keyboard.isVisible()) return;
    const scroll = scrollView();
    scroll?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, fieldTop, _fieldWidth, fieldHeight) => {
        const isWanted = !onlyIfGrown || fieldHeight > lastFieldHeight.current;
        lastFieldHeight.current = fieldHeight;
        const hidden = Math.min(fieldTop + fieldHeight + MARGIN - (top + height), fieldTop - top);
        if (isWanted && hidden > 0) scroll.scrollTo({ y: offset.current + hidden });
      });
    });
  }

  const onKeyboardShown = useEffectEvent(() => reveal());
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', onKeyboardShown);
    return () => subscription.remove();
  }, []);

  const props: Reveal = {
    onScroll: ({ nativeEvent }) => (offset.current = nativeEvent.contentOffset.y),
    onLayout: () => reveal(),
    onContentSizeChange: () => reveal({ onlyIfGrown: true }),
  };
  return [props, offset];
}

/** A `KeyboardAvoidingView` knows only of changes, and Android reports none when the keyboard stays for a dialog. */
export function tellOfOpenKeyboard(): void {
  if (Keyboard.isVisible()) DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: Keyboard.metrics() });
}
