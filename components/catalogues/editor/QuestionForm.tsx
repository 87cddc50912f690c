import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { boolean, string } from 'yup';

import { BoundField, FormDialog } from '@/components/ui/FormDialog';
import { Option } from '@/components/ui/Option';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { KEYWORD_SEPARATOR, splitKeywords, type DraftQuestion } from '@/domain/catalogues/draft';
import { questionRules, type QuestionEntry } from '@/domain/catalogues/draftRules';
import { useTexts } from '@/hooks/useTexts';
import type { Work } from '@/services/unsaved/unsavedWork';

interface Entry extends QuestionEntry {
  keywords: string;
  isStar: boolean;
}

interface QuestionFormProps {
  work: Work;
  question: DraftQuestion;
  /** The other questions of its element. */
  others: DraftQuestion[];
  onDone: (question: DraftQuestion) => void;
  onClose: () => void;
}

export function QuestionForm({ work, question, others, onDone, onClose }: QuestionFormProps): ReactNode {
  const { t } = useTexts();
  const { id, keywords, ...rest } = question;
  const rules = questionRules(others.map(({ number }) => number));
  const form = useKeptForm<Entry>(work, {
    resolver: yupResolver(rules.shape({ keywords: string().defined(), isStar: boolean().required() })),
    defaultValues: { ...rest, keywords: keywords.join(` ${KEYWORD_SEPARATOR} `) },
  });
  const { control } = form;
  const { field: isStar } = useController({ control, name: 'isStar' });
  return (
    <FormDialog
      title={t(question.text ? 'catalogues.editor.editQuestion' : 'catalogues.editor.addQuestion')}
      action={t('common.done')}
      form={form}
      onSubmit={(entry) => onDone({ ...entry, id, keywords: splitKeywords(entry.keywords) })}
      onClose={onClose}
    >
      <BoundField autoFocus={!question.text} control={control} name="number" label={t('catalogues.field.number')} />
      <BoundField multiline control={control} name="text" label={t('catalogues.field.text')} />
      <BoundField multiline control={control} name="info" label={t('catalogues.field.info')} />
      <BoundField
        control={control}
        name="keywords"
        label={t('catalogues.field.keywords')}
        hint={t('catalogues.field.keywordsHint')}
      />
      <Option
        role="checkbox"
        label={t('scoring.keyQuestion')}
        checked={isStar.value}
        onPress={() => isStar.onChange(!isStar.value)}
      />
    </FormDialog>
  );
}
