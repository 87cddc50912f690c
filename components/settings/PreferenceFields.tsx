import type { ReactNode } from 'react';

import { RuleSetChoice } from '@/components/results/RuleSetChoice';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Option } from '@/components/ui/Option';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useTexts } from '@/hooks/useTexts';
import { KEYS_ALWAYS_HEARD } from '@/services/device/keyListener';
import { reportProblem } from '@/services/problems';
import { setPreference, type Preferences } from '@/services/settings';

export function PreferenceFields({ preferences }: { preferences: Preferences }): ReactNode {
  const { t } = useTexts();
  const { language, auditorName, keyboardShortcuts } = preferences;
  const [name, setName] = useAutosavedText('auditorName', auditorName, (text) => setPreference('auditorName', text));
  return (
    <Card>
      <RadioGroup<Preferences['language']>
        label={t('settings.language')}
        options={[
          { value: 'device', label: t('settings.deviceLanguage') },
          { value: 'de', label: 'Deutsch' },
          { value: 'en', label: 'English' },
        ]}
        value={language}
        onChange={(choice) => setPreference('language', choice).catch(reportProblem)}
      />
      <Field label={t('settings.auditorName')} hint={t('settings.auditorHint')} value={name} onChangeText={setName} />
      <RuleSetChoice
        label={t('settings.ruleSet')}
        value={preferences.ruleSet}
        onChange={(ruleSet) => setPreference('ruleSet', ruleSet).catch(reportProblem)}
      />
      {!KEYS_ALWAYS_HEARD && (
        <Option
          role="switch"
          label={t('settings.keyboardShortcuts')}
          checked={keyboardShortcuts}
          onPress={() => setPreference('keyboardShortcuts', !keyboardShortcuts).catch(reportProblem)}
        />
      )}
    </Card>
  );
}
