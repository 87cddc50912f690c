import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function QuestionScreen(_props: ScreenProps<'Question'>): ReactNode {
  return <Screen />;
}
