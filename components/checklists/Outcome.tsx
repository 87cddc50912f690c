import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Option } from '@/components/ui/Option';
import { Strong } from '@/components/ui/Type';
import { countQuestions } from '@/domain/catalogues/draft';
import { describeProblem } from '@/domain/catalogues/problems';
import type { Checklist } from '@/domain/checklists/readChecklist';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled } from '@/utils/text';

const LISTED_PROBLEMS = 5;

interface OutcomeProps {
  checklist: Checklist;
  leftOutCount: number;
  onlyLeftOut: boolean;
  onFilter: (onlyLeftOut: boolean) => void;
}

export function Outcome({ checklist, leftOutCount, onlyLeftOut, onFilter }: OutcomeProps): ReactNode {
  const { t } = useTexts();
  const { elements, problems } = checklist;
  const listed = problems.slice(0, LISTED_PROBLEMS).map((problem) => describeProblem(problem, t));
  const count = problems.length - listed.length;
  const message = joinFilled([...listed, count > 0 && t('checklists.moreProblems', { count })], '\n');
  return (
    <>
      <Strong role="status">
        {t('catalogues.import.found', { elements: elements.length, questions: countQuestions(elements) })}
      </Strong>
      {message !== '' && <Notice tone="bad" icon="alert-circle" message={message} />}
      {leftOutCount > 0 && (
        <Option
          role="switch"
          label={t('checklists.leftOut', { count: leftOutCount })}
          checked={onlyLeftOut}
          onPress={() => onFilter(!onlyLeftOut)}
        />
      )}
    </>
  );
}
