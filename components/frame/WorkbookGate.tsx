import { useMemo, useSyncExternalStore, type ReactNode } from 'react';

import { EmptyCard } from '@/components/ui/EmptyCard';
import type { Workbook } from '@/domain/audits/workbook';
import { useLiveSubscription } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { WorkbookContext } from '@/hooks/useWorkbook';
import { liveWorkbook } from '@/services/audits/answers';
import type { LiveQuery } from '@/services/db/liveQuery';

import { Screen } from './Screen';

/** Keeps giving the last workbook after the audit is deleted, since children render once more before they unmount. */
function lastKnown(live: LiveQuery<Workbook | null>): () => Workbook {
  let last: Workbook;
  return () => (last = live.get().value ?? last);
}

interface WorkbookGateProps {
  auditId: string;
  /** For a dialog over another screen: without the audit, nothing is shown in its place. */
  quiet?: boolean;
  children: ReactNode;
}

/** Shows its children once the audit is read, and gives them `useWorkbook`. */
export function WorkbookGate({ auditId, quiet, children }: WorkbookGateProps): ReactNode {
  const { t } = useTexts();
  const live = useMemo(() => liveWorkbook(auditId), [auditId]);
  const subscribe = useLiveSubscription(live);
  const source = useMemo(() => ({ subscribe, get: lastKnown(live) }), [subscribe, live]);
  const error = useSyncExternalStore(subscribe, () => live.get().error);
  const exists = useSyncExternalStore(subscribe, () => live.get().value && true);
  if (error) throw error;
  if (!exists && quiet) return null;
  if (!exists)
    return <Screen title="">{exists === null && <EmptyCard icon="slash" title={t('audits.gone')} />}</Screen>;
  return (
    <WorkbookContext key={auditId} value={source}>
      {children}
    </WorkbookContext>
  );
}
