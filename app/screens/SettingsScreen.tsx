import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function SettingsScreen(_props: ScreenProps<'Settings'>): ReactNode {
  return <Screen />;
}
