import { CommonActions } from '@react-navigation/native';
import { useSyncExternalStore, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { confirmDiscard } from '@/components/ui/useDiscardGuard';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import type { Sql } from '@/services/db/sql';
import { audits } from '@/services/db/tables';
import { holdsBlackout } from '@/services/unsaved/blackouts';
import { endWork, unsavedWork, type UnsavedWork } from '@/services/unsaved/unsavedWork';
import { groupBy } from '@/utils/collections';
import { joinFilled } from '@/utils/text';

import { openWork } from './useKeptWork';

const readTitle = async (sql: Sql, auditId: string): Promise<string> => (await audits.find(sql, auditId))?.title ?? '';

/** An editor and the dialogs within it are one offer. */
const outermost = ({ id }: UnsavedWork): string => id.replace(/\/.*/, '');

function Offer({ id, parts }: { id: string; parts: UnsavedWork[] }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const { label, route } = parts[0] as UnsavedWork;
  const name = joinFilled([t(label), useLive(readTitle, route.params?.auditId ?? '')], ' · ');
  const message = t(parts.some(holdsBlackout) ? 'unsaved.blackout' : 'unsaved.offer', { name });
  return (
    <Notice tone="warning" icon="edit-3" message={message}>
      <Button
        variant="quiet"
        label={t('common.discard')}
        aria-label={`${t('common.discard')}: ${name}`}
        onPress={async () => (await confirmDiscard(t)) && endWork(id)}
      />
      <Button
        label={t('common.keepEditing')}
        aria-label={`${t('common.keepEditing')}: ${name}`}
        onPress={() => navigation.dispatch(CommonActions.navigate(route.name, route.params))}
      />
    </Notice>
  );
}

/** Leads back to what was entered and not saved: in one audit, or anywhere. */
export function UnsavedOffers({ auditId }: { auditId?: string }): ReactNode {
  const open = useObservable(openWork);
  // Typing in an open form must not redraw the screens behind it.
  const all = useSyncExternalStore(unsavedWork.subscribe, () => (open.length > 0 ? undefined : unsavedWork.get()));
  const waiting = [...(all?.values() ?? [])].filter(({ route }) => !auditId || route.params?.auditId === auditId);
  return [...groupBy(waiting, outermost)].map(([id, parts]) => <Offer key={id} id={id} parts={parts} />);
}
