import { useCallback, useState, type ReactNode } from 'react';

import { MEGABYTE } from '@/config/limits';
import { readTable } from '@/services/documents/readTable';

import { TableView } from './TableView';
import type { ViewerProps } from './Unshown';

const BYTES = [MEGABYTE / 4, MEGABYTE, 4 * MEGABYTE] as const;

export function CsvViewer({ document }: ViewerProps): ReactNode {
  const { file } = document;
  const [query, onSearch] = useState('');
  const read = useCallback((bytes: number) => readTable(file, bytes), [file]);
  return <TableView portions={BYTES} {...{ document, read, query, onSearch }} />;
}
