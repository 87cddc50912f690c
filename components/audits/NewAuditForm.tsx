import { useRef, type ReactNode } from 'react';

import { Screen } from '@/components/frame/Screen';
import type { AuditHead } from '@/domain/audits/audit';
import { blankHead } from '@/domain/audits/head';
import { nextReportNumber } from '@/domain/audits/proposals';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { createAudit } from '@/services/audits/createAudit';
import { readEarlierHeads } from '@/services/audits/earlierHeads';
import { draftValue } from '@/services/autosave';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { readPreferences } from '@/services/settings';

import { HeadForm } from './HeadForm';

export function NewAuditForm(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const today = useToday();
  const preferences = useLive(readPreferences);
  const earlier = useLive(readEarlierHeads);
  // The form can still be tapped while its screen slides away.
  const created = useRef(false);
  if (!preferences || !earlier) return <Screen title={t('audits.newAudit')} />;

  async function create(head: AuditHead, saved: () => Promise<unknown>): Promise<void> {
    if (created.current) return;
    const auditId = await createAudit(head);
    created.current = true;
    await saved();
    navigation.replace('Overview', { auditId });
  }

  // A name just typed in Settings may still be on its way to the database.
  const auditors = draftValue<string>('auditorName') ?? preferences.auditorName;
  // Whoever does not number their reports is not given a number.
  const reportNumber = earlier.some((head) => head.reportNumber) ? nextReportNumber(earlier, today) : '';
  const initial = { ...blankHead(today, BUILT_IN_IDS.process), auditors, reportNumber, ruleSet: preferences.ruleSet };
  return <HeadForm title={t('audits.newAudit')} initial={initial} onSave={create} />;
}
