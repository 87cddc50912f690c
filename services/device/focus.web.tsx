import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type CSSProperties, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';

const FILL: CSSProperties = { display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 };

/** The open dialogs' children of the page's body, the topmost last. */
const layers = new Set<Element>();

function hideAllButTopmost(): void {
  const all = [document.getElementById('root'), ...layers];
  for (const layer of all) if (layer) layer.ariaHidden = layer === all.at(-1) ? null : 'true';
}

/** Puts the focus at the start of a screen that opens, and on the control that led away when the user comes back. */
export function ScreenFocus({ children }: { children: ReactNode }): ReactNode {
  const inFront = useIsFocused();
  const screen = useRef<HTMLDivElement>(null);
  const lastFocused = useRef<HTMLElement>(null);

  useEffect(() => {
    const frame = screen.current;
    if (!inFront || !frame || layers.size > 0 || frame.contains(document.activeElement)) return;
    (frame.contains(lastFocused.current) ? lastFocused.current : frame)?.focus({ preventScroll: true });
  }, [inFront]);

  return (
    <div ref={screen} tabIndex={-1} style={FILL} onFocus={({ target }) => (lastFocused.current = target)}>
      {children}
    </div>
  );
}

/** For any view in a dialog. Hides what is behind it from screen readers, and on closing returns the focus. */
export function useDialogLayer(): Ref<View> {
  const view = useRef<View>(null);
  // Taken before a field in the dialog can focus itself.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const layer = (view.current as unknown as Element).closest('body > *');
    if (!layer) return;
    layers.add(layer);
    hideAllButTopmost();
    return () => {
      layers.delete(layer);
      hideAllButTopmost();
      if (document.activeElement === document.body) opener?.focus({ preventScroll: true });
    };
  }, [opener]);

  return view;
}
