import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function OverviewScreen(_props: ScreenProps<'Overview'>): ReactNode {
  return <Screen />;
}
