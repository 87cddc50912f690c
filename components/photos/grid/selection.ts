import { useState } from 'react';

export interface Selection {
  /** Null while a tap opens a photo instead of selecting it. */
  ids: ReadonlySet<string> | null;
  /** Selects the photos, or lets go of them if all are selected. With none, it only starts selecting. */
  toggle: (ids: string[]) => void;
  end: () => void;
}

function toggled(before: ReadonlySet<string> | null, ids: string[]): Set<string> {
  const next = new Set(before);
  const allChosen = ids.every((id) => next.has(id));
  for (const id of ids) next[allChosen ? 'delete' : 'add'](id);
  return next;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  return { ids, toggle: (some) => setIds((before) => toggled(before, some)), end: () => setIds(null) };
}
