import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { scopeLabel } from '@/domain/audits/labels';
import { hasGroupMean } from '@/domain/audits/scope';
import { coverageLabel, percentLabel } from '@/domain/scoring/describe';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

import { OutcomeBadge } from './OutcomeBadge';
import { VerdictNote } from './VerdictNote';

const ROW = 'flex-row flex-wrap items-center justify-between gap-2';

/** Each track's or step's own result, and for steps the product group's average. */
export function ScopeResults(): ReactNode {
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
          <View className={ROW}>
            <View className="shrink">
              <Body>{scopeLabel(audit, scope, t)}</Body>
              {coverageLabel(verdict, t) !== '' && <Caption>{coverageLabel(verdict, t)}</Caption>}
            </View>
            <OutcomeBadge outcome={verdict} />
          </View>
          <VerdictNote verdict={verdict} />
        </View>
      ))}
    </>
  );
}
