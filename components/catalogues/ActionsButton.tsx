import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useTexts } from '@/hooks/useTexts';

/** Opens the menu of the card or row that has this name. */
export function ActionsButton({ name, onPress }: { name: string; onPress: () => unknown }): ReactNode {
  const { t } = useTexts();
  const label = t('catalogues.actionsFor', { name });
  return <Button iconOnly variant="quiet" icon="more-vertical" label={label} onPress={onPress} />;
}
