import { hasTouchScreen } from '@/services/device/page';

/** For a sortable list whose items have a small handle: a drag counts however briskly it starts. */
export const DRAG_AT_ONCE = { dragActivationDelay: 0, dragActivationFailOffset: Number.MAX_SAFE_INTEGER };

const DRAG_AFTER_HOLD = { dragActivationDelay: 250, dragActivationFailOffset: 10 };

/** For one whose items are dragged as a whole. A finger that moves on at once is scrolling; a mouse has its wheel. */
export const dragUnlessScrolling = (): typeof DRAG_AT_ONCE => (hasTouchScreen() ? DRAG_AFTER_HOLD : DRAG_AT_ONCE);
