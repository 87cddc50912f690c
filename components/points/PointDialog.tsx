import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { array, string } from 'yup';

import { BoundField, FormDialog } from '@/components/ui/FormDialog';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { notify } from '@/components/ui/toasts';
import { Caption } from '@/components/ui/Type';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import type { Placement } from '@/domain/audits/slots';
import { BLANK_ENTRY, entrySchema, type PointEntry } from '@/domain/points/entry';
import { statusLabel } from '@/domain/points/labels';
import { POINT_STATUSES, type ListedPoint } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { openPoints } from '@/services/db/tables';
import { addPoint, changePoint } from '@/services/points/points';
import type { Work } from '@/services/unsaved/unsavedWork';

import { ActionFields, VerificationFields, type PointValues } from './FollowUpFields';
import { PersonAndDay } from './PersonAndDay';
import { PhotoTicks } from './PhotoTicks';
import { usePlaceLabel } from './usePlaceLabel';

/** A stored point, or where a new one belongs and the text that it starts with. */
export type PointTarget = ListedPoint | (Placement & { description: string });

const valuesSchema = entrySchema.shape({ photoIds: array(string().required()).nullable().defined() });

const workOn = (auditId: string, target: PointTarget): Work =>
  'id' in target
    ? {
        id: `point:${target.id}`,
        label: 'common.places.openPoints',
        row: { table: openPoints.name, id: target.id },
        target,
      }
    : { id: `point:${auditId}:${target.questionId}:${target.scope}`, label: 'points.add', target };

interface PointDialogProps {
  target: PointTarget;
  onSaved?: (entry: PointEntry) => void;
  onClose: () => void;
}

export function PointDialog({ target, onSaved, onClose }: PointDialogProps): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const place = usePlaceLabel(target);
  const stored = 'id' in target ? target : null;
  const form = useKeptForm<PointValues>(workOn(auditId, target), {
    resolver: yupResolver(valuesSchema),
    defaultValues: valuesSchema.cast(
      { ...BLANK_ENTRY, photoIds: null, ...target },
      { stripUnknown: true, assert: false },
    ),
  });
  const { control } = form;
  const { field: photos } = useController({ control, name: 'photoIds' });
  const { field: status } = useController({ control, name: 'status' });
  // A browser would put the caret before the prefilled text.
  const [caret, setCaret] = useState<{ start: number } | undefined>({ start: form.getValues('description').length });
  useDiscardGuard(form.hasChanges, form);

  async function store({ photoIds, ...entry }: PointValues): Promise<void> {
    if (stored) {
      await changePoint(stored.id, entry, photoIds ? { auditId, photoIds } : undefined);
    } else {
      const seq = await addPoint(auditId, target, entry, photoIds ?? []);
      // A question shows its new point; in the list it may be filtered out or far below.
      if (target.questionId === null) notify(t('points.added', { seq }));
    }
    await form.end();
    onClose();
    onSaved?.(entry);
  }

  return (
    <FormDialog
      title={stored ? t('points.numbered', { seq: stored.seq }) : t('points.add')}
      form={form}
      onSubmit={store}
      onClose={onClose}
    >
      {place ? <Caption>{place}</Caption> : null}
      <BoundField
        multiline
        autoFocus
        control={control}
        name="description"
        label={t('points.field.description')}
        placeholder={t('points.placeholder')}
        selection={caret}
        onFocus={() => setCaret(undefined)}
      />
      <PersonAndDay control={control} person="owner" day="dueDate" />
      <PhotoTicks place={target} pointId={stored?.id} value={photos.value} onChange={photos.onChange} />
      <ActionFields form={form} />
      {stored && <VerificationFields form={form} />}
      {stored && (
        <RadioGroup
          label={t('points.field.status')}
          options={POINT_STATUSES.map((value) => ({ value, label: statusLabel(value, t) }))}
          value={status.value}
          onChange={status.onChange}
        />
      )}
    </FormDialog>
  );
}
