import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { MEGABYTE } from '@/config/limits';
import { MOST_COLUMNS } from '@/domain/documents/csvTable';
import { describeError } from '@/domain/errors';
import { useLatest } from '@/hooks/useLatest';
import { useLoaded } from '@/hooks/useLoaded';
import { useTexts } from '@/hooks/useTexts';
import { readTable } from '@/services/documents/readTable';
import { joinFilled } from '@/utils/text';

import { Waiting } from '../Waiting';
import { CsvGrid } from './CsvGrid';
import { Unshown, type ViewerProps } from './Unshown';

/** How much of the file is read at first, and after each "Show more". */
const PORTIONS = [MEGABYTE / 4, MEGABYTE, 4 * MEGABYTE] as const;

export function CsvViewer({ document }: ViewerProps): ReactNode {
  const { t } = useTexts();
  const [portion, setPortion] = useState<number>(PORTIONS[0]);
  const { value, error } = useLoaded(readTable, document.file, portion);
  const table = useLatest(value);
  if (error) {
    return <Unshown document={document} title={t('documents.viewer.csvFailed')} message={describeError(error, t)} />;
  }
  if (!table) return <Waiting />;
  const { rows, isCut, columnCount, misquotedLine } = table;
  if (rows.length === 0) return <Unshown document={document} title={t('documents.viewer.csvEmpty')} />;

  const larger = isCut && PORTIONS.find((bytes) => bytes > portion);
  const caveats = joinFilled(
    [
      isCut && t(larger ? 'documents.viewer.csvCut' : 'documents.viewer.csvLimit', { line: rows.at(-1)?.line }),
      columnCount > MOST_COLUMNS && t('documents.viewer.csvWide', { shown: MOST_COLUMNS, total: columnCount }),
      misquotedLine !== null && t('documents.viewer.csvMisquoted', { line: misquotedLine }),
    ],
    ' ',
  );
  return (
    <View className="flex-1 bg-card">
      <CsvGrid table={table} label={document.name} />
      {caveats !== '' && (
        <View className="border-t border-line p-2">
          <Notice message={caveats}>
            {larger && (
              <Button label={t('documents.viewer.showMore')} disabled={!value} onPress={() => setPortion(larger)} />
            )}
          </Notice>
        </View>
      )}
    </View>
  );
}
