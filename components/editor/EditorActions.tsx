import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { confirmAction } from '@/components/ui/questions';
import { MOST_ZOOM } from '@/domain/editor/lens';
import {
  chooseTool,
  deleteSelected,
  redo,
  resetCrop,
  retypeSelected,
  revert,
  selectedMark,
  undo,
  zoom,
} from '@/domain/editor/session';
import { isUnedited } from '@/domain/photos/edits';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';

import { useAct, useSession } from './useEditor';

const ZOOM_STEP = 2;

/** For the top bar. */
export function ViewActions(): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const isPhone = useLayout() === 'phone';
  const showsAll = useSession(({ lens }) => lens.zoom === 1);
  const isClosest = useSession(({ lens }) => lens.zoom === MOST_ZOOM);
  const isOriginal = useSession(({ edits }) => isUnedited(edits));

  async function askToRevert(): Promise<void> {
    const question = {
      title: t('editor.revertTitle'),
      message: t('editor.revertMessage'),
      action: t('editor.revertAction'),
    };
    if (await confirmAction(question)) act(revert);
  }

  const inBar = { variant: 'onBrand', iconOnly: true } as const;
  return (
    <View className="flex-row">
      <Button
        {...inBar}
        icon="zoom-out"
        label={t('photos.zoomOut')}
        disabled={showsAll}
        onPress={() => act(zoom, 1 / ZOOM_STEP)}
      />
      <Button
        {...inBar}
        icon="zoom-in"
        label={t('photos.zoomIn')}
        disabled={isClosest}
        onPress={() => act(zoom, ZOOM_STEP)}
      />
      <Button
        {...inBar}
        iconOnly={isPhone}
        icon="rewind"
        label={t('editor.revert')}
        disabled={isOriginal}
        onPress={askToRevert}
      />
    </View>
  );
}

export function HistoryActions(): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const canUndo = useSession(({ past }) => past.length > 0);
  const canRedo = useSession(({ future }) => future.length > 0);
  return (
    <>
      <Button iconOnly icon="corner-up-left" label={t('common.undo')} disabled={!canUndo} onPress={() => act(undo)} />
      <Button iconOnly icon="corner-up-right" label={t('editor.redo')} disabled={!canRedo} onPress={() => act(redo)} />
    </>
  );
}

/** What can be done to the crop frame or the selected mark. */
export function SubjectActions({ iconOnly }: { iconOnly: boolean }): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const isCropping = useSession(({ tool }) => tool === 'crop');
  const isCropped = useSession(({ edits }) => edits.crop !== null);
  const kind = useSession((session) => selectedMark(session)?.kind);
  if (isCropping) {
    return (
      <>
        <Button
          iconOnly={iconOnly}
          icon="maximize"
          label={t('editor.resetCrop')}
          disabled={!isCropped}
          onPress={() => act(resetCrop)}
        />
        <Button
          iconOnly={iconOnly}
          variant="selected"
          icon="check"
          label={t('editor.applyCrop')}
          onPress={() => act(chooseTool, 'arrow')}
        />
      </>
    );
  }
  return (
    <>
      {kind === 'label' && (
        <Button iconOnly={iconOnly} icon="edit" label={t('editor.retype')} onPress={() => act(retypeSelected)} />
      )}
      {kind && (
        <Button
          iconOnly={iconOnly}
          variant="danger"
          icon="trash-2"
          label={t('editor.deleteMark')}
          onPress={() => act(deleteSelected)}
        />
      )}
    </>
  );
}
