import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { BoundField, FormDialog } from '@/components/ui/FormDialog';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { activeSteps, groupRules, type GroupDraft, type ProductGroup } from '@/domain/steps/productGroup';
import { useTexts } from '@/hooks/useTexts';
import { productGroups } from '@/services/db/tables';
import { newId } from '@/services/device/ids';
import { saveGroup } from '@/services/steps/productGroups';
import type { Work } from '@/services/unsaved/unsavedWork';

export const newGroup = (): ProductGroup => ({ id: newId(), name: '', note: '', archived: false, steps: [] });

const workOn = (group: ProductGroup): Work =>
  group.name
    ? {
        id: `group:${group.id}`,
        label: 'steps.editGroup',
        row: { table: productGroups.name, id: group.id },
        target: group,
      }
    : { id: 'group:new', label: 'steps.newGroup', target: group };

interface GroupDialogProps {
  group: ProductGroup;
  /** All stored groups. */
  groups: ProductGroup[];
  onClose: () => void;
  onSaved?: (group: ProductGroup) => void;
}

export function GroupDialog({ group, groups, onClose, onSaved }: GroupDialogProps): ReactNode {
  const { t } = useTexts();
  const others = groups.filter(({ id }) => id !== group.id);
  const form = useKeptForm<GroupDraft>(workOn(group), {
    resolver: yupResolver(groupRules(others.map(({ name }) => name))),
    defaultValues: { id: group.id, name: group.name, note: group.note, steps: activeSteps(group) },
  });
  const { control } = form;
  const { fields, append, remove, move } = useFieldArray({ control, name: 'steps', keyName: 'key' });
  const addStep = (): void => append({ id: newId(), name: '' }, { focusName: `steps.${fields.length}.name` });

  async function save(draft: GroupDraft): Promise<void> {
    const saved = await saveGroup(draft);
    onClose();
    onSaved?.(saved);
  }

  return (
    <FormDialog
      title={t(group.name ? 'steps.editGroup' : 'steps.newGroup')}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <BoundField control={control} name="name" label={t('catalogues.field.name')} autoFocus={!group.name} />
      <BoundField control={control} name="note" label={t('steps.note')} />
      {fields.map(({ key }, index) => {
        const step = { number: index + 1 };
        return (
          <View key={key} className="flex-row items-start">
            <BoundField
              control={control}
              name={`steps.${index}.name`}
              label={t('steps.step', step)}
              className="flex-1"
            />
            <View className="flex-row pt-6">
              <Button
                iconOnly
                variant="quiet"
                icon="arrow-up"
                label={t('steps.moveUp', step)}
                disabled={index === 0}
                onPress={() => move(index, index - 1)}
              />
              <Button
                iconOnly
                variant="quiet"
                icon="arrow-down"
                label={t('steps.moveDown', step)}
                disabled={step.number === fields.length}
                onPress={() => move(index, index + 1)}
              />
              <Button
                iconOnly
                variant="quiet"
                icon="trash-2"
                label={t('steps.remove', step)}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        );
      })}
      <Button once icon="plus" label={t('steps.addStep')} onPress={addStep} />
    </FormDialog>
  );
}

export function ReopenedGroup(props: Pick<GroupDialogProps, 'groups' | 'onSaved'>): ReactNode {
  return (
    <Reopen<ProductGroup> prefix="group:">
      {(group, close) => (
        <GroupDialog {...props} group={props.groups.find(({ id }) => id === group.id) ?? group} onClose={close} />
      )}
    </Reopen>
  );
}
