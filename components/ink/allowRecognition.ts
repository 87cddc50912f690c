import { confirmAction } from '@/components/ui/questions';
import type { Translate } from '@/config/texts';
import { mayRecognise, setRecognitionConsent } from '@/services/ink/recognitionConsent';

/** Tells whether handwriting may be read, and asks the user if that needs a consent which is not yet given. */
export async function allowRecognition(t: Translate): Promise<boolean> {
  if (await mayRecognise()) return true;
  const agreed = await confirmAction({
    title: t('ink.consent.title'),
    message: `${t('ink.consent.metrics')} ${t('ink.consent.choice')}`,
    action: t('ink.consent.agree'),
  });
  if (agreed) await setRecognitionConsent(true);
  return agreed;
}
