import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/ui/Tile';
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
  const tiles = [
    { icon: 'clipboard', count: totals.all, caption: t('home.allAudits'), filter: {} },
    {
      icon: 'edit-3',
      count: totals.InProgress,
      caption: t('audits.state.InProgress'),
      filter: { state: 'InProgress' },
    },
    {
      icon: 'check-circle',
      count: totals.Completed,
      caption: t('audits.state.Completed'),
      filter: { state: 'Completed' },
    },
  ] as const;
  return (
    <View className="flex-row flex-wrap gap-3">
      {tiles.map(({ icon, count, caption, filter }) => (
        <Tile
          key={icon}
          icon={icon}
          title={String(count)}
          caption={caption}
          onPress={() => onFilter({ ...NO_FILTER, ...filter })}
        />
      ))}
      <Tile
        icon="alert-circle"
        title={String(totals.overduePoints)}
        caption={t('home.overduePoints')}
        onPress={() => navigation.navigate('AllPoints', { only: 'overdue' })}
      />
    </View>
  );
}
