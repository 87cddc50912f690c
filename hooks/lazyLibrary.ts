import { useSyncExternalStore } from 'react';

import { offerRetry } from '@/services/problems';
import { observable } from '@/utils/observable';

/**
 * Makes a hook that gives a library once it is loaded. What several screens import in the usual way is loaded with
 * the first of any screens; what they reach through one such hook is not.
 */
export function lazyLibrary<Library>(load: () => Promise<Library>): () => Library | undefined {
  const library = observable<Library | undefined>(undefined);
  let isLoading = false;
  function request(): void {
    if (isLoading || library.get()) return;
    isLoading = true;
    load().then(library.set, (error: unknown) => {
      isLoading = false;
      offerRetry(error, request);
    });
  }
  function subscribe(listener: () => void): () => void {
    request();
    return library.subscribe(listener);
  }
  return function useLibrary() {
    return useSyncExternalStore(subscribe, library.get);
  };
}
