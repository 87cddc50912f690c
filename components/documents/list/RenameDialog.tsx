import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';

import { BoundField, FormDialog, submitting } from '@/components/ui/FormDialog';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import type { AuditDocument } from '@/domain/documents/document';
import { nameSchema } from '@/domain/documents/nameSchema';
import { toAppError } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import { documents } from '@/services/db/tables';
import { renameDocument } from '@/services/documents/manageDocuments';
import { reportProblem } from '@/services/problems';
import { splitEnding } from '@/utils/fileNames';

type Named = Pick<AuditDocument, 'id' | 'name'>;

export function RenameDialog({ document, onClose }: { document: Named; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const { id, name } = document;
  const form = useKeptForm(
    { id: `rename:${id}`, label: 'documents.rename', row: { table: documents.name, id }, target: { id, name } },
    { resolver: yupResolver(nameSchema), defaultValues: { name } },
  );
  const ending = splitEnding(name)[1];

  function refuse(error: unknown): false {
    const { code } = toAppError(error);
    if (code.startsWith('documents.')) form.setError('name', { message: code });
    else reportProblem(error);
    return false;
  }

  const save = (entry: { name: string }): Promise<unknown> => renameDocument(id, entry.name).then(onClose, refuse);
  return (
    <FormDialog title={t('documents.rename')} form={form} onSubmit={save} onClose={onClose}>
      <BoundField
        autoFocus
        autoCorrect={false}
        control={form.control}
        name="name"
        label={t('documents.name')}
        hint={ending && t('documents.endingStays', { ending })}
        onSubmitEditing={() => void submitting(form, save)}
      />
    </FormDialog>
  );
}

export function ReopenedRename(): ReactNode {
  return <Reopen<Named> prefix="rename:">{(named, close) => <RenameDialog document={named} onClose={close} />}</Reopen>;
}
