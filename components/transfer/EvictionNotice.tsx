import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useLoaded } from '@/hooks/useLoaded';
import { useTexts } from '@/hooks/useTexts';
import { mayBeEvicted } from '@/services/device/dataFolder';

/** Shows where a browser has refused to keep the data for good. */
export function EvictionNotice({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTexts();
  if (!useLoaded(mayBeEvicted).value) return null;
  return (
    <Notice tone="warning" icon="alert-triangle" message={t('transfer.backup.evictable')}>
      {children}
    </Notice>
  );
}
