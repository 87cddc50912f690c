import { createContext, useContext, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { scrollIntoView, useFieldReveal } from './keyboard';

interface Scroller {
  toTop: () => void;
  /** Scrolls down just far enough to show it. */
  reveal: (view: View | null) => void;
}

/** Moves the `FormScroll` around the caller. */
export const ScrollerContext = createContext<Scroller | null>(null);

/** Scrolls to the top whenever `page` changes. */
export function useScrollToTopOn(page: string): void {
  const scroller = useContext(ScrollerContext);
  useEffect(() => scroller?.toTop(), [page, scroller]);
}

/** Scrolls, and brings the field being typed in above the phone's keyboard. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const [reveal, offset] = useFieldReveal(() => scroll.current);
  const [scroller] = useState<Scroller>(() => ({
    toTop() {
      if (offset.current > 0) scroll.current?.scrollTo({ y: 0, animated: false });
    },
    reveal: (view) => scrollIntoView(scroll.current, offset, view),
  }));
  return (
    <ScrollerContext value={scroller}>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" scrollEventThrottle={50} {...reveal} {...props} />
    </ScrollerContext>
  );
}
