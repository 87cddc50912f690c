import { useEffect, useMemo, type ReactNode } from 'react';

import { useWorkbookSource, WorkbookContext, type WorkbookSource } from '@/hooks/useWorkbook';
import { afterPaint } from '@/utils/afterPaint';
import { observable } from '@/utils/observable';

function lagging(source: WorkbookSource): WorkbookSource & { follow: () => () => void } {
  const painted = observable(source.get());
  let waiting = false;

  function catchUp(): void {
    waiting = false;
    painted.set(source.get());
  }

  function onChange(): void {
    if (!waiting) afterPaint(catchUp);
    waiting = true;
  }

  return { get: source.get, subscribe: painted.subscribe, follow: () => source.subscribe(onChange) };
}

/** Its children hear of a change one painted frame late, so that the question itself is painted first. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const source = useWorkbookSource();
  const late = useMemo(() => lagging(source), [source]);
  useEffect(() => late.follow(), [late]);
  return <WorkbookContext value={late}>{children}</WorkbookContext>;
}
