import { useState, type ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Body } from '@/components/ui/Type';
import { useResultList, VirtualList } from '@/components/ui/VirtualList';
import { slotLabel } from '@/domain/audits/labels';
import { slotKey, WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import { worded } from '@/domain/catalogues/catalogue';
import { placementOf } from '@/domain/photos/album';
import { useSlotSearch } from '@/hooks/useSlotSearch';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { matchesSearch } from '@/utils/search';

interface PlacementPickerProps {
  title: string;
  current?: Placement;
  /** Leaves out the audit as a whole. */
  slotsOnly?: boolean;
  onPick: (placement: Placement) => void;
  onClose: () => void;
}

interface Place {
  placement: Placement;
  label: string;
  /** Why it was found, or else the question in full where the label has only its short title. */
  detail?: string;
}

function usePlaces(query: string): Place[] {
  const { t, language } = useTexts();
  const steps = useWorkbook(({ audit }) => audit.steps);
  const whole = t('photos.wholeAudit');
  const found = useSlotSearch(query).map(({ slot, reason }): Place => {
    const { title, text } = worded(slot.question, language);
    const detail = reason || text;
    const label = slotLabel({ steps }, slot, t, language);
    return { placement: placementOf(slot), label, detail: title || detail !== text ? detail : undefined };
  });
  return matchesSearch(whole, query) ? [{ placement: WHOLE_AUDIT, label: whole }, ...found] : found;
}

/** Chooses one of the audit's slots, or the audit as a whole. It closes itself on a choice. */
export function PlacementPicker({ title, current, slotsOnly, onPick, onClose }: PlacementPickerProps): ReactNode {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  const list = useResultList<Place>(query);
  const found = usePlaces(query).filter(({ placement }) => !slotsOnly || placement.questionId !== null);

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
        ref={list}
        data={found}
        keyExtractor={({ placement }) => slotKey(placement)}
        renderItem={({ item }) => <>{row(item)}</>}
        ListEmptyComponent={<Body className="p-3">{t('photos.noQuestionFound')}</Body>}
      />
    </Dialog>
  );
}
