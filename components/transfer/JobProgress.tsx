import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Meter } from '@/components/ui/Meter';
import { Caption } from '@/components/ui/Type';

export function JobProgress({ label, percent }: { label: string; percent: number }): ReactNode {
  return (
    <View className="gap-2 py-1">
      <View className="flex-row justify-between gap-3">
        <Caption className="shrink">{label}</Caption>
        <Caption>{`${percent}\u00a0%`}</Caption>
      </View>
      <Meter label={label} value={percent} total={100} />
    </View>
  );
}
