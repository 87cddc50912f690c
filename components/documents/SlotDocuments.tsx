import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { notify } from '@/components/ui/toasts';
import { Touch } from '@/components/ui/Touch';
import { Label } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { SlotFinder } from '@/domain/audits/run';
import { slotKey } from '@/domain/audits/slots';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { listLinks, type NamedLink } from '@/services/documents/documentRows';
import { unlinkDocument } from '@/services/documents/links';

import { iconOf } from './describe';

function LinkChip({ link, onOpen }: { link: NamedLink; onOpen: (documentId: string) => void }): ReactNode {
  const { t } = useTexts();
  const { auditId, documentId, name, mime } = link;
  const unlink = async (): Promise<void> =>
    notify(t('documents.link.removed', { name }), await unlinkDocument(auditId, link, documentId));
  return (
    <View className="max-w-full flex-row items-center rounded-control border border-line bg-inset">
      <Touch
        aria-label={t('documents.open', { name })}
        onPress={() => onOpen(documentId)}
        className="shrink flex-row items-center gap-2 pl-3"
      >
        <Icon name={iconOf(mime)} size={18} />
        <Label numberOfLines={2} color={colors.brand} className="min-w-0 shrink">
          {name}
        </Label>
      </Touch>
      <Button iconOnly variant="quiet" icon="x" label={t('documents.link.remove', { name })} onPress={unlink} />
    </View>
  );
}

/** The documents linked to a slot; nothing where it has none. */
export function SlotDocuments({ find, onOpen }: { find: SlotFinder; onOpen: (documentId: string) => void }): ReactNode {
  const slot = useWorkbook(find);
  const links = useLive(listLinks, useAuditId())?.filter((link) => slotKey(link) === slot.key);
  if (!links?.length) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {links.map((link) => (
        <LinkChip key={link.id} link={link} onOpen={onOpen} />
      ))}
    </View>
  );
}
