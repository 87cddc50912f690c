import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import { AuditGrid } from '@/components/home/AuditGrid';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { PageTitle } from '@/components/ui/Type';
import { supplierLabel } from '@/domain/suppliers/names';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { auditsOfSupplier } from '@/services/suppliers/suppliers';
import type { ScreenProps } from '@/types/routes';

export default function SupplierScreen({ route }: ScreenProps<'Supplier'>): ReactNode {
  const { t } = useTexts();
  const audits = useLive(auditsOfSupplier, route.params.supplierId, useToday());
  const title = t('suppliers.title');
  return (
    <Screen title={title} body="fill">
      {audits && (
        <AuditGrid
          audits={audits}
          header={<PageTitle className="pb-4">{audits[0] ? supplierLabel(audits[0]) : title}</PageTitle>}
          empty={<EmptyCard icon="truck" title={t('suppliers.noAudits')} />}
        />
      )}
    </Screen>
  );
}
