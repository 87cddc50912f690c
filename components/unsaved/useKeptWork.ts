import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { Dispatch, SetStateAction } from 'react';

import { notify } from '@/components/ui/toasts';
import { useTexts } from '@/hooks/useTexts';
import { flushDrafts } from '@/services/autosave';
import { endWork, forgetWork, keepWork, unsavedWork, type Work } from '@/services/unsaved/unsavedWork';
import { observable } from '@/utils/observable';
import { ignoreFailure } from '@/utils/promises';
import { isSameData } from '@/utils/sameData';

/** The ids of the forms that are open, whose work need not be offered. */
export const openWork = observable<readonly string[]>([]);

function holdOpen(id: string): () => void {
  openWork.set([...openWork.get(), id]);
  return () => openWork.set(openWork.get().filter((_, index, all) => index !== all.indexOf(id)));
}

export interface Kept {
  /** Call it when the entries are saved or discarded, before the form closes. Wait for it where saving twice would add twice. */
  end: () => Promise<unknown>;
  /** For a save that closes the form itself. Ends the work unless that fails or answers `false`. */
  endAfter: (save: () => unknown) => Promise<unknown>;
}

interface KeptWork<Value> extends Kept {
  /** What had been entered when the form was last open. */
  found: Value | undefined;
  /** Undefined says that there are no changes. */
  keep: (value: Value | undefined) => void;
}

/** Keeps a form's entries on the device until they are saved or discarded. `work.id` must stay while it is mounted. */
export function useKeptWork<Value>(work: Work): KeptWork<Value> {
  const { t } = useTexts();
  const { id } = work;
  const { name, params } = useContext(NavigationRouteContext) ?? { name: 'Home' };
  const [found] = useState(() => unsavedWork.get().get(id)?.value as Value | undefined);
  const ended = useRef(false);

  useLayoutEffect(() => holdOpen(id), [id]);

  useEffect(() => {
    if (found !== undefined) notify(t('unsaved.back'));
  }, [found, t]);

  function end(): Promise<unknown> {
    ended.current = true;
    endWork(id);
    // A failure shows as the warning that something is not saved.
    return ignoreFailure(flushDrafts());
  }

  return {
    found,
    keep(value) {
      if (ended.current) return;
      if (value === undefined) forgetWork(id);
      else keepWork({ ...work, route: { name, params }, value });
    },
    end,
    endAfter(save) {
      const release = holdOpen(id);
      return Promise.resolve()
        .then(save)
        .then((result) => (result === false ? undefined : end()))
        .finally(release);
    },
  };
}

/** Like `useState`. Whatever differs from `initial` is kept. */
export function useKeptState<Value>(work: Work, initial: Value): [Value, Dispatch<SetStateAction<Value>>, Kept] {
  const kept = useKeptWork<Value>(work);
  const [value, setValue] = useState(kept.found ?? initial);
  const keep = useEffectEvent((latest: Value) => kept.keep(isSameData(latest, initial) ? undefined : latest));
  useEffect(() => keep(value), [value]);
  return [value, setValue, kept];
}
