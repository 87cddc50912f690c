import type { ReactNode } from 'react';
import { useSyncExternalStore } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { describeError, type AppError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import { flushDrafts, saveState } from '@/services/autosave';

function saveError(): AppError | null {
  const state = saveState.get();
  return state.status === 'failed' ? state.error : null;
}

/** Stays on every screen until what could not be saved is saved. */
export function SaveWarning(): ReactNode {
  const { t } = useTexts();
  const error = useSyncExternalStore(saveState.subscribe, saveError);
  if (!error) return null;
  return (
    <View className="bg-page p-2">
      <Notice tone="bad" icon="alert-triangle" message={`${describeError(error, t)} ${t('common.keptHere')}`}>
        <Button variant="danger" icon="refresh-cw" label={t('common.retry')} onPress={flushDrafts} />
      </Notice>
    </View>
  );
}
