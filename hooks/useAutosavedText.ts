import { useSyncExternalStore } from 'react';

import { autosave, drafts, draftValue } from '@/services/autosave';

/** A field's text and its setter, stored while typing. `stored` comes from `useLive`; `key` names the field app-wide. */
export function useAutosavedText(
  key: string,
  stored: string,
  store: (text: string) => Promise<unknown>,
): [string, (text: string) => void] {
  const draft = useSyncExternalStore(drafts.subscribe, () => draftValue<string>(key));
  return [draft ?? stored, (text) => autosave(key, text, store)];
}
