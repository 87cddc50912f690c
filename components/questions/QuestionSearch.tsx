import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { RatingMark } from '@/components/results/RatingMark';
import { Button } from '@/components/ui/Button';
import { FormScroll, useScrollToTopOn } from '@/components/ui/FormScroll';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Body } from '@/components/ui/Type';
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
const HITS_AT_FIRST = 6;
const FURTHER_HITS = 30;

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
  const hits = bestPerQuestion(useSlotSearch(query), scope);
  const [unfolded, setUnfolded] = useState({ query, count: HITS_AT_FIRST });
  const count = unfolded.query === query ? unfolded.count : HITS_AT_FIRST;
  useScrollToTopOn(query);
  return (
    <>
      {/* By position, so that a keystroke changes the rows' texts and makes no new rows. */}
      {hits.slice(0, count).map((hit, position) => (
        <HitRow key={position} hit={hit} onJump={onJump} />
      ))}
      {hits.length === 0 && <Body className="p-3">{t('photos.noQuestionFound')}</Body>}
      {hits.length > count && (
        <Button
          variant="quiet"
          label={t('question.moreHits', { number: hits.length - count })}
          onPress={() => setUnfolded({ query, count: count + FURTHER_HITS })}
        />
      )}
    </>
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
      {isBlank(query) ? (
        children
      ) : (
        <FormScroll>
          <Hits query={query} onJump={jump} />
        </FormScroll>
      )}
    </>
  );
}
