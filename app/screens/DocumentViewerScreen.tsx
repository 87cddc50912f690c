import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function DocumentViewerScreen(_props: ScreenProps<'DocumentViewer'>): ReactNode {
  return <Screen />;
}
