import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/ui/Tile';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { NO_FILTER, type AuditFilter, type AuditTotals } from '@/services/audits/auditList';

interface TotalTilesProps {
  totals: AuditTotals;
  onFilter: (filter: AuditFilter) => void;
}

/** Each figure leads to what it counts. */
export function TotalTiles({ totals, onFilter }: TotalTilesProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const show = (filter: Partial<AuditFilter>) => (): void => onFilter({ ...NO_FILTER, ...filter });
  // They wrap in pairs, so that the fourth never stands alone under three.
  const pair = `max-w-full grow flex-row flex-wrap gap-3 ${useLayout() === 'phone' ? 'basis-full' : 'basis-[400px]'}`;
  return (
    <View className="flex-row flex-wrap gap-3">
      <View className={pair}>
        <Tile icon="clipboard" title={String(totals.all)} caption={t('home.allAudits')} onPress={show({})} />
        <Tile
          icon="edit-3"
          title={String(totals.InProgress)}
          caption={t('audits.state.InProgress')}
          onPress={show({ state: 'InProgress' })}
        />
      </View>
      <View className={pair}>
        <Tile
          icon="check-circle"
          title={String(totals.Completed)}
          caption={t('audits.state.Completed')}
          onPress={show({ state: 'Completed' })}
        />
        <Tile
          icon="alert-circle"
          title={String(totals.overduePoints)}
          caption={t('home.overduePoints')}
          onPress={() => navigation.navigate('AllPoints', { only: 'overdue' })}
        />
      </View>
    </View>
  );
}
