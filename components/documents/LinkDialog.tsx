import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Option } from '@/components/ui/Option';
import { afterDialogCloses } from '@/components/ui/questions';
import { SearchField } from '@/components/ui/SearchField';
import { VirtualList } from '@/components/ui/VirtualList';
import { slotLabel } from '@/domain/audits/labels';
import { slotKey, slotRef, type Slot } from '@/domain/audits/slots';
import { filterDocuments, NO_FILTER } from '@/domain/documents/listing';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { listDocuments, listLinks } from '@/services/documents/documentRows';
import { linkDocument, unlinkDocument } from '@/services/documents/links';
import { reportProblem } from '@/services/problems';
import { joinFilled } from '@/utils/text';

import { factsOf } from './describe';
import { ImportButton } from './ImportButton';

/** Ticks the documents that are evidence at a slot. Each tick is stored at once. */
export function LinkDialog({ slot, onClose }: { slot: Slot; onClose: () => void }): ReactNode {
  const texts = useTexts();
  const { t, language } = texts;
  const audit = useWorkbook((workbook) => workbook.audit);
  const [search, setSearch] = useState('');
  const all = useLive(listDocuments, audit.id);
  const links = useLive(listLinks, audit.id) ?? [];
  const linked = new Set(links.filter((link) => slotKey(link) === slot.key).map(({ documentId }) => documentId));
  const shown = filterDocuments(all ?? [], audit.id, { ...NO_FILTER, search, order: 'name', widened: true }, language);

  const toggle = (id: string): unknown =>
    (linked.has(id) ? unlinkDocument : linkDocument)(audit.id, slot, id).catch(reportProblem);

  function giveWay(): Promise<void> {
    onClose();
    return afterDialogCloses();
  }

  const footer = (
    <>
      <ImportButton variant="secondary" destination={{ place: audit.id, slot: slotRef(slot) }} onPicked={giveWay} />
      <Button variant="primary" label={t('common.done')} onPress={onClose} />
    </>
  );
  const empty = all?.length ? (
    <EmptyCard icon="search" title={t('documents.noMatch')} />
  ) : (
    <EmptyCard icon="paperclip" title={t('documents.empty')} message={t('documents.link.empty')} />
  );
  return (
    <Dialog
      size="tall"
      title={t('documents.link.title', { question: slotLabel(audit, slot, t, language) })}
      onClose={onClose}
      footer={footer}
    >
      {Boolean(all?.length) && <SearchField label={t('documents.search')} value={search} onChangeText={setSearch} />}
      <VirtualList
        data={shown}
        keyExtractor={({ id }) => id}
        ListEmptyComponent={all && empty}
        renderItem={({ item }) => (
          <Option
            role="checkbox"
            className="mb-2"
            label={item.name}
            caption={joinFilled([factsOf(item, texts), item.auditId === null && t('documents.general')], ' · ')}
            checked={linked.has(item.id)}
            onPress={() => toggle(item.id)}
          />
        )}
      />
    </Dialog>
  );
}
