import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function ProductGroupsScreen(_props: ScreenProps<'ProductGroups'>): ReactNode {
  return <Screen />;
}
