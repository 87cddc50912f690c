import type { UncaughtErrors } from './types';

/** In a browser the SDK's handlers miss uncaught errors, and report a rejection's event in place of its reason. */
export const uncaughtErrors: UncaughtErrors = (capture) => {
  const listening = new AbortController();
  const { signal } = listening;
  addEventListener('error', ({ error }) => capture(error), { signal });
  addEventListener('unhandledrejection', ({ reason }) => capture(reason), { signal });
  return { integrations: [], stop: () => listening.abort() };
};
