import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function DocumentsScreen(_props: ScreenProps<'Documents'>): ReactNode {
  return <Screen />;
}
