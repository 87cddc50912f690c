import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { useFieldReveal } from './keyboard';

interface FormScrollProps extends ScrollViewProps {
  /** Scrolls to the top whenever this changes. */
  page?: string;
}

/** Scrolls, and brings the field being typed in above the phone's keyboard. */
export function FormScroll({ page, ...rest }: FormScrollProps): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const [reveal, offset] = useFieldReveal(() => scroll.current);

  useEffect(() => {
    if (offset.current > 0) scroll.current?.scrollTo({ y: 0, animated: false });
  }, [page, offset]);

  return <ScrollView ref={scroll} keyboardShouldPersistTaps="handled" scrollEventThrottle={50} {...reveal} {...rest} />;
}
