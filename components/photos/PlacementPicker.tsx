import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Body } from '@/components/ui/Type';
import { VirtualList } from '@/components/ui/VirtualList';
import { slotLabel } from '@/domain/audits/labels';
import { slotKey, WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { shortTitle, worded } from '@/domain/catalogues/catalogue';
import { placementOf } from '@/domain/photos/album';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { matchesSearch } from '@/utils/text';

interface PlacementPickerProps {
  title: string;
  current?: Placement;
  onPick: (placement: Placement) => void;
  onClose: () => void;
}

interface Place {
  placement: Placement;
  label: string;
  /** The question in full, where the label has only its short title. */
  detail?: string;
  searchText: string;
}

function usePlaces(): Place[] {
  const { t, language } = useTexts();
  const slots = useWorkbook((workbook) => workbook.slots);
  const steps = useWorkbook(({ audit }) => audit.steps);
  const whole = t('photos.wholeAudit');
  return [
    { placement: WHOLE_AUDIT, label: whole, searchText: whole },
    ...slots.map((slot) => {
      const { text, keywords } = worded(slot.question, language);
      const label = slotLabel({ steps }, slot, t, language);
      const detail = text === shortTitle(slot.question, language) ? undefined : text;
      const searchText = [slot.element.code, label, text, ...keywords].join(' ');
      return { placement: placementOf(slot), label, detail, searchText };
    }),
  ];
}

/** Chooses one of the audit's slots, or the audit as a whole. It closes itself on a choice. */
export function PlacementPicker({ title, current, onPick, onClose }: PlacementPickerProps): ReactNode {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const found = usePlaces().filter(({ searchText }) => matchesSearch(searchText, query));

  function row({ placement, label, detail }: Place): ReactNode {
    const active = current !== undefined && slotKey(current) === slotKey(placement);
    const pick = (): void => {
      onClose();
      onPick(placement);
    };
    return (
      <ListRow title={label} caption={detail} active={active} aria-current={active} onPress={pick}>
        {active && <Icon name="check" />}
      </ListRow>
    );
  }

  return (
    <Dialog size="tall" title={title} onClose={onClose}>
      <SearchField label={t('photos.searchQuestions')} value={query} onChangeText={setQuery} />
      <VirtualList
        data={found}
        keyExtractor={({ placement }) => slotKey(placement)}
        renderItem={({ item }) => <>{row(item)}</>}
        ListEmptyComponent={<Body className="p-3">{t('photos.noQuestionFound')}</Body>}
      />
    </Dialog>
  );
}
