import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { describeError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';

export function StartFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTexts();
  return (
    <ScrollView
      role="main"
      className="bg-page"
      contentContainerClassName="w-full max-w-form grow justify-center self-center p-4"
    >
      <EmptyCard icon="alert-triangle" title={t('common.cannotStart')} message={describeError(error, t)}>
        <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
      </EmptyCard>
    </ScrollView>
  );
}
