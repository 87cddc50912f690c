import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import type { AuditSummary } from '@/services/audits/auditList';

import { SummaryCard } from './SummaryCard';

const COLUMNS = { phone: 1, tablet: 2, wide: 3 };
const FIRST_ROWS = { phone: 2, tablet: 3, wide: 2 };

interface AuditGridProps {
  audits: AuditSummary[];
  header: ReactElement;
  empty: ReactElement;
  onEndReached?: () => void;
}

export function AuditGrid({ audits, header, empty, onEndReached }: AuditGridProps): ReactNode {
  const layout = useLayout();
  const columns = COLUMNS[layout];
  const rows = Array.from({ length: Math.ceil(audits.length / columns) }, (_, row) =>
    Array.from({ length: columns }, (_, column) => audits[row * columns + column]),
  );
  return (
    <FlatList
      data={rows}
      keyExtractor={(_, index) => String(index)}
      initialNumToRender={FIRST_ROWS[layout]}
      maxToRenderPerBatch={2}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="w-full max-w-content self-center p-4"
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      renderItem={({ item: row }) => (
        <View className="flex-row gap-4 pb-4">
          {row.map((audit, column) => (
            <View key={audit?.id ?? column} className="flex-1">
              {audit && <SummaryCard audit={audit} />}
            </View>
          ))}
        </View>
      )}
    />
  );
}
