import { createContext, useContext, useSyncExternalStore } from 'react';

import type { Workbook } from '@/domain/audits/workbook';

export interface WorkbookSource {
  get: () => Workbook;
  subscribe: (listener: () => void) => () => void;
}

export const WorkbookContext = createContext<WorkbookSource | null>(null);

/** For event handlers, which want the workbook of the moment without redrawing on every change. */
export function useWorkbookSource(): WorkbookSource {
  const source = useContext(WorkbookContext);
  if (!source) throw new Error('useWorkbook needs a WorkbookGate above it');
  return source;
}

/** Part of the open audit. Redraws only when that part changes, so `select` must not build a new object. */
export function useWorkbook<Part>(select: (workbook: Workbook) => Part): Part {
  const { subscribe, get } = useWorkbookSource();
  return useSyncExternalStore(subscribe, () => select(get()));
}

export const useAuditId = (): string => useWorkbook(({ audit }) => audit.id);

/** Whether head data, answers and photos are read-only. */
export const useIsCompleted = (): boolean => useWorkbook(({ audit }) => audit.state === 'Completed');
