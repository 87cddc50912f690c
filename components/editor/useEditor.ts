import { createContext, useContext, useSyncExternalStore } from 'react';

import { cancelDrag } from '@/domain/editor/dragging';
import type { Session } from '@/domain/editor/session';
import { reportProblem } from '@/services/problems';
import type { Observable } from '@/utils/observable';

/** The session lives outside React, so that a moving finger redraws only the layer that follows it. */
export const EditorContext = createContext<Observable<Session> | null>(null);

export function useSessionSource(): Observable<Session> {
  const source = useContext(EditorContext);
  if (!source) throw new Error('The editor needs an EditorContext above it');
  return source;
}

/** Redraws only when the part changes, so `select` must not build a new object. */
export function useSession<Part>(select: (session: Session) => Part): Part {
  const { subscribe, get } = useSessionSource();
  return useSyncExternalStore(subscribe, () => select(get()));
}

type Act = <Args extends unknown[]>(step: (session: Session, ...args: Args) => Session, ...args: Args) => void;

function actOn({ get, set }: Observable<Session>): Act {
  return (step, ...args) => {
    try {
      set(step(get(), ...args));
    } catch (error) {
      set(cancelDrag(get()));
      reportProblem(error);
    }
  };
}

/** Applies a step of domain/editor to the session, and shows a refusal. */
export const useAct = (): Act => actOn(useSessionSource());
