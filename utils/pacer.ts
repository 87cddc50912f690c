const TURN_MS = 25;

/** For long work: awaiting the result often lets the screen draw and take taps in between. */
export function pacer(): () => Promise<void> {
  let since = Date.now();
  return async () => {
    if (Math.abs(Date.now() - since) < TURN_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    since = Date.now();
  };
}
