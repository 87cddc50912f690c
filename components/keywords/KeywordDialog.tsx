import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { QuestionDialog } from '@/components/catalogues/QuestionDialog';
import { Badge } from '@/components/ui/Badge';
import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { shortTitle, worded } from '@/domain/catalogues/catalogue';
import type { KeywordEntry, KeywordHit } from '@/domain/keywords/keywordIndex';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import type { KeywordIndex } from '@/services/keywords/keywordIndex';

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

  return (
    <Dialog size="tall" title={entry.label} onClose={onClose}>
      <FlashList
        data={entry.hits}
        keyExtractor={({ catalogue, question }) => `${catalogue.id}/${question.id}`}
        renderItem={({ item }) => (
          <ListRow
            title={`${item.question.number} ${shortTitle(item.question, language)}`}
            caption={worded(item.catalogue, language).name}
            onPress={() => open(item)}
          >
            {slotKeys.has(item.question) && <Badge tone="active" label={t('keywords.inThisAudit')} />}
          </ListRow>
        )}
      />
      {reading && <QuestionDialog {...reading} onClose={() => setReading(null)} />}
    </Dialog>
  );
}
