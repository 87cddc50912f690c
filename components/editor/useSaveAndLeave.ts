import { useEffect } from 'react';

import { confirmAction } from '@/components/ui/questions';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { Kept } from '@/components/unsaved/useKeptWork';
import type { Translate } from '@/config/texts';
import { hasChanges } from '@/domain/editor/session';
import { isBlackout } from '@/domain/photos/edits';
import type { Photo } from '@/domain/photos/photo';
import { useCommand } from '@/hooks/useCommand';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { warnBeforeClosing } from '@/services/device/page';
import { isKeptForUndo, saveEdits } from '@/services/editor/saveEdits';

import { useSession, useSessionSource } from './useEditor';

async function confirmBurning(count: number, photo: Photo, t: Translate): Promise<boolean> {
  const message = t('editor.burnMessage');
  return confirmAction({
    title: t('editor.burnTitle', { count }),
    message: (await isKeptForUndo(photo)) ? `${message} ${t('editor.burnKept')}` : message,
    action: t('editor.burnAction'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });
}

/** Saves and goes back. Any other way out asks first if there are changes; a failed save stays in the editor. */
export function useSaveAndLeave(photo: Photo, kept: Kept): [save: () => void, saving: boolean] {
  const { t } = useTexts();
  const navigation = useNavigate();
  const source = useSessionSource();
  const isChanged = useSession(hasChanges);
  const markSaved = useDiscardGuard(isChanged, kept);
  useEffect(() => warnBeforeClosing(() => isChanged), [isChanged]);

  return useCommand(async () => {
    const { edits } = source.get();
    const count = edits.marks.filter(isBlackout).length;
    if (count > 0 && !(await confirmBurning(count, photo, t))) return;
    if (isChanged) await saveEdits(photo.id, edits);
    await markSaved();
    if (navigation.isFocused()) navigation.goBack();
  });
}
