import { useEffectEvent, useLayoutEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/frame/Screen';
import { useToastsAbove } from '@/components/frame/useToastsAbove';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useKeptWork, type Kept } from '@/components/unsaved/useKeptWork';
import { BACKDROP } from '@/domain/editor/guides';
import { hasChanges, openSession, resume, type Unsaved } from '@/domain/editor/session';
import { areValidEdits, NO_EDITS } from '@/domain/photos/edits';
import type { Photo } from '@/domain/photos/photo';
import { useTexts } from '@/hooks/useTexts';
import { photoEditsWork } from '@/services/unsaved/blackouts';
import { observable } from '@/utils/observable';

import { ViewActions } from './EditorActions';
import { EditorCanvas } from './EditorCanvas';
import { StatusLine, WithPanel } from './EditorPanel';
import { LabelDialog } from './LabelDialog';
import { EditorContext } from './useEditor';
import { useSaveAndLeave } from './useSaveAndLeave';

function Workbench({ photo, isDamaged, kept }: { photo: Photo; isDamaged: boolean; kept: Kept }): ReactNode {
  const { t } = useTexts();
  useToastsAbove();
  const [save, saving] = useSaveAndLeave(photo, kept);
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
      <LabelDialog photoId={photo.id} />
    </Screen>
  );
}

function open({ baseWidth, baseHeight, edits }: Photo, unsaved?: Unsaved) {
  const base = { width: baseWidth, height: baseHeight };
  const isReadable = areValidEdits(edits, base);
  const stored = openSession(base, isReadable ? edits : NO_EDITS);
  const fits = unsaved && areValidEdits(unsaved.edits, base);
  return { session: observable(fits ? resume(stored, unsaved) : stored), isDamaged: !isReadable && !!edits };
}

/** Starts from the photo's edits as they are when it is mounted, and from those that were left unsaved. */
export function PhotoEditor({ photo }: { photo: Photo }): ReactNode {
  const kept = useKeptWork<Unsaved>(photoEditsWork(photo.id));
  const [{ session, isDamaged }] = useState(() => open(photo, kept.found));
  const keep = useEffectEvent(kept.keep);

  useLayoutEffect(() => {
    let last = session.get();
    return session.subscribe(() => {
      const before = last;
      last = session.get();
      const { edits, typing } = last;
      if (edits === before.edits && typing === before.typing) return;
      keep(typing || hasChanges(last) ? { edits, typing } : undefined);
    });
  }, [session]);

  return (
    <EditorContext value={session}>
      <Workbench photo={photo} isDamaged={isDamaged} kept={kept} />
    </EditorContext>
  );
}
