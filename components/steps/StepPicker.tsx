import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Labelled } from '@/components/ui/Labelled';
import { Option } from '@/components/ui/Option';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { offeredChoices, withSteps, type ProductGroup, type StepChoice } from '@/domain/steps/productGroup';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { listGroups } from '@/services/steps/productGroups';

import { GroupDialog, newGroup, ReopenedGroup } from './GroupDialog';

export type { StepChoice };

interface StepPickerProps {
  value: StepChoice;
  error?: string;
  onChange: (choice: StepChoice) => void;
}

/** Chooses a product group and its steps for an audit. A newly chosen group has all its steps ticked. */
export function StepPicker({ value, error, onChange }: StepPickerProps): ReactNode {
  const { t, language } = useTexts();
  const groups = useLive(listGroups, language);
  const [stored] = useState<StepChoice>({
    productGroupId: value.productGroupId,
    productGroupName: value.productGroupName,
    steps: value.steps,
  });
  const [edited, setEdited] = useState<ProductGroup | null>(null);
  if (!groups) return null;

  const offers = offeredChoices(groups, stored);
  const offer = offers.find(({ productGroupId }) => productGroupId === value.productGroupId);
  const group = groups.find(({ id }) => id === value.productGroupId);
  const ticked = new Set(value.steps.map(({ id }) => id));

  function chooseGroup(groupId: string | null): void {
    const chosen = [stored, ...offers].find(({ productGroupId }) => productGroupId === groupId);
    if (chosen && groupId !== value.productGroupId) onChange(chosen);
  }

  /** Steps that were added to the group are ticked, and the others stay as they were. */
  function takeSaved(saved: ProductGroup): void {
    const fresh = offeredChoices([saved], stored).find(({ productGroupId }) => productGroupId === saved.id);
    if (fresh) onChange(withSteps(fresh, (id) => ticked.has(id) || !offer?.steps.some((step) => step.id === id)));
  }

  return (
    <View className="gap-3">
      <RadioGroup
        label={t('audits.field.productGroupName')}
        hint={offers.length === 0 ? t('steps.empty') : undefined}
        error={offer ? undefined : error}
        options={offers.map((choice) => ({ value: choice.productGroupId, label: choice.productGroupName }))}
        value={value.productGroupId}
        onChange={chooseGroup}
      />
      {offer && (
        <Labelled
          label={t('audits.field.steps')}
          error={error}
          hint={offer.steps.length === 0 ? t('steps.noSteps') : undefined}
        >
          <View role="group" aria-label={t('audits.field.steps')} className="flex-row flex-wrap gap-2">
            {offer.steps.map((step) => (
              <Option
                key={step.id}
                role="checkbox"
                label={step.name}
                checked={ticked.has(step.id)}
                onPress={() => onChange(withSteps(offer, (id) => ticked.has(id) !== (id === step.id)))}
              />
            ))}
          </View>
        </Labelled>
      )}
      <ButtonRow>
        <Button icon="plus" label={t('steps.newGroup')} onPress={() => setEdited(newGroup())} />
        {group && <Button icon="edit-2" label={t('steps.editGroup')} onPress={() => setEdited(group)} />}
      </ButtonRow>
      {edited && <GroupDialog group={edited} groups={groups} onClose={() => setEdited(null)} onSaved={takeSaved} />}
      <ReopenedGroup groups={groups} onSaved={takeSaved} />
    </View>
  );
}
