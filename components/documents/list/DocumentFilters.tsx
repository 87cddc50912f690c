import type { ReactNode } from 'react';

import { ButtonRow } from '@/components/ui/ButtonRow';
import { SearchField } from '@/components/ui/SearchField';
import { Select } from '@/components/ui/Select';
import { DOCUMENT_KINDS } from '@/domain/documents/fileTypes';
import { DOCUMENT_ORDERS, type DocumentFilter, type Place } from '@/domain/documents/listing';
import { useTexts } from '@/hooks/useTexts';

interface DocumentFiltersProps {
  place: Place;
  filter: DocumentFilter;
  onChange: (filter: DocumentFilter) => void;
  /** Further buttons in the same row. */
  children?: ReactNode;
}

export function DocumentFilters({ place, filter, onChange, children }: DocumentFiltersProps): ReactNode {
  const { t } = useTexts();
  const change = (part: Partial<DocumentFilter>): void => onChange({ ...filter, ...part });
  const kinds = DOCUMENT_KINDS.map((value) => ({ value, label: t(`documents.kind.${value}`) }));
  return (
    <ButtonRow>
      <SearchField
        className="grow basis-64"
        label={t('documents.search')}
        value={filter.search}
        onChangeText={(search) => change({ search })}
      />
      <Select
        label={t('documents.type')}
        options={[{ value: null, label: t('common.all') }, ...kinds]}
        value={filter.kind}
        onChange={(kind) => change({ kind })}
      />
      <Select
        label={t('documents.sort')}
        options={DOCUMENT_ORDERS.map((value) => ({ value, label: t(`documents.order.${value}`) }))}
        value={filter.order}
        onChange={(order) => change({ order })}
      />
      <Select
        label={t('documents.show')}
        options={[
          { value: false, label: t(place ? 'documents.shown.audit' : 'documents.general') },
          { value: true, label: t(place ? 'documents.shown.withGeneral' : 'documents.shown.withAudits') },
        ]}
        value={filter.widened}
        onChange={(widened) => change({ widened })}
      />
      {children}
    </ButtonRow>
  );
}
