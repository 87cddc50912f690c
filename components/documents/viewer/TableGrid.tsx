import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

import { useResultList, VirtualList } from '@/components/ui/VirtualList';
import { shownText, type ShownTable, type TableRow } from '@/domain/documents/shownTable';
import { useTextScale } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { holdsWords, searchable, searchWords, type SearchWord } from '@/utils/search';

const LETTER_WIDTH = 10;
const CELL_PADDING = 26;
const LINE_COLUMN = 72;
const [FEWEST_LETTERS, MOST_LETTERS] = [4, 34];

interface RowProps extends Omit<TableRow, 'line'> {
  /** Of the line number, then of each column. */
  widths: number[];
  words?: SearchWord[];
  isHead?: boolean;
}

const sum = (widths: number[]): number => widths.reduce((total, width) => total + width, 0);

function Row({ cells, spans, widths, words = [], isHead }: RowProps): ReactNode {
  const isFound = (cell: string): boolean => words.some((word) => holdsWords(searchable(cell), [word]));
  const lookOf = (cell: string): string => (isFound(cell) ? 'bg-warning-fill font-semibold text-title' : 'text-title');
  return (
    <View role="row" className={`flex-row border-b ${isHead ? 'border-edge bg-page' : 'border-line bg-card'}`}>
      {widths.map((_, column) => {
        const [cell, span] = [cells[column] ?? '', spans?.[column - 1] ?? 1];
        return span === 0 ? null : (
          <Text
            key={column}
            role={isHead ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
            numberOfLines={isHead ? 3 : undefined}
            className={`border-r border-line px-3 py-2 text-sm ${column === 0 ? 'bg-inset text-right text-body' : lookOf(cell)} ${isHead ? 'font-semibold' : ''}`}
            style={{ width: sum(widths.slice(column, column + span)) }}
          >
            {shownText(cell)}
          </Text>
        );
      })}
    </View>
  );
}

interface TableGridProps {
  table: ShownTable;
  /** All of the table's, or those that the query has found. */
  rows: TableRow[];
  query: string;
  label: string;
}

/** Scrolls both ways under a fixed head row, and draws only the rows in view. */
export function TableGrid({ table: { head, lengths }, rows, query, label }: TableGridProps): ReactNode {
  const { t } = useTexts();
  const list = useResultList<TableRow>(query);
  const fontScale = useTextScale();
  const columns = lengths.map(
    (length) => Math.min(MOST_LETTERS, Math.max(FEWEST_LETTERS, length)) * LETTER_WIDTH + CELL_PADDING,
  );
  const widths = [LINE_COLUMN, ...columns].map((width) => Math.round(width * fontScale));
  const words = searchWords(query);
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
      <View role="table" aria-label={label} className="grow" style={{ width: sum(widths) }}>
        {head && <Row isHead cells={[t('documents.viewer.line'), ...head]} widths={widths} />}
        <VirtualList
          ref={list}
          role="rowgroup"
          tabIndex={0}
          data={rows}
          keyExtractor={({ line }) => String(line)}
          renderItem={({ item }) => (
            <Row cells={[String(item.line), ...item.cells]} spans={item.spans} widths={widths} words={words} />
          )}
        />
      </View>
    </ScrollView>
  );
}
