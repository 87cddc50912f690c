import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { worded } from '@/domain/catalogues/catalogue';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { inListOrder, listVersions } from '@/services/catalogues/catalogueList';
import { joinFilled } from '@/utils/text';

import { ImportButton } from './ImportButton';

interface CataloguePickerProps {
  value: string;
  error?: string;
  disabled?: boolean;
  onChange: (catalogueId: string) => void;
}

/** Chooses a custom catalogue for an audit; an empty value is none. The audit's own version stays on offer. */
export function CataloguePicker({ value, error, disabled, onChange }: CataloguePickerProps): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const [own] = useState(value);
  const versions = useLive(listVersions);
  /** The catalogues that there were when "New catalogue" was tapped. */
  const before = useRef<string[]>(null);

  const selectNew = useEffectEvent(() => {
    const made = versions?.find(({ familyId }) => before.current?.includes(familyId) === false);
    if (!made) return;
    before.current = null;
    onChange(made.id);
  });
  useEffect(() => selectNew(), [versions]);

  function writeNew(): void {
    before.current = versions?.map(({ familyId }) => familyId) ?? null;
    navigation.navigate('CatalogueEditor');
  }

  if (!versions) return null;
  const hasArchived = versions.some(({ builtIn, status }) => !builtIn && status === 'archived');

  const options = inListOrder(versions, language)
    .filter(({ id, builtIn, status }) => !builtIn && (id === own || id === value || (status === 'active' && !disabled)))
    .map((catalogue) => ({
      value: catalogue.id,
      label: worded(catalogue, language).name,
      caption: joinFilled(
        [
          t('catalogues.questionCount', { count: catalogue.questionCount }),
          t(`scoring.scheme.${catalogue.scheme}`),
          catalogue.status === 'superseded' && t('catalogues.earlierVersion', { version: catalogue.version }),
        ],
        ' · ',
      ),
    }));

  return (
    <View className="gap-2">
      <RadioGroup
        label={t('catalogues.catalogue')}
        hint={options.length === 0 ? t(hasArchived ? 'catalogues.allArchived' : 'catalogues.noneYet') : undefined}
        {...{ options, value, error, disabled, onChange }}
      />
      {!disabled && (
        <ButtonRow>
          <ImportButton onImported={({ id }) => onChange(id)} />
          <Button icon="plus" label={t('catalogues.new')} onPress={writeNew} />
        </ButtonRow>
      )}
    </View>
  );
}
