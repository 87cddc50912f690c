import { useEffect, useState, type ComponentType, type ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import { useIsStarted } from '@/hooks/useStartup';

export type LazyScreen<Props> = ComponentType<Props> & { preload: () => Promise<unknown> };

/** Like `React.lazy`, but without Suspense, which holds a loaded screen back for 300 ms. */
export function lazyScreen<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): LazyScreen<Props> {
  let loaded: { default: ComponentType<Props> } | undefined;
  const preload = async () => (loaded ??= await load());

  function Lazy(props: Props): ReactNode {
    const [state, setState] = useState<{ module?: typeof loaded; error?: unknown }>({ module: loaded });
    const { module, error } = state;
    // After a reload, the screen must not take its first state from a language or a database that is not yet known.
    const isStarted = useIsStarted();
    useEffect(() => {
      if (module) return;
      preload().then(
        (result) => setState({ module: result }),
        (cause: unknown) => setState({ error: cause }),
      );
    }, [module]);
    if (error) throw error;
    return module && isStarted ? <module.default {...props} /> : <Screen title="" />;
  }

  return Object.assign(Lazy, { preload });
}
