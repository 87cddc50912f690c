import type { ComponentType, ReactNode } from 'react';

import type { AuditDocument } from '@/domain/documents/document';
import { kindOf, mimeOf, type DocumentKind } from '@/domain/documents/fileTypes';
import { useLoaded } from '@/hooks/useLoaded';
import { useTexts } from '@/hooks/useTexts';
import { fileStore } from '@/services/device/fileStore';

import { Waiting } from '../Waiting';
import { CsvViewer } from './CsvViewer';
import { ImageViewer } from './ImageViewer';
import { PdfViewer } from './PdfViewer';
import { SpreadsheetViewer } from './SpreadsheetViewer';
import { Unshown, type ViewerProps } from './Unshown';

function NoViewer({ document }: ViewerProps): ReactNode {
  const { t } = useTexts();
  return <Unshown document={document} title={t('documents.viewer.noViewer')} />;
}

const VIEWERS: Record<DocumentKind, ComponentType<ViewerProps>> = {
  pdf: PdfViewer,
  image: ImageViewer,
  csv: CsvViewer,
  spreadsheet: SpreadsheetViewer,
  other: NoViewer,
};

async function presentUri(file: string): Promise<string> {
  const uri = await fileStore.uri(file);
  await fileStore.sizeOf(uri);
  return uri;
}

export function DocumentView({ document }: { document: AuditDocument }): ReactNode {
  const { t } = useTexts();
  const { value: uri, error } = useLoaded(presentUri, document.file);
  const Viewer = VIEWERS[kindOf(mimeOf(document))];
  if (error) return <Unshown title={t('documents.errors.fileMissing')} message={t('documents.viewer.importAgain')} />;
  return uri ? <Viewer document={document} uri={uri} /> : <Waiting />;
}
