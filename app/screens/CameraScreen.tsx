import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function CameraScreen(_props: ScreenProps<'Camera'>): ReactNode {
  return <Screen />;
}
