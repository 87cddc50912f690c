import { useState, type ReactNode } from 'react';

import { useSlotAtTap } from '@/components/questions/useAnswer';
import { Button } from '@/components/ui/Button';
import type { SlotFinder } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';

import { LinkDialog } from './LinkDialog';

/** An icon button in a slot's row of tools. */
export function SlotDocumentButton({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const slotAtTap = useSlotAtTap(find);
  const [linkingAt, setLinkingAt] = useState<Slot | null>(null);
  return (
    <>
      <Button iconOnly icon="paperclip" label={t('documents.link.open')} onPress={() => setLinkingAt(slotAtTap())} />
      {linkingAt && <LinkDialog slot={linkingAt} onClose={() => setLinkingAt(null)} />}
    </>
  );
}
