import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';

import { BoundField } from '@/components/ui/FormDialog';
import { Option } from '@/components/ui/Option';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { SCHEMES, type CatalogueSettings } from '@/domain/catalogues/draft';
import { useTexts } from '@/hooks/useTexts';
import { LANGUAGES } from '@/types/language';

interface SettingsFieldsProps {
  control: Control<CatalogueSettings>;
  withDowngrade?: boolean;
}

export function SettingsFields({ control, withDowngrade }: SettingsFieldsProps): ReactNode {
  const { t } = useTexts();
  const { field: language } = useController({ control, name: 'language' });
  const { field: scheme } = useController({ control, name: 'scheme' });
  const { field: downgrade } = useController({ control, name: 'downgrade' });
  return (
    <>
      <BoundField control={control} name="name" label={t('catalogues.field.name')} />
      <View className="flex-row flex-wrap gap-3">
        <RadioGroup
          label={t('catalogues.field.language')}
          className="shrink grow basis-72"
          options={LANGUAGES.map((value) => ({ value, label: t(`catalogues.languages.${value}`) }))}
          value={language.value}
          onChange={language.onChange}
        />
        <RadioGroup
          label={t('catalogues.field.scheme')}
          className="shrink grow basis-96"
          options={SCHEMES.map((value) => ({ value, label: t(`scoring.scheme.${value}`) }))}
          value={scheme.value}
          onChange={scheme.onChange}
        />
      </View>
      {withDowngrade && scheme.value === 'score0to10' && (
        <Option
          role="switch"
          label={t('catalogues.field.downgrade')}
          caption={t('catalogues.field.downgradeHint')}
          checked={downgrade.value}
          onPress={() => downgrade.onChange(!downgrade.value)}
        />
      )}
    </>
  );
}
