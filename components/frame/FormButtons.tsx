import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';

/** The footer of a screen that is a form. */
export function FormButtons({ onSave, onCancel }: { onSave: () => unknown; onCancel?: () => unknown }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  return (
    <>
      <Button label={t('common.cancel')} onPress={onCancel ?? navigation.goBack} />
      <Button variant="primary" icon="check" label={t('common.save')} onPress={onSave} />
    </>
  );
}
