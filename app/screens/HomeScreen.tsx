import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function HomeScreen(_props: ScreenProps<'Home'>): ReactNode {
  return <Screen />;
}
