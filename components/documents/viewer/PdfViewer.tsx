import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { useTexts } from '@/hooks/useTexts';
import { PdfView } from '@/services/device/pdfView';
import type { PdfViewHandle } from '@/services/device/pdfView/types';

import { Waiting } from '../Waiting';
import { PdfControls } from './PdfControls';
import { Unshown, type ViewerProps } from './Unshown';

/** By stored file. While the app runs, a document opens again where it was left. */
const lastPages = new Map<string, number>();

interface ReaderProps extends ViewerProps {
  password?: string;
  onFailure: (reason: 'password' | 'damaged') => void;
}

function Reader({ document: { file, name }, uri, password, onFailure }: ReaderProps): ReactNode {
  const { t } = useTexts();
  const view = useRef<PdfViewHandle>(null);
  const [startPage] = useState(() => lastPages.get(file) ?? 1);
  const [page, setPage] = useState(startPage);
  const [pageCount, setPageCount] = useState(0);
  const [zoom, setZoom] = useState(1);

  function notePage(reached: number): void {
    lastPages.set(file, reached);
    setPage(reached);
  }

  function goTo(wanted: number): void {
    view.current?.goTo(wanted);
    notePage(wanted);
  }

  return (
    <View className="flex-1">
      {pageCount > 0 && <PdfControls page={page} pageCount={pageCount} zoom={zoom} onPage={goTo} onZoom={setZoom} />}
      <PdfView
        ref={view}
        uri={uri}
        password={password}
        startPage={startPage}
        zoom={zoom}
        label={name}
        pageLabel={(number) => t('documents.viewer.pageNumber', { number })}
        damagedPageText={t('documents.viewer.pageDamaged')}
        onOpened={setPageCount}
        onPage={notePage}
        onFailure={onFailure}
      />
      {pageCount === 0 && <Waiting />}
    </View>
  );
}

function PasswordForm({ wasWrong, onSubmit }: { wasWrong: boolean; onSubmit: (password: string) => void }): ReactNode {
  const { t } = useTexts();
  const [typed, setTyped] = useState('');
  return (
    <View className="w-full max-w-sm gap-3">
      <Field
        secureTextEntry
        autoCapitalize="none"
        label={t('documents.viewer.password')}
        error={wasWrong ? t('documents.viewer.wrongPassword') : undefined}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => onSubmit(typed)}
      />
      <Button variant="primary" icon="unlock" label={t('documents.viewer.unlock')} onPress={() => onSubmit(typed)} />
    </View>
  );
}

export function PdfViewer({ document, uri }: ViewerProps): ReactNode {
  const { t } = useTexts();
  const [password, setPassword] = useState<string>();
  const [failure, setFailure] = useState<'password' | 'damaged' | null>(null);

  function tryPassword(typed: string): void {
    setPassword(typed);
    setFailure(null);
  }

  if (!failure) return <Reader document={document} uri={uri} password={password} onFailure={setFailure} />;
  if (failure === 'damaged') {
    return <Unshown document={document} icon="alert-triangle" title={t('documents.viewer.pdfDamaged')} />;
  }
  return (
    <Unshown
      document={document}
      icon="lock"
      title={t('documents.viewer.pdfLocked')}
      message={t('documents.viewer.pdfLockedHint')}
    >
      <PasswordForm wasWrong={password !== undefined} onSubmit={tryPassword} />
    </Unshown>
  );
}
