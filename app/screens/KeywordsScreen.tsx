import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import { KeywordDialog } from '@/components/keywords/KeywordDialog';
import { KeywordList } from '@/components/keywords/KeywordList';
import { ReopenedTag } from '@/components/keywords/QuestionTags';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { readKeywordIndex } from '@/services/keywords/keywordIndex';
import type { ScreenProps } from '@/types/routes';

export default function KeywordsScreen({ route }: ScreenProps<'Keywords'>): ReactNode {
  const auditId = route.params?.auditId;
  const { language } = useTexts();
  const index = useLive(readKeywordIndex, language, auditId);
  const [openId, setOpenId] = useState<string | null>(null);
  const entry = index?.entries.find(({ id }) => id === openId);
  return (
    <Screen title={auditId && (index?.auditTitle ?? '')} body="fill">
      <KeywordList entries={index?.entries} onOpen={setOpenId} />
      {index && entry && (
        <KeywordDialog entry={entry} slotKeys={index.slotKeys} auditId={auditId} onClose={() => setOpenId(null)} />
      )}
      <ReopenedTag />
    </Screen>
  );
}
