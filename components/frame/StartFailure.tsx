import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Overlays } from '@/components/ui/Overlays';
import { confirmAction } from '@/components/ui/questions';
import { describeError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import { isDatabaseDamaged } from '@/services/db/damage';
import { setDatabaseAside } from '@/services/db/database';

export function StartFailure({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTexts();
  const isDamaged = isDatabaseDamaged(error);
  const message = isDamaged ? t('common.damaged.message') : describeError(error, t);

  async function setAside(): Promise<void> {
    const question = { title: t('common.damaged.title'), message: t('common.damaged.warning') };
    if (!(await confirmAction({ ...question, action: t('common.damaged.confirm'), destructive: true }))) return;
    await setDatabaseAside();
    onRetry();
  }

  return (
    <>
      <ScrollView
        role="main"
        className="bg-page"
        contentContainerClassName="w-full max-w-form grow justify-center self-center p-4"
      >
        <EmptyCard icon="alert-triangle" title={t('common.cannotStart')} message={message}>
          <Button variant="primary" label={t('common.retry')} onPress={onRetry} />
          {isDamaged && <Button label={t('common.damaged.action')} onPress={setAside} />}
        </EmptyCard>
      </ScrollView>
      <Overlays />
    </>
  );
}
