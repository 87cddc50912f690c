import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/ui/Tile';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { NO_FILTER, type AuditFilter, type AuditTotals } from '@/services/audits/auditList';

interface TotalTilesProps {
  totals: AuditTotals;
  onFilter: (filter: AuditFilter) => void;
}

/** Each figure leads to the audits that it counts. */
export function TotalTiles({ totals, onFilter }: TotalTilesProps): ReactNode {
  const { t } = useTexts();
  const today = useToday();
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
    {
      icon: 'alert-circle',
      count: totals.overduePoints,
      caption: t('home.overduePoints'),
      filter: { overdueOn: today },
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
    </View>
  );
}
