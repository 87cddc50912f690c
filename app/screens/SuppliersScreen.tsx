import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { SupplierRow } from '@/components/suppliers/SupplierRow';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Option } from '@/components/ui/Option';
import { PagedList, usePaging } from '@/components/ui/PagedList';
import { SearchField } from '@/components/ui/SearchField';
import { Select } from '@/components/ui/Select';
import { SUPPLIER_ORDERS, type SupplierOrder } from '@/domain/suppliers/supplier';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { exportSuppliers } from '@/services/suppliers/exportSuppliers';
import { listSuppliers } from '@/services/suppliers/suppliers';

export default function SuppliersScreen(): ReactNode {
  const { t, language } = useTexts();
  const send = useSendFiles();
  const paging = usePaging();
  const [search, setSearch] = useState('');
  const [order, setOrder] = useState<SupplierOrder>('lastAudit');
  const [reversed, setReversed] = useState(false);
  const view = { search, order, reversed, language, today: useToday() };
  const suppliers = useLatest(useLive(listSuppliers, view, paging.limit));
  const hasRows = Boolean(suppliers?.length);
  // Once shown, the search field must not go while the list is read again.
  const hasControls = useLatest(hasRows || undefined);

  const head = (
    <>
      <PageHead title={t('suppliers.title')}>
        {hasRows && (
          <Button
            icon="download"
            label={t('suppliers.export')}
            onPress={async () => send(await exportSuppliers(view))}
          />
        )}
      </PageHead>
      {hasControls && (
        <View className="flex-row flex-wrap gap-2">
          <SearchField
            label={t('suppliers.search')}
            value={search}
            onChangeText={setSearch}
            className="max-w-full grow basis-72"
          />
          <Select
            label={t('suppliers.sort')}
            options={SUPPLIER_ORDERS.map((value) => ({ value, label: t(`suppliers.order.${value}`) }))}
            value={order}
            onChange={setOrder}
          />
          <Option
            role="checkbox"
            label={t('suppliers.reverse')}
            checked={reversed}
            onPress={() => setReversed(!reversed)}
          />
        </View>
      )}
    </>
  );

  const empty = search ? (
    <EmptyCard icon="search" title={t('suppliers.noMatch')} />
  ) : (
    <EmptyCard icon="truck" title={t('suppliers.empty')} message={t('suppliers.emptyHint')} />
  );

  return (
    <Screen body="fill">
      <PagedList
        items={suppliers}
        paging={paging}
        head={head}
        empty={empty}
        renderItem={(supplier) => <SupplierRow supplier={supplier} />}
      />
    </Screen>
  );
}
