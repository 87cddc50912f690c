import type { ReactNode } from 'react';
import { View } from 'react-native';

import { confirmDeletion } from '@/components/audits/confirmDeletion';
import { StateBadge } from '@/components/audits/StateBadge';
import { OverdueCount } from '@/components/points/OverdueCount';
import { OutcomeBadge } from '@/components/results/OutcomeBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CARD } from '@/components/ui/Card';
import { Meter } from '@/components/ui/Meter';
import { Touch } from '@/components/ui/Touch';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { milestoneLabel } from '@/domain/audits/labels';
import { coverageLabel } from '@/domain/scoring/describe';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import type { AuditSummary } from '@/services/audits/auditList';
import { deleteAudit } from '@/services/audits/lifecycle';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

const NEXT_STEPS = {
  Draft: { label: 'audits.start', route: 'Question', variant: 'secondary' },
  InProgress: { label: 'audits.resume', route: 'Question', variant: 'primary' },
  Completed: { label: 'common.places.report', route: 'Report', variant: 'secondary' },
} as const;

export function SummaryCard({ audit }: { audit: AuditSummary }): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const { id: auditId, title, state, grade, band } = audit;
  const step = NEXT_STEPS[state];
  const coverage = joinFilled([audit.onlySlots && t('scope.narrowed'), coverageLabel(audit, t)], ', ');

  function takeStep(): void {
    navigation.navigate('Overview', { auditId });
    navigation.navigate(step.route, { auditId });
  }

  async function remove(): Promise<void> {
    if (await confirmDeletion(auditId, title, t)) await deleteAudit(auditId);
  }

  return (
    <View className={`${CARD} grow`}>
      <Touch
        onPress={() => navigation.navigate('Overview', { auditId })}
        className="grow gap-2.5 rounded-card p-4 pb-3"
      >
        <View className="flex-row flex-wrap justify-between gap-2">
          <StateBadge state={state} />
          <Badge icon="calendar" label={formatDay(audit.date, language)} />
        </View>
        <View>
          <Strong numberOfLines={2}>{title}</Strong>
          <Body numberOfLines={2}>{joinFilled([audit.organisation, audit.site], ', ')}</Body>
        </View>
        <View className="flex-row flex-wrap items-center gap-2">
          <Badge label={t(`audits.kind.${audit.kind}`)} />
          {audit.milestone !== '' && <Badge icon="flag" label={milestoneLabel(audit.milestone, t)} />}
          <OutcomeBadge outcome={audit} provisional={state !== 'Completed'} />
          {grade !== band && <Badge icon="corner-right-down" label={t('audits.loweredFrom', { grade: band })} />}
          {coverage !== '' && <Caption className="max-w-full">{coverage}</Caption>}
          <OverdueCount count={audit.overduePoints} />
        </View>
      </Touch>
      <View className="gap-3 px-4 pb-4">
        <Meter value={audit.answered} total={audit.total} label={t('audits.progress', { ...audit })} />
        <View className="flex-row gap-2">
          <Button
            label={t(step.label)}
            aria-label={`${t(step.label)}: ${title}`}
            variant={step.variant}
            className="flex-1"
            onPress={takeStep}
          />
          <Button iconOnly icon="trash-2" label={`${t('audits.deleteAudit')}: ${title}`} onPress={remove} />
        </View>
      </View>
    </View>
  );
}
