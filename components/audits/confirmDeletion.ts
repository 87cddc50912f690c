import { confirmAction } from '@/components/ui/questions';
import type { Translate } from '@/config/texts';

export const confirmDeletion = (title: string, t: Translate): Promise<boolean> =>
  confirmAction({
    title: t('audits.deleteTitle', { title }),
    message: t('audits.deleteMessage'),
    action: t('common.delete'),
    destructive: true,
  });
