import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import type { Slot } from '@/domain/audits/slots';
import { useTexts } from '@/hooks/useTexts';

import { LinkDialog } from './LinkDialog';

/** An icon button in a slot's row of tools. */
export function SlotDocumentButton({ slot }: { slot: Slot }): ReactNode {
  const { t } = useTexts();
  const [linkingAt, setLinkingAt] = useState<Slot | null>(null);
  return (
    <>
      <Button iconOnly icon="paperclip" label={t('documents.link.open')} onPress={() => setLinkingAt(slot)} />
      {linkingAt && <LinkDialog slot={linkingAt} onClose={() => setLinkingAt(null)} />}
    </>
  );
}
