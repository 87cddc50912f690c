import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useHeadChange, type HeadControl } from '@/components/audits/HeadInputs';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Labelled } from '@/components/ui/Labelled';
import { Option } from '@/components/ui/Option';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { NO_STEPS } from '@/domain/audits/scope';
import { offeredChoices, withSteps, type ProductGroup, type StepChoice } from '@/domain/steps/productGroup';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { listGroups } from '@/services/steps/productGroups';

import { GroupDialog, newGroup, ReopenedGroup } from './GroupDialog';

const NAMES = ['productGroupId', 'productGroupName', 'steps'] as const;

/** Chooses a product group and its steps for an audit. A newly chosen group has all its steps ticked. */
export function StepPicker({ control }: { control: HeadControl }): ReactNode {
  const { t, language } = useTexts();
  const groups = useLive(listGroups, language);
  const onChange = useHeadChange();
  const [productGroupId, productGroupName, steps] = useWatch({ control, name: NAMES });
  const value = { productGroupId, productGroupName, steps };
  const [stored] = useState<StepChoice>(value);
  const [edited, setEdited] = useState<ProductGroup | null>(null);
  if (!groups) return null;

  const offers = offeredChoices(groups, stored);
  const offer = offers.find(({ productGroupId }) => productGroupId === value.productGroupId);
  const group = groups.find(({ id }) => id === value.productGroupId);
  const ticked = new Set(value.steps.map(({ id }) => id));

  const isOfGroup = (stepId: string): boolean => offer?.steps.some(({ id }) => id === stepId) ?? false;

  /** Steps that were typed on the form stay, whichever group is chosen. */
  function take(next: StepChoice, isChosen: (stepId: string) => boolean): void {
    const known = next.productGroupId === productGroupId ? steps : steps.filter(({ id }) => !isOfGroup(id));
    onChange(withSteps(next, known, isChosen));
  }

  function chooseGroup(groupId: string | null): void {
    const chosen = offers.find((choice) => choice.productGroupId === groupId) ?? NO_STEPS;
    const asStored = (stepId: string): boolean => stored.steps.some(({ id }) => id === stepId);
    if (groupId !== productGroupId) take(chosen, groupId === stored.productGroupId ? asStored : () => true);
  }

  /** Steps that were added to the group are ticked, and the others stay as they were. */
  function takeSaved(saved: ProductGroup): void {
    const fresh = offeredChoices([saved], stored).find((choice) => choice.productGroupId === saved.id);
    if (!fresh) return;
    // A step whose name was not corrected on the form follows the group.
    const corrected = steps.filter(
      (step) => !offer?.steps.some(({ id, name }) => id === step.id && name === step.name),
    );
    const known = saved.id === productGroupId ? corrected : steps.filter(({ id }) => !isOfGroup(id));
    onChange(withSteps(fresh, known, (id) => ticked.has(id) || !isOfGroup(id)));
  }

  return (
    <View className="gap-3">
      <RadioGroup
        label={t('audits.field.productGroupName')}
        hint={offers.length === 0 ? t('steps.empty') : undefined}
        options={[...offers, ...(offers.length > 0 ? [NO_STEPS] : [])].map((choice) => ({
          value: choice.productGroupId,
          label: choice.productGroupName || t('scope.noGroup'),
        }))}
        value={value.productGroupId}
        onChange={chooseGroup}
      />
      {offer && (
        <Labelled label={t('audits.field.steps')} hint={offer.steps.length === 0 ? t('steps.noSteps') : undefined}>
          <View role="group" aria-label={t('audits.field.steps')} className="flex-row flex-wrap gap-2">
            {offer.steps.map((step) => (
              <Option
                key={step.id}
                role="checkbox"
                label={step.name}
                checked={ticked.has(step.id)}
                onPress={() => take(offer, (id) => ticked.has(id) !== (id === step.id))}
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
