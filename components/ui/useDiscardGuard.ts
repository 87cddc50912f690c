import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import type { Kept } from '@/components/unsaved/useKeptWork';
import type { Translate } from '@/config/texts';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';

import { confirmAction } from './questions';

export const confirmDiscard = (t: Translate): Promise<boolean> =>
  confirmAction({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    action: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });

/**
 * Asks before a screen with unsaved changes is left. Call the returned function once they are saved. While there is a
 * `stepBack`, Back does that in place of leaving.
 */
export function useDiscardGuard(hasChanges: boolean, kept?: Kept, stepBack?: () => void): () => Promise<unknown> {
  const { t } = useTexts();
  const navigation = useNavigate();
  const saved = useRef(false);
  usePreventRemove(hasChanges || stepBack !== undefined, async ({ data }) => {
    if (!saved.current && stepBack) return stepBack();
    if (!saved.current && !(await confirmDiscard(t))) return;
    void kept?.end();
    navigation.dispatch(data.action);
  });
  return async () => {
    saved.current = true;
    return kept?.end();
  };
}
