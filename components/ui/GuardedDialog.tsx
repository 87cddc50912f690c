import type { ReactNode } from 'react';

import type { Kept } from '@/components/unsaved/useKeptWork';
import { useCommand } from '@/hooks/useCommand';
import { useTexts } from '@/hooks/useTexts';

import { Button } from './Button';
import { Dialog } from './Dialog';
import type { SheetProps } from './Sheet';
import { confirmDiscard } from './useDiscardGuard';

/** A dialog with Cancel before its own buttons, which asks before changes are discarded. */
export function GuardedDialog(props: SheetProps & { hasChanges: boolean; kept?: Kept }): ReactNode {
  const { hasChanges, kept, onClose, footer, ...sheet } = props;
  const { t } = useTexts();
  const [leave] = useCommand(async () => {
    if (hasChanges && !(await confirmDiscard(t))) return;
    void kept?.end();
    onClose();
  });
  return (
    <Dialog
      {...sheet}
      onClose={() => leave()}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={() => leave()} />
          {footer}
        </>
      }
    />
  );
}
