import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useHeadField, type HeadControl } from '@/components/audits/HeadInputs';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Labelled } from '@/components/ui/Labelled';
import { limits } from '@/config/limits';
import type { AuditStep } from '@/domain/audits/audit';
import { withItem, without } from '@/domain/catalogues/draftEdits';
import { useTexts } from '@/hooks/useTexts';
import { newId } from '@/services/device/ids';
import { isBlank } from '@/utils/text';

/** The audit's own list of steps, to add to and to correct. `elements` names what each step is asked. */
export function StepNames({ control, elements }: { control: HeadControl; elements: string }): ReactNode {
  const { t } = useTexts();
  const { value: steps, onChange, error } = useHeadField(control, 'steps');
  const [addedId, setAddedId] = useState('');
  const isFull = steps.length >= limits.stepsPerAudit;

  function add(): void {
    const id = newId();
    setAddedId(id);
    onChange([...steps, { id, name: '' }]);
  }

  const goOnFrom = (step: AuditStep): void => {
    if (step === steps.at(-1) && !isBlank(step.name) && !isFull) add();
  };

  return (
    <View className="gap-2">
      <Labelled
        label={t('scope.stepsOf', { elements })}
        hint={
          isFull
            ? t('audits.errors.tooManySteps')
            : t(steps.length > 0 ? 'scope.stepsHint' : 'scope.noStepsHint', { elements })
        }
        error={error}
      >
        {steps.map((step, index) => (
          <View key={step.id} className="flex-row items-end gap-1">
            <Field
              label={t('scope.stepName', { number: index + 1 })}
              value={step.name}
              autoFocus={step.id === addedId}
              className="flex-1"
              onChangeText={(name) => onChange(withItem(steps, { ...step, name }))}
              onSubmitEditing={() => goOnFrom(step)}
            />
            <Button
              iconOnly
              variant="quiet"
              icon="trash-2"
              label={t('steps.remove', { number: index + 1 })}
              onPress={() => onChange(without(steps, step))}
            />
          </View>
        ))}
        <Button icon="plus" label={t('steps.addStep')} disabled={isFull} className="self-start" onPress={add} />
      </Labelled>
    </View>
  );
}
