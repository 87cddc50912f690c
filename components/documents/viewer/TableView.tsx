import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Caption } from '@/components/ui/Type';
import type { Translate } from '@/config/texts';
import type { AuditDocument } from '@/domain/documents/document';
import { findRows, MOST_COLUMNS, type ShownTable } from '@/domain/documents/shownTable';
import { describeError } from '@/domain/errors';
import { useLatest } from '@/hooks/useLatest';
import { useLongWork } from '@/hooks/useLongWork';
import { useTexts } from '@/hooks/useTexts';
import { isBlank, joinFilled } from '@/utils/text';

import { Waiting } from '../Waiting';
import { TableGrid } from './TableGrid';
import { Unshown } from './Unshown';

export function TableFailure({ document, error }: { document: AuditDocument; error: unknown }): ReactNode {
  const { t } = useTexts();
  return <Unshown document={document} title={t('documents.viewer.csvFailed')} message={describeError(error, t)} />;
}

function caveatsOf(table: ShownTable, hasMore: boolean, t: Translate): string {
  const { rows, isCut, columnCount, misquotedLine, hasPictures, hasHidden } = table;
  return joinFilled(
    [
      isCut && t(hasMore ? 'documents.viewer.csvCut' : 'documents.viewer.csvLimit', { line: rows.at(-1)?.line ?? 0 }),
      columnCount > MOST_COLUMNS && t('documents.viewer.csvWide', { shown: MOST_COLUMNS, total: columnCount }),
      misquotedLine !== undefined && t('documents.viewer.csvMisquoted', { line: misquotedLine }),
      hasPictures && t('documents.viewer.withoutPictures'),
      hasHidden && t('documents.viewer.withoutHidden'),
    ],
    ' ',
  );
}

interface TableViewProps {
  document: AuditDocument;
  /** How much is read at first, and after each "Show more". A search reads the most. */
  portions: readonly [number, number, number];
  /** Memoised. */
  read: (portion: number, isWanted: () => boolean) => Promise<ShownTable>;
  query: string;
  onSearch: (query: string) => void;
}

export function TableView({ document, portions, read, query, onSearch }: TableViewProps): ReactNode {
  const { t } = useTexts();
  const isSearching = !isBlank(query);
  const [portion, setPortion] = useState(portions[0]);
  const { value, error } = useLongWork(
    useCallback((isWanted: () => boolean) => read(portion, isWanted), [read, portion]),
  );
  const table = useLatest(value);
  if (isSearching && table?.isCut && portion !== portions[2]) setPortion(portions[2]);
  const search = useCallback(
    async (isWanted: () => boolean) =>
      table && !isBlank(query) ? { query, rows: await findRows(table.rows, query, isWanted) } : null,
    [table, query],
  );
  const searched = useLongWork(search).value;
  const found = useLatest(searched);
  if (error) return <TableFailure document={document} error={error} />;
  if (!table) return <Waiting />;

  const larger = portions.find((size) => size > portion);
  const hasMore = table.isCut && (larger !== undefined || !value);
  const caveats = caveatsOf(table, hasMore, t);
  if (table.rows.length === 0 && !hasMore) {
    return <Unshown document={document} title={t('documents.viewer.csvEmpty')} message={caveats || undefined} />;
  }
  return (
    <View className="flex-1 bg-card">
      <View className="flex-row items-center gap-2 border-b border-line p-2">
        <SearchField label={t('documents.viewer.search')} value={query} onChangeText={onSearch} className="flex-1" />
        {isSearching && (
          <Caption role="status">
            {value && searched
              ? t('documents.viewer.found', { count: searched.rows.length })
              : t('documents.viewer.searching')}
          </Caption>
        )}
      </View>
      <TableGrid table={table} rows={(found ?? table).rows} query={found?.query ?? ''} label={document.name} />
      {caveats !== '' && (
        <View className="border-t border-line p-2">
          <Notice message={caveats}>
            {hasMore && (
              <Button
                label={t('documents.viewer.showMore')}
                disabled={!value}
                onPress={() => setPortion(larger ?? portion)}
              />
            )}
          </Notice>
        </View>
      )}
    </View>
  );
}
