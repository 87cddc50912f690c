import type { ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { useTexts } from '@/hooks/useTexts';

/** In place of a catalogue that is still being read, or is gone. */
export function NoCatalogue({ isGone }: { isGone: boolean }): ReactNode {
  const { t } = useTexts();
  return <Screen title="">{isGone && <EmptyCard icon="slash" title={t('catalogues.gone')} />}</Screen>;
}
