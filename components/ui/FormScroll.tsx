import { useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, type ScrollViewProps } from 'react-native';

const MARGIN = 16;

interface FormScrollProps extends ScrollViewProps {
  contentContainerClassName: string;
  /** Scrolls to the top whenever this changes. */
  page?: string;
}

/** Scrolls, and brings the field being typed in above the phone's keyboard. */
export function FormScroll({ page, ...rest }: FormScrollProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const offset = useRef(0);

  useEffect(() => {
    if (offset.current > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page]);

  function revealField(): void {
    if (!Keyboard.isVisible()) return;
    scroll.current?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, fieldTop, _fieldWidth, fieldHeight) => {
        const hidden = Math.min(fieldTop + fieldHeight + MARGIN - (top + height), fieldTop - top);
        if (hidden > 0) scroll.current?.scrollTo({ y: offset.current + hidden });
      });
    });
  }

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', revealField);
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={(event) => (offset.current = event.nativeEvent.contentOffset.y)}
      onLayout={revealField}
      {...rest}
    />
  );
}
