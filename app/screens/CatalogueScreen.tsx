import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function CatalogueScreen(_props: ScreenProps<'Catalogue'>): ReactNode {
  return <Screen />;
}
