import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InkStrip } from '@/components/ink/InkStrip';
import { usePlaceLabel } from '@/components/points/usePlaceLabel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { notify } from '@/components/ui/toasts';
import { Body, Caption, Label } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { InkedNote, NoteRef } from '@/domain/notes/note';
import { useTexts } from '@/hooks/useTexts';
import { deleteNote } from '@/services/notes/notes';
import { formatInstant } from '@/utils/dates';
import { isBlank } from '@/utils/text';

export function NoteCard({ note, onEdit }: { note: InkedNote; onEdit: (note: NoteRef) => void }): ReactNode {
  const { t, language } = useTexts();
  const { text, inks, ...ref } = note;
  const time = formatInstant(ref.createdAt, language);
  const place = usePlaceLabel(ref);
  const remove = async (): Promise<void> => notify(t('notes.deleted'), await deleteNote(ref));
  return (
    <Card role="group" aria-label={t('notes.dated', { time })}>
      <View className="flex-row items-center gap-2">
        <Label className="flex-1">{time}</Label>
        <Button iconOnly icon="edit-2" label={t('notes.edit', { time })} onPress={() => onEdit(ref)} />
        <Button iconOnly once icon="trash-2" label={t('notes.delete', { time })} onPress={remove} />
      </View>
      {place ? <Caption>{place}</Caption> : null}
      {!isBlank(text) && <Body color={colors.title}>{text}</Body>}
      {inks.length > 0 && <InkStrip target={{ note: ref }} inks={inks} />}
    </Card>
  );
}
