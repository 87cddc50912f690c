import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { ScreenProps } from '@/types/routes';

export default function CataloguesScreen(_props: ScreenProps<'Catalogues'>): ReactNode {
  return <Screen />;
}
