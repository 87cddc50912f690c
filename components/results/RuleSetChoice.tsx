import type { ReactNode } from 'react';

import type { LabelledProps } from '@/components/ui/Labelled';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { RULE_SET_IDS, type RuleSetId } from '@/domain/scoring/ruleSets';
import { useTexts } from '@/hooks/useTexts';

interface RuleSetChoiceProps extends LabelledProps {
  value: RuleSetId;
  onChange: (ruleSet: RuleSetId) => void;
}

export function RuleSetChoice(props: RuleSetChoiceProps): ReactNode {
  const { t } = useTexts();
  const options = RULE_SET_IDS.map((value) => ({
    value,
    label: t(`scoring.ruleSet.${value}`),
    caption: t(`scoring.ruleSetHint.${value}`),
  }));
  return <RadioGroup {...props} options={options} />;
}
