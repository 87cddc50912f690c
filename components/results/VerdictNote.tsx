import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { explainVerdict } from '@/domain/scoring/describe';
import type { Verdict } from '@/domain/scoring/evaluate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

/** Why a grade was lowered, or a light is not green. */
export function VerdictNote({ verdict }: { verdict: Verdict }): ReactNode {
  const { t, language } = useTexts();
  const audit = useWorkbook((workbook) => workbook.audit);
  const explanation = explainVerdict(verdict, audit, t, language);
  if (!explanation) return null;
  const { headline, reasons } = explanation;
  return (
    <Notice
      tone="warning"
      icon="corner-right-down"
      message={[headline, ...reasons].join(reasons.length > 1 ? '\n' : ' ')}
    />
  );
}
