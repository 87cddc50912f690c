import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Field } from '@/components/ui/Field';
import type { AuditDocument } from '@/domain/documents/document';
import { nameSchema } from '@/domain/documents/nameSchema';
import { toAppError, type ErrorCode } from '@/domain/errors';
import { useTexts } from '@/hooks/useTexts';
import { renameDocument } from '@/services/documents/manageDocuments';
import { reportProblem } from '@/services/problems';
import { splitEnding } from '@/utils/fileNames';

export function RenameDialog({ document, onClose }: { document: AuditDocument; onClose: () => void }): ReactNode {
  const { t } = useTexts();
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(nameSchema),
    defaultValues: { name: document.name },
  });
  const ending = splitEnding(document.name)[1];

  function refuse(error: unknown): void {
    const { code } = toAppError(error);
    if (code.startsWith('documents.')) setError('name', { message: code });
    else reportProblem(error);
  }

  const save = handleSubmit(({ name }) => renameDocument(document.id, name).then(onClose, refuse));
  const footer = (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button variant="primary" label={t('common.save')} onPress={save} />
    </>
  );
  return (
    <Dialog title={t('documents.rename')} onClose={onClose} footer={footer}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState: { error } }) => (
          <Field
            autoFocus
            autoCorrect={false}
            label={t('documents.name')}
            hint={ending && t('documents.endingStays', { ending })}
            error={error && t(error.message as ErrorCode)}
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => void save()}
          />
        )}
      />
    </Dialog>
  );
}
