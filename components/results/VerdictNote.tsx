import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { Audit } from '@/domain/audits/audit';
import { explainVerdict, explanationText } from '@/domain/scoring/describe';
import type { Verdict } from '@/domain/scoring/verdict';
import { useTexts } from '@/hooks/useTexts';

/** Why a grade was lowered, or a light is not green. */
export function VerdictNote({ verdict, audit }: { verdict: Verdict; audit: Pick<Audit, 'steps'> }): ReactNode {
  const { t, language } = useTexts();
  const explanation = explainVerdict(verdict, audit, t, language);
  if (!explanation) return null;
  return (
    <Notice
      tone="warning"
      icon="corner-right-down"
      message={explanationText(explanation, explanation.reasons.length > 1 ? '\n' : ' ')}
    />
  );
}
