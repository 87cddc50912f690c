import { useSyncExternalStore } from 'react';

import { reportProblem } from '@/services/problems';
import { observable } from '@/utils/observable';

/**
 * Makes a hook that gives a library once it is loaded. What several screens import in the usual way is loaded with
 * the app's start; what they reach through one such hook is not.
 */
export function lazyLibrary<Library>(load: () => Promise<Library>): () => Library | undefined {
  const library = observable<Library | undefined>(undefined);
  function subscribe(listener: () => void): () => void {
    if (!library.get()) load().then(library.set, reportProblem);
    return library.subscribe(listener);
  }
  return function useLibrary() {
    return useSyncExternalStore(subscribe, library.get);
  };
}
