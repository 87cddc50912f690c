import { useState, type ReactNode } from 'react';

import { PageHead } from '@/components/frame/PageHead';
import { CARD } from '@/components/ui/Card';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { LongList } from '@/components/ui/LongList';
import { SearchField } from '@/components/ui/SearchField';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong } from '@/components/ui/Type';
import { searchIndex, type KeywordEntry } from '@/domain/keywords/keywordIndex';
import { useTexts } from '@/hooks/useTexts';

interface KeywordListProps {
  entries: KeywordEntry[] | undefined;
  onOpen: (id: string) => void;
}

export function KeywordList({ entries, onOpen }: KeywordListProps): ReactNode {
  const { t } = useTexts();
  const [query, setQuery] = useState('');
  return (
    <LongList
      items={entries && searchIndex(entries, query)}
      head={
        <>
          <PageHead title={t('common.places.keywords')} />
          <SearchField label={t('keywords.search')} value={query} onChangeText={setQuery} />
        </>
      }
      empty={<EmptyCard icon="search" title={t('keywords.noMatch')} message={t('keywords.noMatchHint')} />}
      renderItem={({ id, label, hits }) => (
        <Touch className={`${CARD} flex-row items-center gap-3 px-4 py-2`} onPress={() => onOpen(id)}>
          <Strong className="flex-1" numberOfLines={2}>
            {label}
          </Strong>
          <Caption>{t('catalogues.questionCount', { count: hits.length })}</Caption>
        </Touch>
      )}
    />
  );
}
