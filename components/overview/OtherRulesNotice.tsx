import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { notify } from '@/components/ui/toasts';
import { underOtherRules } from '@/domain/scoring/otherRules';
import { otherRuleSet } from '@/domain/scoring/ruleSets';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { updateHead } from '@/services/audits/editHead';
import { joinFilled } from '@/utils/text';

const LINES_SHOWN = 5;

/** Says so where the other rule set would give another grade. */
export function OtherRulesNotice(): ReactNode {
  const { t, language } = useTexts();
  const workbook = useWorkbook((whole) => whole);
  const other = underOtherRules(workbook, t, language);
  if (!other) return null;

  const { audit } = workbook;
  const ruleSet = otherRuleSet(audit.ruleSet);
  const rules = t(`scoring.ruleSet.${ruleSet}`);
  const lines = [other.headline, ...other.reasons.slice(0, LINES_SHOWN), other.reasons.length > LINES_SHOWN && '…'];

  async function switchRules(): Promise<void> {
    await updateHead(audit.id, { ...audit, ruleSet });
    notify(t('scoring.switched', { rules }));
  }

  return (
    <Notice tone="active" icon="sliders" message={joinFilled(lines, ' ')}>
      {audit.state !== 'Completed' && <Button once label={t('scoring.switchTo', { rules })} onPress={switchRules} />}
    </Notice>
  );
}
