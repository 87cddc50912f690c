import { useState, type ReactNode } from 'react';
import { Text } from 'react-native';

import { ResultSummary } from '@/components/results/ResultSummary';
import { ScopeResults } from '@/components/results/ScopeResults';
import { Dialog } from '@/components/ui/Dialog';
import { Touch } from '@/components/ui/Touch';
import { coverageLabel, resultLabel } from '@/domain/scoring/describe';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

/** The result so far, in the top bar. A tap shows what it rests on and why it was lowered. */
export function RunningResult(): ReactNode {
  const { t, language } = useTexts();
  const [open, setOpen] = useState(false);
  const overall = useWorkbook(({ result }) => result.overall);
  const completed = useIsCompleted();
  const isPhone = useLayout() === 'phone';
  const { grade, band, evaluated, total } = overall;
  const result = resultLabel({ ...overall, incomplete: completed && overall.incomplete }, t, language);
  const provisional = grade !== null && !completed && t('scoring.provisional');
  const coverage = coverageLabel(overall, t);
  const basis = joinFilled([provisional, coverage && isPhone ? `${evaluated}/${total}` : coverage], ' · ');
  const figure = grade === band ? result : `↓ ${result}`;
  const title = t(completed ? 'audits.result' : 'question.runningResult');
  return (
    <>
      <Touch
        aria-label={`${title}: ${joinFilled([figure, basis], ' ')}`}
        onPress={() => setOpen(true)}
        className="my-1 shrink items-center justify-center rounded-control bg-card px-3"
      >
        <Text className="text-center text-control font-bold text-brand">
          {figure}
          {basis !== '' && <Text className="text-xs font-normal text-body">{`\n${basis}`}</Text>}
        </Text>
      </Touch>
      {open && (
        <Dialog title={title} onClose={() => setOpen(false)}>
          <ResultSummary />
          <ScopeResults />
        </Dialog>
      )}
    </>
  );
}
