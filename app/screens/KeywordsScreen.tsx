import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function KeywordsScreen(_props: ScreenProps<'Keywords'>): ReactNode {
  return <Screen />;
}
