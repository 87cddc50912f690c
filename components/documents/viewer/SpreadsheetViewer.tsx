import { useCallback, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { sheetTable } from '@/domain/documents/shownTable';
import { useLoaded } from '@/hooks/useLoaded';
import { useTexts } from '@/hooks/useTexts';
import type { Spreadsheet } from '@/domain/spreadsheets/readSheets';
import { readSpreadsheet } from '@/services/documents/readTable';

import { Waiting } from '../Waiting';
import { TableFailure, TableView } from './TableView';
import type { ViewerProps } from './Unshown';

const CELLS = [5000, 100_000, 1_000_000] as const;

function Sheets({ document, spreadsheet }: Pick<ViewerProps, 'document'> & { spreadsheet: Spreadsheet }): ReactNode {
  const { t, language } = useTexts();
  const tabs = spreadsheet.sheets.flatMap(({ name, isHidden }, index) => (isHidden ? [] : { name, index }));
  const [shown, setShown] = useState(tabs[0]?.index ?? 0);
  const [query, onSearch] = useState('');
  const read = useCallback(
    async (mostCells: number, isWanted: () => boolean) =>
      sheetTable(await spreadsheet.read(shown, { language, mostCells, isWanted })),
    [spreadsheet, shown, language],
  );
  return (
    <View className="flex-1 bg-card">
      <ScrollView horizontal keyboardShouldPersistTaps="handled" className="shrink-0 grow-0">
        <View role="tablist" aria-label={t('documents.viewer.sheets')} className="flex-row gap-2 px-2 pt-2">
          {tabs.map(({ name, index }) => (
            <Button
              key={index}
              role="tab"
              aria-selected={index === shown}
              variant={index === shown ? 'primary' : 'secondary'}
              label={name}
              onPress={() => setShown(index)}
            />
          ))}
        </View>
      </ScrollView>
      <TableView key={shown} portions={CELLS} {...{ document, read, query, onSearch }} />
    </View>
  );
}

export function SpreadsheetViewer({ document }: ViewerProps): ReactNode {
  const { value, error } = useLoaded(readSpreadsheet, document.file);
  if (error) return <TableFailure document={document} error={error} />;
  return value ? <Sheets document={document} spreadsheet={value} /> : <Waiting />;
}
