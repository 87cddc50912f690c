import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { RatingMark } from '@/components/results/RatingMark';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Body } from '@/components/ui/Type';
import { useResultList, VirtualList } from '@/components/ui/VirtualList';
import { slotLabel } from '@/domain/audits/labels';
import { currentSlot } from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { bestPerQuestion, type SlotHit } from '@/domain/search/searchSlots';
import { useSlotSearch } from '@/hooks/useSlotSearch';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { isBlank, shorten } from '@/utils/text';

import { useRated } from './useAnswer';

const LONGEST_TEXT = 110;

function HitRow({ hit: { slot, reason }, onJump }: { hit: SlotHit; onJump: (slot: Slot) => void }): ReactNode {
  const { t, language } = useTexts();
  const title = useWorkbook(({ audit }) => slotLabel(audit, slot, t, language));
  return (
    <ListRow title={shorten(title, LONGEST_TEXT)} caption={shorten(reason, LONGEST_TEXT)} onPress={() => onJump(slot)}>
      <RatingMark {...useRated(slot)} />
    </ListRow>
  );
}

function Hits({ query, onJump }: { query: string; onJump: (slot: Slot) => void }): ReactNode {
  const { t } = useTexts();
  const scope = useWorkbook((workbook) => currentSlot(workbook).scope);
  const list = useResultList<SlotHit>(query);
  return (
    <VirtualList
      ref={list}
      data={bestPerQuestion(useSlotSearch(query), scope)}
      keyExtractor={({ slot }) => slot.key}
      renderItem={({ item }) => <HitRow hit={item} onJump={onJump} />}
      ListEmptyComponent={<Body className="p-3">{t('photos.noQuestionFound')}</Body>}
    />
  );
}

interface QuestionSearchProps {
  /** Answers whether it moved. */
  onJump: (slot: Slot) => boolean;
  /** The list to show while nothing is searched. */
  children: ReactNode;
}

/** A search field over the question list. It looks at every question, whatever the filter. */
export function QuestionSearch({ onJump, children }: QuestionSearchProps): ReactNode {
  const { t } = useTexts();
  const [query, setQuery] = useState('');

  function jump(slot: Slot): void {
    // The next keys are meant for the question.
    Keyboard.dismiss();
    if (onJump(slot)) setQuery('');
  }

  return (
    <>
      <SearchField label={t('photos.searchQuestions')} value={query} onChangeText={setQuery} />
      {isBlank(query) ? children : <Hits query={query} onJump={jump} />}
    </>
  );
}
