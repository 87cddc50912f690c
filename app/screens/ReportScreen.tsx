import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function ReportScreen(_props: ScreenProps<'Report'>): ReactNode {
  return <Screen />;
}
