import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { notify } from '@/components/ui/toasts';
import { Caption } from '@/components/ui/Type';
import { confirmDiscard, useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { POINT_STATUSES, type OpenPoint } from '@/domain/audits/attachments';
import type { Placement } from '@/domain/audits/slots';
import type { ErrorCode } from '@/domain/errors';
import { entrySchema, type PointEntry } from '@/domain/points/entry';
import { statusLabel } from '@/domain/points/labels';
import { useCommand } from '@/hooks/useCommand';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { addPoint, changePoint } from '@/services/points/points';

import { usePlaceLabel } from './usePlaceLabel';

/** A stored point, or where a new one belongs and the text that it starts with. */
export type PointTarget = OpenPoint | (Placement & { description: string });

const BLANK_ENTRY: PointEntry = { description: '', owner: '', dueDate: null, status: 'Open' };

export function PointDialog({ target, onClose }: { target: PointTarget; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const place = usePlaceLabel(target);
  const stored = 'id' in target ? target : null;
  const { control, handleSubmit, formState } = useForm<PointEntry>({
    resolver: yupResolver(entrySchema),
    defaultValues: entrySchema.cast({ ...BLANK_ENTRY, ...target }, { stripUnknown: true, assert: false }),
  });
  const { isDirty, errors } = formState;
  const { field: description } = useController({ control, name: 'description' });
  const { field: owner } = useController({ control, name: 'owner' });
  const { field: dueDate } = useController({ control, name: 'dueDate' });
  const { field: status } = useController({ control, name: 'status' });
  const errorOf = (name: keyof PointEntry): string | undefined => errors[name] && t(errors[name].message as ErrorCode);
  useDiscardGuard(isDirty);

  async function store(entry: PointEntry): Promise<void> {
    if (stored) {
      await changePoint(stored.id, entry);
    } else {
      const seq = await addPoint(auditId, target, entry);
      // A question shows its new point; in the list it may be filtered out or far below.
      if (target.questionId === null) notify(t('points.added', { seq }));
    }
    onClose();
  }

  const [save, saving] = useCommand(() => handleSubmit(store)());

  async function leave(): Promise<void> {
    if (!isDirty || (await confirmDiscard(t))) onClose();
  }

  return (
    <Dialog
      title={stored ? t('points.numbered', { seq: stored.seq }) : t('points.add')}
      onClose={() => void leave()}
      footer={
        <>
          <Button label={t('common.cancel')} onPress={() => void leave()} />
          <Button variant="primary" label={t('common.save')} aria-busy={saving} onPress={save} />
        </>
      }
    >
      {place ? <Caption>{place}</Caption> : null}
      <Field
        multiline
        autoFocus
        label={t('points.field.description')}
        error={errorOf('description')}
        value={description.value}
        onChangeText={description.onChange}
      />
      <View className="flex-row flex-wrap gap-3">
        <Field
          label={t('points.field.owner')}
          className="grow basis-52"
          autoCapitalize="words"
          value={owner.value}
          onChangeText={owner.onChange}
          onSubmitEditing={() => save()}
        />
        <DayField
          optional
          label={t('points.field.dueDate')}
          className="grow basis-56"
          error={errorOf('dueDate')}
          value={dueDate.value}
          onChange={dueDate.onChange}
        />
      </View>
      {stored && (
        <RadioGroup
          label={t('points.field.status')}
          options={POINT_STATUSES.map((value) => ({ value, label: statusLabel(value, t) }))}
          value={status.value}
          onChange={status.onChange}
        />
      )}
    </Dialog>
  );
}
