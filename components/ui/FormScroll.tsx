import { createContext, useContext, useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useStableHandler } from '@/hooks/useStableHandler';

import { useFieldReveal } from './keyboard';

const ScrollToTop = createContext<(() => void) | null>(null);

/** Scrolls the `FormScroll` around the caller to its top whenever `page` changes. */
export function useScrollToTopOn(page: string): void {
  const scrollToTop = useContext(ScrollToTop);
  useEffect(() => scrollToTop?.(), [page, scrollToTop]);
}

/** Scrolls, and brings the field being typed in above the phone's keyboard. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const [reveal, offset] = useFieldReveal(() => scroll.current);
  const scrollToTop = useStableHandler(() => {
    if (offset.current > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  });
  return (
    <ScrollToTop value={scrollToTop}>
      <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" scrollEventThrottle={50} {...reveal} {...props} />
    </ScrollToTop>
  );
}
