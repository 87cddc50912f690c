import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { overdueSince } from '@/services/transfer/backupDue';
import { formatDay } from '@/utils/dates';

/** A quiet reminder on Home. */
export function BackupReminder(): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const since = useLive(overdueSince, useToday());
  if (!since) return null;
  return (
    <Notice icon="archive" message={t('transfer.backup.reminder', { day: formatDay(since, language) })}>
      <Button variant="quiet" label={t('transfer.backup.goTo')} onPress={() => navigation.navigate('Settings')} />
    </Notice>
  );
}
