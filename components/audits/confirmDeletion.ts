import { confirmAction } from '@/components/ui/questions';
import type { Translate } from '@/config/texts';
import { hasSuccessor } from '@/services/audits/series';
import { joinFilled } from '@/utils/text';

export const confirmDeletion = async (auditId: string, title: string, t: Translate): Promise<boolean> =>
  confirmAction({
    title: t('audits.deleteTitle', { title }),
    message: joinFilled(
      [t('audits.deleteMessage'), (await hasSuccessor(auditId)) && t('followUps.deleteEarlier')],
      '\n\n',
    ),
    action: t('common.delete'),
    destructive: true,
  });
