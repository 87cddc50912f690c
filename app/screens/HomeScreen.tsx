import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { AuditGrid } from '@/components/home/AuditGrid';
import { FilterRow } from '@/components/home/FilterRow';
import { TotalTiles } from '@/components/home/TotalTiles';
import { BackupReminder } from '@/components/transfer/BackupReminder';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { UnsavedOffers } from '@/components/unsaved/UnsavedOffers';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { auditTotals, listAudits, NO_FILTER, type AuditFilter } from '@/services/audits/auditList';
import type { ScreenProps } from '@/types/routes';

const FIRST_PAGE = 30;

export default function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTexts();
  const [{ filter, limit }, setQuery] = useState({ filter: NO_FILTER, limit: FIRST_PAGE });
  const today = useToday();
  const totals = useLatest(useLive(auditTotals, today));
  const audits = useLatest(useLive(listAudits, filter, limit, today));
  if (!totals || !audits) return <Screen body="fill" />;

  const setFilter = (next: AuditFilter): void => setQuery({ filter: next, limit: FIRST_PAGE });
  const newAudit = (
    <Button
      variant="primary"
      icon="plus"
      label={t('audits.newAudit')}
      onPress={() => navigation.navigate('AuditForm')}
    />
  );

  if (totals.all === 0) {
    return (
      <Screen>
        <PageHead title={t('common.places.audits')} />
        <UnsavedOffers />
        <EmptyCard icon="clipboard" title={t('home.empty')} message={t('home.emptyMessage')}>
          {newAudit}
          <Button variant="quiet" label={t('home.haveBackup')} onPress={() => navigation.navigate('Settings')} />
        </EmptyCard>
      </Screen>
    );
  }

  return (
    <Screen body="fill">
      <AuditGrid
        audits={audits}
        onEndReached={() => audits.length === limit && setQuery({ filter, limit: limit * 2 })}
        header={
          <View className="gap-4 pb-4">
            <PageHead title={t('common.places.audits')}>{newAudit}</PageHead>
            <UnsavedOffers />
            <BackupReminder />
            <TotalTiles totals={totals} onFilter={setFilter} />
            <FilterRow filter={filter} totals={totals} onFilter={setFilter} />
          </View>
        }
        empty={
          <EmptyCard icon="search" title={t('home.noMatch')}>
            <Button label={t('home.clearFilters')} onPress={() => setFilter(NO_FILTER)} />
          </EmptyCard>
        }
      />
    </Screen>
  );
}
