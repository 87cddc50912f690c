import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { readPreferences } from '@/services/settings';
import { overdueSince } from '@/services/transfer/backupDue';
import { formatDay } from '@/utils/dates';

import { EvictionNotice } from './EvictionNotice';

/** A quiet reminder on Home. Where the browser may delete the data, the first backup is asked for at once. */
export function BackupReminder(): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const since = useLive(overdueSince, useToday());
  const neverBackedUp = useLive(readPreferences)?.lastBackupAt === null;
  const goTo = (
    <Button variant="quiet" label={t('transfer.backup.goTo')} onPress={() => navigation.navigate('Settings')} />
  );
  if (!since) return neverBackedUp && <EvictionNotice>{goTo}</EvictionNotice>;
  return (
    <Notice icon="archive" message={t('transfer.backup.reminder', { day: formatDay(since, language) })}>
      {goTo}
    </Notice>
  );
}
