import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function PhotoViewerScreen(_props: ScreenProps<'PhotoViewer'>): ReactNode {
  return <Screen />;
}
