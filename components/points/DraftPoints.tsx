import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { FormDialog } from '@/components/ui/FormDialog';
import { Notice } from '@/components/ui/Notice';
import { notify } from '@/components/ui/toasts';
import { Body } from '@/components/ui/Type';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { deviationsWithoutPoint } from '@/domain/points/drafts';
import { assignmentSchema, type Assignment } from '@/domain/points/entry';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { pointsOfAudit } from '@/services/db/pointRows';
import { draftPoints } from '@/services/points/drafts';

import { PersonAndDay } from './PersonAndDay';

const WORK = 'draftPoints:';

function DraftDialog({ count, onClose }: { count: number; onClose: () => void }): ReactNode {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const form = useKeptForm<Assignment>(
    { id: WORK + auditId, label: 'points.draft.action' },
    { resolver: yupResolver(assignmentSchema), defaultValues: { owner: '', dueDate: null } },
  );

  async function store(assignment: Assignment): Promise<void> {
    const drafted = await draftPoints(auditId, assignment, language);
    onClose();
    notify(t('points.draft.done', { count: drafted.count }), drafted);
  }

  return (
    <FormDialog
      title={t('points.draft.action')}
      action={t('points.draft.confirm', { count })}
      form={form}
      onSubmit={store}
      onClose={onClose}
    >
      <Body>{t('points.draft.message')}</Body>
      <PersonAndDay control={form.control} person="owner" day="dueDate" />
    </FormDialog>
  );
}

/** Offers a point for every deviation that has none. */
export function DraftPoints(): ReactNode {
  const { t } = useTexts();
  const points = useLive(pointsOfAudit, useAuditId());
  const count = useWorkbook((workbook) => (points ? deviationsWithoutPoint(workbook, points).length : 0));
  const [asking, setAsking] = useState(false);
  return (
    <>
      {count > 0 && (
        <Notice icon="flag" message={t('points.draft.missing', { count })}>
          <Button label={t('points.draft.action')} onPress={() => setAsking(true)} />
        </Notice>
      )}
      {asking && <DraftDialog count={count} onClose={() => setAsking(false)} />}
      <Reopen prefix={WORK}>{(_target, close) => <DraftDialog count={count} onClose={close} />}</Reopen>
    </>
  );
}
