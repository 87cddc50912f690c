import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Body } from '@/components/ui/Type';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Place } from '@/domain/documents/listing';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { listAuditChoices } from '@/services/documents/documentRows';
import { formatDay } from '@/utils/dates';
import { matchesSearch } from '@/utils/search';

const SEARCH_FROM = 8;

interface PlaceDialogProps {
  purpose: 'import' | 'move';
  /** A place in which all of them are already is not offered. */
  files: { name: string; auditId?: Place }[];
  onChoose: (place: Place) => void;
  onClose: () => void;
}

/** Asks where files belong: with the general documents, or with an audit. */
export function PlaceDialog({ purpose, files, onChoose, onClose }: PlaceDialogProps): ReactNode {
  const { t, language } = useTexts();
  const [search, setSearch] = useState('');
  const audits = useLive(listAuditChoices);
  if (!audits) return null;
  const places = [
    { id: null, title: t('documents.general'), caption: t('documents.place.generalHint') },
    ...audits.map(({ id, title, organisation, date }) => ({
      id,
      title,
      caption: `${organisation} · ${formatDay(date, language)}`,
    })),
  ]
    .filter(({ id }) => files.some(({ auditId }) => auditId !== id))
    .filter(({ title, caption }) => matchesSearch(`${title} ${caption}`, search));
  const isLong = audits.length >= SEARCH_FROM;
  const row = ({ id, title, caption }: (typeof places)[number]) => (
    <ListRow key={id} icon={id ? 'clipboard' : 'folder'} title={title} caption={caption} onPress={() => onChoose(id)} />
  );
  return (
    <Dialog
      size={isLong ? 'tall' : 'narrow'}
      title={t(`documents.place.${purpose}`, { count: files.length })}
      onClose={onClose}
    >
      <Body numberOfLines={2}>{files.map(({ name }) => name).join(', ')}</Body>
      {isLong && <SearchField label={t('documents.place.search')} value={search} onChangeText={setSearch} />}
      {places.length === 0 && <Body>{t('documents.place.none')}</Body>}
      {isLong ? (
        <VirtualList data={places} keyExtractor={({ id }) => id ?? ''} renderItem={({ item }) => row(item)} />
      ) : (
        <View>{places.map(row)}</View>
      )}
    </Dialog>
  );
}
