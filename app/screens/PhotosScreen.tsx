import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function PhotosScreen(_props: ScreenProps<'Photos'>): ReactNode {
  return <Screen />;
}
