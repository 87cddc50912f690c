/**
 * Runs `work` once the next frame is painted. `useDeferredValue` would not do for a list: FlashList changes its
 * layouts while rendering, and throws if that is interrupted.
 */
export const afterPaint = (work: () => void): void => void requestAnimationFrame(() => setTimeout(work));
