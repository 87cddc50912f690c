import { useIsFocused, useRoute } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';

import { unsavedWork, type UnsavedWork } from '@/services/unsaved/unsavedWork';

import { openWork } from './useKeptWork';

interface ReopenProps<Target> {
  /** How the ids of this dialog's work begin. */
  prefix: string;
  children: (target: Target, close: () => void) => ReactNode;
}

/**
 * Opens a dialog again that left this screen with its entries neither saved nor discarded: when the app was ended, or
 * a new layout removed it. Put it where no layout removes it.
 */
export function Reopen<Target>({ prefix, children }: ReopenProps<Target>): ReactNode {
  const { name, params } = useRoute();
  const auditId = (params as UnsavedWork['route']['params'])?.auditId;
  const inFront = useIsFocused();
  const [shown, setShown] = useState<UnsavedWork>();

  useEffect(() => {
    if (!inFront || shown) return;
    const belongsHere = ({ id, route }: UnsavedWork): boolean =>
      id.startsWith(prefix) && route.name === name && route.params?.auditId === auditId;
    // Afterwards, since a form that only moves in the layout is closed and opened within one commit.
    const check = (): void =>
      queueMicrotask(() => {
        if (!openWork.get().some((id) => id.startsWith(prefix)))
          setShown([...unsavedWork.get().values()].find(belongsHere));
      });
    check();
    return openWork.subscribe(check);
  }, [auditId, inFront, name, prefix, shown]);

  return shown && children(shown.target as Target, () => setShown(undefined));
}
