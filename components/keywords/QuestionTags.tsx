import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { notify } from '@/components/ui/toasts';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptState } from '@/components/unsaved/useKeptWork';
import { worded, type Question } from '@/domain/catalogues/catalogue';
import type { Tag } from '@/domain/keywords/keywordIndex';
import { useCommand } from '@/hooks/useCommand';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { addTags, listTags, removeTag } from '@/services/keywords/tags';
import type { Work } from '@/services/unsaved/unsavedWork';
import { isBlank } from '@/utils/text';

type TagTarget = Pick<Tag, 'familyId' | 'questionId'>;

function TagDialog(props: TagTarget & { onClose: () => void }): ReactNode {
  const { familyId, questionId, onClose } = props;
  const { t } = useTexts();
  const work: Work = {
    id: `tag:${familyId}:${questionId}`,
    label: 'keywords.addTag',
    target: { familyId, questionId },
  };
  const [text, setText, kept] = useKeptState(work, '');
  const [tried, setTried] = useState(false);
  const [save] = useCommand(async () => {
    setTried(true);
    if (isBlank(text)) return;
    await addTags(familyId, questionId, text);
    await kept.end();
    onClose();
  });
  return (
    <GuardedDialog
      hasChanges={!isBlank(text)}
      kept={kept}
      title={t('keywords.addTag')}
      onClose={onClose}
      footer={<Button variant="primary" label={t('common.save')} onPress={save} />}
    >
      <Field
        autoFocus
        label={t('keywords.tag')}
        hint={t('keywords.tagHint')}
        error={tried && isBlank(text) ? t('keywords.errors.tagRequired') : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => save()}
      />
    </GuardedDialog>
  );
}

export function ReopenedTag(): ReactNode {
  return <Reopen<TagTarget> prefix="tag:">{(target, close) => <TagDialog {...target} onClose={close} />}</Reopen>;
}

interface QuestionTagsProps {
  familyId: string;
  question: Question;
  /** Further buttons. */
  children?: ReactNode;
}

/** A question's keywords and the user's own tags. */
export function QuestionTags({ familyId, question, children }: QuestionTagsProps): ReactNode {
  const { t, language } = useTexts();
  const tags = useLive(listTags, familyId)?.filter(({ questionId }) => questionId === question.id);
  const [addingTo, setAddingTo] = useState<string | null>(null);

  async function remove({ id, questionId, word }: Tag): Promise<void> {
    await removeTag(id);
    notify(t('keywords.tagRemoved', { word }), { undo: () => addTags(familyId, questionId, word) });
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {worded(question, language).keywords.map((word, index) => (
        <Badge key={index} label={word} />
      ))}
      {tags?.map((tag) => (
        <Button
          key={tag.id}
          label={tag.word}
          aria-label={t('keywords.removeTag', { word: tag.word })}
          trailingIcon="x"
          onPress={() => remove(tag)}
        />
      ))}
      <Button variant="quiet" icon="tag" label={t('keywords.addTag')} onPress={() => setAddingTo(question.id)} />
      {children}
      {addingTo && <TagDialog familyId={familyId} questionId={addingTo} onClose={() => setAddingTo(null)} />}
    </View>
  );
}
