import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import {
  DeviceEventEmitter,
  Keyboard,
  TextInput,
  type ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';

const MARGIN = 16;

type Reveal = Required<Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>>;

/** Scrolls down until the view's end shows, or its start is at the top. `offset` is how far it is scrolled now. */
export function scrollIntoView(
  scroll: ScrollView | null | undefined,
  offset: RefObject<number>,
  view: Pick<View, 'measureInWindow'> | null,
  isWanted: (viewHeight: number) => boolean = () => true,
): void {
  scroll?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) => {
    view?.measureInWindow((_left, viewTop, _viewWidth, viewHeight) => {
      const hidden = Math.min(viewTop + viewHeight + MARGIN - (top + height), viewTop - top);
      if (isWanted(viewHeight) && hidden > 0) scroll.scrollTo({ y: offset.current + hidden });
    });
  });
}

/** Properties for a scroll view that keep the field being typed in above the keyboard, and how far it is scrolled. */
export function useFieldReveal(scrollView: () => ScrollView | null | undefined): [Reveal, RefObject<number>] {
  const offset = useRef(0);
  const lastFieldHeight = useRef(0);

  function reveal({ onlyIfGrown = false } = {}): void {
    if (!Keyboard.isVisible()) return;
    scrollIntoView(scrollView(), offset, TextInput.State.currentlyFocusedInput(), (fieldHeight) => {
      const hasGrown = fieldHeight > lastFieldHeight.current;
      lastFieldHeight.current = fieldHeight;
      return hasGrown || !onlyIfGrown;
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
