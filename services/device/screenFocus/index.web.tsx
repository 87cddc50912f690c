import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** Puts the focus at the start of a screen that opens, and on the control that led away when the user comes back. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  const inFront = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const frame = screen.current;
    if (!inFront || !frame || frame.contains(document.activeElement)) return;
    (frame.contains(lastFocused.current) ? lastFocused.current : frame)?.focus({ preventScroll: true });
  }, [inFront]);

  return (
    <div ref={screen} tabIndex={-1} style={FILL} onFocus={({ target }) => (lastFocused.current = target)}>
      {children}
    </div>
  );
}
