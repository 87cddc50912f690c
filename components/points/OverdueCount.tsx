import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { useTexts } from '@/hooks/useTexts';

/** Nothing where no point is overdue. */
export function OverdueCount({ count }: { count: number }): ReactNode {
  const { t } = useTexts();
  return count > 0 && <Badge tone="bad" icon="alert-circle" label={t('suppliers.overdue', { number: count })} />;
}
