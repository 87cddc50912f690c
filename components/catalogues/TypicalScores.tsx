import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RatingMark } from '@/components/results/RatingMark';
import { Body } from '@/components/ui/Type';
import { TYPICAL_SCORES, type QuestionWording } from '@/domain/catalogues/catalogue';

/** What usually makes an 8, a 6 and a 4 at a question. */
export function TypicalScores({ typical }: Pick<QuestionWording, 'typical'>): ReactNode {
  return (
    typical &&
    TYPICAL_SCORES.map((score) => (
      <View key={score} className="flex-row items-center gap-2">
        <RatingMark rating={score} notEvaluated={false} />
        <Body className="flex-1">{typical[score]}</Body>
      </View>
    ))
  );
}
