import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { useToastsAbove } from '@/components/frame/useToastsAbove';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { BACKDROP } from '@/domain/editor/guides';
import { openSession } from '@/domain/editor/session';
import { areValidEdits, NO_EDITS } from '@/domain/photos/edits';
import type { Photo } from '@/domain/photos/photo';
import { useTexts } from '@/hooks/useTexts';
import { observable } from '@/utils/observable';

import { ViewActions } from './EditorActions';
import { EditorCanvas } from './EditorCanvas';
import { StatusLine, WithPanel } from './EditorPanel';
import { LabelDialog } from './LabelDialog';
import { EditorContext } from './useEditor';
import { useSaveAndLeave } from './useSaveAndLeave';

function Workbench({ photo, isDamaged }: { photo: Photo; isDamaged: boolean }): ReactNode {
  const { t } = useTexts();
  useToastsAbove();
  const [save, saving] = useSaveAndLeave(photo);
  return (
    <Screen title={t('editor.title')} body="fill" actions={!saving && <ViewActions />}>
      {isDamaged && <Notice tone="warning" icon="alert-triangle" message={t('editor.damaged')} />}
      {/* A mark made while saving would be lost. */}
      <View className="flex-1" style={{ pointerEvents: saving ? 'none' : 'auto' }}>
        <WithPanel
          save={<Button variant="primary" label={t(saving ? 'common.saving' : 'common.save')} onPress={save} />}
        >
          <View className="flex-1" style={{ backgroundColor: BACKDROP }}>
            <EditorCanvas baseFile={photo.baseFile} />
            <StatusLine />
          </View>
        </WithPanel>
      </View>
      <LabelDialog />
    </Screen>
  );
}

function open({ baseWidth, baseHeight, edits }: Photo) {
  const base = { width: baseWidth, height: baseHeight };
  const isReadable = areValidEdits(edits, base);
  return { session: observable(openSession(base, isReadable ? edits : NO_EDITS)), isDamaged: !isReadable && !!edits };
}

/** Starts from the photo's edits as they are when it is mounted. */
export function PhotoEditor({ photo }: { photo: Photo }): ReactNode {
  const [{ session, isDamaged }] = useState(() => open(photo));
  return (
    <EditorContext value={session}>
      <Workbench photo={photo} isDamaged={isDamaged} />
    </EditorContext>
  );
}
