import { useEffect, type ReactNode } from 'react';

import { PhotoEditor } from '@/components/editor/PhotoEditor';
import { Screen } from '@/components/frame/Screen';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';
import { readPhoto } from '@/services/editor/saveEdits';
import type { ScreenProps } from '@/types/routes';

function EditorIfAllowed({ photoId }: { photoId: string }): ReactNode {
  const { t } = useTexts();
  const photo = useLive(readPhoto, photoId);
  const isCompleted = useIsCompleted();
  if (photo && !isCompleted) return <PhotoEditor key={photo.id} photo={photo} />;
  return (
    <Screen title={t('editor.title')}>
      {photo === null && <EmptyCard icon="slash" title={t('common.errors.gone')} />}
      {photo && <EmptyCard icon="lock" title={t('editor.readOnly')} message={t('audits.errors.completed')} />}
    </Screen>
  );
}

export default function PhotoEditorScreen({ route, navigation }: ScreenProps<'PhotoEditor'>): ReactNode {
  // On iOS a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <EditorIfAllowed photoId={route.params.photoId} />
    </WorkbookGate>
  );
}
