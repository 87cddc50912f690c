import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function OpenPointsScreen(_props: ScreenProps<'OpenPoints'>): ReactNode {
  return <Screen />;
}
