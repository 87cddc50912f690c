import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function NotesScreen(_props: ScreenProps<'Notes'>): ReactNode {
  return <Screen />;
}
