import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { TypicalScores } from '@/components/catalogues/TypicalScores';
import { QuestionTags } from '@/components/keywords/QuestionTags';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { Body, Caption, Subtitle } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { currentSlot } from '@/domain/audits/run';
import { headingLabel, worded } from '@/domain/catalogues/catalogue';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';

function KeywordIndexButton(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const auditId = useAuditId();
  const open = (): void => navigation.navigate('Keywords', { auditId });
  return <Button variant="quiet" icon="book-open" label={t('common.places.keywords')} onPress={open} />;
}

/** The question with its guidance, which starts folded to a line where room is short. */
export function QuestionHead(): ReactNode {
  const { t, language } = useTexts();
  const question = useWorkbook((workbook) => currentSlot(workbook).question);
  const element = useWorkbook((workbook) => currentSlot(workbook).element);
  const familyId = useWorkbook(({ catalogue }) => catalogue.familyId);
  const hasTwoTracks = useWorkbook(({ audit }) => audit.tracks.length > 1);
  const layout = useLayout();
  const [guidanceOpen, setGuidanceOpen] = useState(layout === 'tablet' || (layout === 'wide' && !hasTwoTracks));
  const [tagsOpen, setTagsOpen] = useState(false);
  const [typicalOpen, setTypicalOpen] = useState(false);
  const { text, info, typical } = worded(question, language);
  return (
    <View className="gap-2 rounded-card border border-l-4 border-line border-l-brand bg-card px-3 pb-3 pt-1">
      <View className="flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-2 py-1">
          <Badge tone="active" label={question.number} />
          {question.isStar && <Badge tone="warning" icon="star" label={t('scoring.keyQuestion')} />}
          <Caption numberOfLines={1} className="max-w-full grow basis-24">
            {headingLabel(element, language)}
          </Caption>
        </View>
        {typical && (
          <Button
            iconOnly
            icon="sliders"
            variant={typicalOpen ? 'selected' : 'quiet'}
            aria-expanded={typicalOpen}
            label={t('scoring.typical')}
            onPress={() => setTypicalOpen(!typicalOpen)}
          />
        )}
        <Button
          iconOnly
          icon="hash"
          variant={tagsOpen ? 'selected' : 'quiet'}
          aria-expanded={tagsOpen}
          label={t('question.keywords')}
          onPress={() => setTagsOpen(!tagsOpen)}
        />
      </View>
      <Subtitle aria-live="polite" className="-mt-2">
        {text}
      </Subtitle>
      {typicalOpen && <TypicalScores typical={typical} />}
      {tagsOpen && (
        <QuestionTags familyId={familyId} question={question}>
          <KeywordIndexButton />
        </QuestionTags>
      )}
      {info !== '' && (
        <Touch
          aria-label={`${t('question.guidance')}: ${info}`}
          aria-expanded={guidanceOpen}
          onPress={() => setGuidanceOpen(!guidanceOpen)}
          className="flex-row items-center gap-2 rounded-control border border-line bg-inset px-3 py-2"
        >
          <Icon name="info" size={18} color={colors.body} />
          <Body className="flex-1" numberOfLines={guidanceOpen ? undefined : 1}>
            {info}
          </Body>
          <Icon name={guidanceOpen ? 'chevron-up' : 'chevron-down'} size={18} color={colors.body} />
        </Touch>
      )}
    </View>
  );
}
