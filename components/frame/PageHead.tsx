import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageTitle } from '@/components/ui/Type';

/** A screen's heading, with its main buttons at the right. */
export function PageHead({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <PageTitle className="shrink">{title}</PageTitle>
      <View className="shrink flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
