import { useEffect } from 'react';

import { confirmAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { hasChanges } from '@/domain/editor/session';
import { isBlackout } from '@/domain/photos/edits';
import { useCommand } from '@/hooks/useCommand';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { warnBeforeClosing } from '@/services/device/page';
import { saveEdits } from '@/services/editor/saveEdits';

import { useSession, useSessionSource } from './useEditor';

/** Saves and goes back. Any other way out asks first if there are changes; a failed save stays in the editor. */
export function useSaveAndLeave(photoId: string): [save: () => void, saving: boolean] {
  const { t } = useTexts();
  const navigation = useNavigate();
  const source = useSessionSource();
  const isChanged = useSession(hasChanges);
  const markSaved = useDiscardGuard(isChanged);
  useEffect(() => warnBeforeClosing(() => isChanged), [isChanged]);

  return useCommand(async () => {
    const { edits } = source.get();
    const count = edits.marks.filter(isBlackout).length;
    const warning = {
      title: t('editor.burnTitle', { count }),
      message: t('editor.burnMessage'),
      action: t('editor.burnAction'),
      cancelLabel: t('common.keepEditing'),
      destructive: true,
    };
    if (count > 0 && !(await confirmAction(warning))) return;
    if (isChanged) {
      await saveEdits(photoId, edits);
      notify(t('editor.saved'));
    }
    markSaved();
    if (navigation.isFocused()) navigation.goBack();
  });
}
