import type { ReactNode } from 'react';

import { Option } from '@/components/ui/Option';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { sendsMetrics } from '@/services/device/recogniser';
import { readRecognitionConsent, setRecognitionConsent } from '@/services/ink/recognitionConsent';

/** The consent to the usage metrics of handwriting recognition, in a build that can send them. */
export function RecognitionSetting(): ReactNode {
  const { t } = useTexts();
  const consent = useLive(readRecognitionConsent) ?? false;
  const [toggle] = useCommand(() => setRecognitionConsent(!consent));
  if (!sendsMetrics) return null;
  return (
    <Option
      role="switch"
      label={t('ink.consent.setting')}
      caption={t('ink.consent.metrics')}
      checked={consent}
      onPress={toggle}
    />
  );
}
