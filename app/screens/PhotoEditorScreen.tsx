import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function PhotoEditorScreen(_props: ScreenProps<'PhotoEditor'>): ReactNode {
  return <Screen />;
}
