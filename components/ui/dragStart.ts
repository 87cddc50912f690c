import { hasTouchScreen } from '@/services/device/page';

/** A finger that moves on at once is scrolling. It has to rest for a moment to pick something up. */
const BY_FINGER = { dragActivationDelay: 250, dragActivationFailOffset: 10 };

/** A mouse scrolls with its wheel, so its drag counts however briskly it starts. */
const BY_MOUSE = { dragActivationDelay: 0, dragActivationFailOffset: Number.MAX_SAFE_INTEGER };

/** How a drag begins in every sortable list. */
export const dragStart = (): typeof BY_FINGER => (hasTouchScreen() ? BY_FINGER : BY_MOUSE);
