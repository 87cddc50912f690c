import { useState, type ReactElement, type ReactNode } from 'react';

import { QuestionDialog } from '@/components/catalogues/QuestionDialog';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { shortTitle, worded } from '@/domain/catalogues/catalogue';
import type { KeywordEntry, KeywordHit } from '@/domain/keywords/keywordIndex';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import type { KeywordIndex } from '@/services/keywords/keywordIndex';

const LONG_FROM = 10;

const keyOf = ({ catalogue, question }: KeywordHit): string => `${catalogue.id}/${question.id}`;

interface KeywordDialogProps extends Pick<KeywordIndex, 'slotKeys'> {
  entry: KeywordEntry;
  auditId?: string;
  onClose: () => void;
}

/** A keyword's questions. Those that the audit asks open there, and the others to read. */
export function KeywordDialog({ entry, slotKeys, auditId, onClose }: KeywordDialogProps): ReactNode {
  const { t, language } = useTexts();
  const openQuestion = useOpenQuestion();
  const [reading, setReading] = useState<KeywordHit | null>(null);

  function open(hit: KeywordHit): void {
    const slot = slotKeys.get(hit.question);
    if (!auditId || !slot) return setReading(hit);
    onClose();
    openQuestion(auditId, slot);
  }

  const row = (hit: KeywordHit): ReactElement => (
    <ListRow
      key={keyOf(hit)}
      title={`${hit.question.number} ${shortTitle(hit.question, language)}`}
      caption={slotKeys.has(hit.question) ? t('keywords.inThisAudit') : worded(hit.catalogue, language).name}
      icon={slotKeys.has(hit.question) ? 'clipboard' : 'book-open'}
      onPress={() => open(hit)}
    >
      <Icon name="chevron-right" />
    </ListRow>
  );

  const isLong = entry.hits.length > LONG_FROM;
  return (
    <Dialog size={isLong ? 'tall' : 'narrow'} title={entry.label} onClose={onClose}>
      {isLong ? (
        <VirtualList data={entry.hits} keyExtractor={keyOf} renderItem={({ item }) => row(item)} />
      ) : (
        entry.hits.map(row)
      )}
      {reading && <QuestionDialog {...reading} onClose={() => setReading(null)} />}
    </Dialog>
  );
}
