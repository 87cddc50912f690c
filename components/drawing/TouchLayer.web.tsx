import type { CSSProperties, PointerEvent, ReactNode, TouchEvent } from 'react';

import type { Contact } from '@/domain/drawing/touches';

import type { TouchLayerProps } from './TouchLayer.types';

const STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
  WebkitUserSelect: 'none',
};

function contactOf({ pointerId, clientX, clientY, currentTarget }: PointerEvent): Contact {
  const { left, top } = currentTarget.getBoundingClientRect();
  return { id: pointerId, x: clientX - left, y: clientY - top };
}

/** A browser follows a tap with a click, which would land on any dialog that the tap opened. */
function withholdClick(event: TouchEvent): void {
  if (event.cancelable) event.preventDefault();
}

/** Reads the browser's own events: the gesture library takes a stylus for a finger when a hand came down first. */
export function TouchLayer({ sorter, children }: TouchLayerProps): ReactNode {
  function press(event: PointerEvent): void {
    if (event.button !== 0) return;
    sorter.down([contactOf(event)], event.pointerType === 'pen');
    event.currentTarget.setPointerCapture(event.pointerId);
  }

  const cancel = ({ pointerId }: PointerEvent): void => sorter.cancel([pointerId]);
  return (
    <div
      style={STYLE}
      onPointerDown={press}
      onPointerMove={(event) => sorter.move([contactOf(event)])}
      onPointerUp={(event) => sorter.up([contactOf(event)])}
      onPointerCancel={cancel}
      onLostPointerCapture={cancel}
      onTouchEnd={withholdClick}
      onContextMenu={(event) => event.preventDefault()}
    >
      {children}
    </div>
  );
}
