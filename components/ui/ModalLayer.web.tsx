import { useEffectEvent, useLayoutEffect, useRef, useState, type CSSProperties, type ReactNode } from 'react';
import { createPortal } from 'react-dom';

import type { ModalLayerProps } from './ModalLayer.types';

const COVER: CSSProperties = { position: 'fixed', inset: 0, zIndex: 1, display: 'flex', flexDirection: 'column' };

/** The open layers, the topmost last. */
const layers = new Set<HTMLElement>();

function shutOutAllButTopmost(): void {
  const all = [document.getElementById('root'), ...layers];
  for (const layer of all) {
    if (!layer) continue;
    layer.inert = layer !== all.at(-1);
    layer.ariaHidden = layer.inert ? 'true' : null;
  }
}

/**
 * Takes the focus and the keys as soon as it is mounted. react-native-web's `Modal` takes over only a render later, and until
 * then keys go to what is behind it.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactNode {
  const element = useRef<HTMLDivElement>(null);
  // Taken before a field in the dialog can focus itself.
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  const close = useEffectEvent(onClose);

  useLayoutEffect(() => {
    const layer = element.current;
    if (!layer) return;
    const closeOnEscape = ({ key, repeat, isComposing }: KeyboardEvent): void => {
      if (key === 'Escape' && !repeat && !isComposing && !layer.inert) close();
    };
    // react-native-web stops a field's key events from bubbling.
    document.addEventListener('keydown', closeOnEscape, { capture: true });
    layers.add(layer);
    shutOutAllButTopmost();
    if (!layer.contains(document.activeElement)) layer.focus();

    return () => {
      document.removeEventListener('keydown', closeOnEscape, { capture: true });
      layers.delete(layer);
      shutOutAllButTopmost();
      opener?.focus({ preventScroll: true });
    };
  }, [opener]);

  return createPortal(
    <div ref={element} role="dialog" aria-modal aria-label={label} tabIndex={-1} style={COVER}>
      {children}
    </div>,
    document.body,
  );
}
