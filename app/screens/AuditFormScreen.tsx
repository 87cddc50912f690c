import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function AuditFormScreen(_props: ScreenProps<'AuditForm'>): ReactNode {
  return <Screen />;
}
