import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function CatalogueEditorScreen(_props: ScreenProps<'CatalogueEditor'>): ReactNode {
  return <Screen />;
}
