import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Touch } from '@/components/ui/Touch';
import { Body, Strong, Subtitle } from '@/components/ui/Type';
import { headingLabel, worded, type CatalogueElement, type Question } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';

interface QuestionRowProps {
  element: CatalogueElement;
  question: Question;
  onPress: () => void;
}

/** An element's first question comes with its heading. */
export function QuestionRow({ element, question, onPress }: QuestionRowProps): ReactNode {
  const { t, language } = useTexts();
  const { title, text } = worded(question, language);
  return (
    <>
      {element.questions[0] === question && (
        <Subtitle className="pb-3 pt-2">{headingLabel(element, language)}</Subtitle>
      )}
      <Touch className={`${CARD} gap-1 px-4 py-3`} onPress={onPress}>
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Strong className="shrink">{`${question.number} ${title}`}</Strong>
          {question.isStar && <Badge tone="warning" icon="star" label={t('scoring.keyQuestion')} />}
        </View>
        <Body numberOfLines={4}>{text}</Body>
      </Touch>
    </>
  );
}
