import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { PageTitle } from '@/components/ui/Type';

/** A screen's heading, with its main buttons at the right. */
export function PageHead({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <PageTitle className="shrink grow-[99]">{title}</PageTitle>
      {children ? <ButtonRow className="shrink grow justify-end">{children}</ButtonRow> : null}
    </View>
  );
}
