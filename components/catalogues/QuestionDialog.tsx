import type { ReactNode } from 'react';
import { View } from 'react-native';

import { QuestionTags } from '@/components/keywords/QuestionTags';
import { Badge } from '@/components/ui/Badge';
import { Dialog } from '@/components/ui/Dialog';
import { Body, Label, Strong } from '@/components/ui/Type';
import { TRACKS, worded, type Catalogue, type Guidance, type Question } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';

import { TypicalScores } from './TypicalScores';

function GuidanceText({ title, guidance }: { title: string; guidance: Guidance | undefined }): ReactNode {
  const { t } = useTexts();
  if (!guidance?.info) return null;
  return (
    <View className="gap-1.5 rounded-control border border-line bg-inset p-3">
      <Label>{title}</Label>
      <Body selectable>{guidance.info}</Body>
      {guidance.evidence.length > 0 && <Label>{t('catalogues.evidence')}</Label>}
      {guidance.evidence.map((item) => (
        <Body key={item}>{`• ${item}`}</Body>
      ))}
    </View>
  );
}

interface QuestionDialogProps {
  catalogue: Catalogue;
  question: Question;
  onClose: () => void;
}

/** A question to read, with all its guidance. */
export function QuestionDialog({ catalogue, question, onClose }: QuestionDialogProps): ReactNode {
  const { t, language } = useTexts();
  const wording = worded(question, language);
  const tracks = catalogue.kind === 'process' ? TRACKS : [];
  return (
    <Dialog size="wide" title={`${question.number} ${wording.title}`.trim()} onClose={onClose}>
      <Strong selectable>{wording.text}</Strong>
      <View className="flex-row flex-wrap gap-2">
        {question.isStar && <Badge tone="warning" icon="star" label={t('scoring.keyQuestion')} />}
        {tracks
          .filter((track) => question.tracks.length === 1 && question.tracks.includes(track))
          .map((track) => (
            <Badge key={track} label={t('catalogues.onlyInTrack', { track: t(`audits.track.${track}`) })} />
          ))}
      </View>
      <GuidanceText title={t('catalogues.field.info')} guidance={wording} />
      {wording.typical && <Label>{t('scoring.typical')}</Label>}
      <TypicalScores typical={wording.typical} />
      {tracks.map((track) => (
        <GuidanceText key={track} title={t(`audits.track.${track}`)} guidance={wording.byTrack?.[track]} />
      ))}
      <QuestionTags familyId={catalogue.familyId} question={question} />
    </Dialog>
  );
}
