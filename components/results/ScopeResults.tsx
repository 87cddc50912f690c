import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Meter } from '@/components/ui/Meter';
import { Touch } from '@/components/ui/Touch';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { scopeLabel } from '@/domain/audits/labels';
import { hasGroupMean } from '@/domain/audits/scope';
import { isStep } from '@/domain/audits/slots';
import { coverageLabel, percentLabel, resultLabel } from '@/domain/scoring/describe';
import type { Verdict } from '@/domain/scoring/verdict';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { joinFilled } from '@/utils/text';

import { OutcomeBadge } from './OutcomeBadge';
import { VerdictNote } from './VerdictNote';

const ROW = 'flex-row flex-wrap items-center justify-between gap-2';

interface ScopeRowProps {
  name: string;
  verdict: Verdict;
  onPress?: () => void;
}

function ScopeRow({ name, verdict, onPress }: ScopeRowProps): ReactNode {
  const { t, language } = useTexts();
  const progress = t('audits.progress', { answered: verdict.answered, total: verdict.total });
  const isUnderWay = verdict.answered < verdict.total;
  const outcome = { ...verdict, incomplete: verdict.incomplete && !isUnderWay };
  // While every answer is a score, the progress says the same.
  const coverage = !onPress || verdict.evaluated < verdict.answered ? coverageLabel(verdict, t) : '';
  const figures = (
    <View className={ROW}>
      <View className="shrink">
        <Body>{name}</Body>
        {onPress && <Caption>{progress}</Caption>}
        {coverage !== '' && <Caption>{coverage}</Caption>}
      </View>
      <OutcomeBadge outcome={outcome} />
    </View>
  );
  if (!onPress) return figures;
  return (
    <Touch
      aria-label={joinFilled([name, progress, coverage, resultLabel(outcome, t, language)], ', ')}
      onPress={onPress}
      className="justify-center gap-1"
    >
      {figures}
      <View aria-hidden>
        <Meter value={verdict.answered} total={verdict.total} label={progress} />
      </View>
    </Touch>
  );
}

/** Each track's or step's own result, and a product group's average. With `onOpenStep`, a step leads to its questions. */
export function ScopeResults({ onOpenStep }: { onOpenStep?: (stepId: string) => void }): ReactNode {
  const { t, language } = useTexts();
  const audit = useWorkbook((workbook) => workbook.audit);
  const { scopes, scopeMean } = useWorkbook(({ result }) => result);
  return (
    <>
      {hasGroupMean(audit) && scopeMean !== null && (
        <View className={ROW}>
          <Strong className="shrink">{t('scoring.groupMean')}</Strong>
          <Badge tone="active" label={percentLabel(scopeMean, audit.ruleSet, language)} />
        </View>
      )}
      {[...scopes].map(([scope, verdict]) => (
        <View key={scope} className="gap-2 border-t border-line pt-3">
          <ScopeRow
            name={scopeLabel(audit, scope, t)}
            verdict={verdict}
            onPress={onOpenStep && isStep(scope) ? () => onOpenStep(scope) : undefined}
          />
          <VerdictNote audit={audit} verdict={verdict} />
        </View>
      ))}
    </>
  );
}
