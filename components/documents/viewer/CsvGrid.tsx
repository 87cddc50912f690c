import type { ReactNode } from 'react';
import { ScrollView, Text, View } from 'react-native';

import { VirtualList } from '@/components/ui/VirtualList';
import type { CsvRow } from '@/domain/csv/readCsv';
import { shownText, type CsvTable } from '@/domain/documents/csvTable';
import { useTextScale } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';

const LETTER_WIDTH = 10;
const CELL_PADDING = 26;
const LINE_COLUMN = 72;
const [FEWEST_LETTERS, MOST_LETTERS] = [4, 34];

interface RowProps {
  cells: string[];
  /** Of the line number, then of each column. */
  widths: number[];
  isHead?: boolean;
}

function Row({ cells, widths, isHead }: RowProps): ReactNode {
  return (
    <View role="row" className={`flex-row border-b ${isHead ? 'border-edge bg-page' : 'border-line bg-card'}`}>
      {widths.map((width, column) => (
        <Text
          key={column}
          role={isHead ? 'columnheader' : column === 0 ? 'rowheader' : 'cell'}
          numberOfLines={isHead ? 3 : undefined}
          className={`border-r border-line px-3 py-2 text-sm ${column === 0 ? 'bg-inset text-right text-body' : 'text-title'} ${isHead ? 'font-semibold' : ''}`}
          style={{ width }}
        >
          {shownText(cells[column] ?? '')}
        </Text>
      ))}
    </View>
  );
}

/** Scrolls both ways under a fixed head row, and draws only the rows in view. */
export function CsvGrid({ table: { head, rows, lengths }, label }: { table: CsvTable; label: string }): ReactNode {
  const { t } = useTexts();
  const fontScale = useTextScale();
  const columns = lengths.map(
    (length) => Math.min(MOST_LETTERS, Math.max(FEWEST_LETTERS, length)) * LETTER_WIDTH + CELL_PADDING,
  );
  const widths = [LINE_COLUMN, ...columns].map((width) => Math.round(width * fontScale));
  const width = widths.reduce((sum, one) => sum + one);
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
      <View role="table" aria-label={label} className="grow" style={{ width }}>
        {head && <Row isHead cells={[t('documents.viewer.line'), ...head.cells]} widths={widths} />}
        <VirtualList<CsvRow>
          role="rowgroup"
          tabIndex={0}
          data={rows}
          keyExtractor={({ line }) => String(line)}
          renderItem={({ item }) => <Row cells={[String(item.line), ...item.cells]} widths={widths} />}
        />
      </View>
    </ScrollView>
  );
}
