import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { StartFollowUpButton } from '@/components/followUps/StartFollowUpButton';
import { OutcomeBadge } from '@/components/results/OutcomeBadge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { notify } from '@/components/ui/toasts';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong, Subtitle } from '@/components/ui/Type';
import { describeDifference } from '@/domain/audits/comparison';
import { asEarlierMilestone } from '@/domain/development/milestones';
import { nameInSeries } from '@/domain/followUps/followUp';
import { coverageLabel } from '@/domain/scoring/describe';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { milestonesOf, startNextMilestone, type MilestoneSummary } from '@/services/audits/milestones';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

/** What stays in view of the milestone before the current one. */
const GLIMPSE = 32;

function MilestoneStop({
  audit,
  current,
  onPress,
}: {
  audit: MilestoneSummary;
  current: boolean;
  onPress: () => void;
}): ReactNode {
  const { t, language } = useTexts();
  const difference = useWorkbook((workbook) => describeDifference(audit, asEarlierMilestone(workbook), t));
  const caveat = difference && t('followUps.notComparable', { difference });
  return (
    <Touch
      aria-current={current}
      onPress={onPress}
      className={`max-w-64 items-start gap-1 rounded-control border p-3 ${current ? 'border-brand bg-page' : 'border-line'}`}
    >
      <Strong numberOfLines={1} className="max-w-full">
        {nameInSeries(audit, t)}
      </Strong>
      <OutcomeBadge outcome={audit} provisional={audit.state !== 'Completed'} />
      <Caption>{joinFilled([formatDay(audit.date, language), coverageLabel(audit, t), caveat], '\n')}</Caption>
    </Touch>
  );
}

/** Scrolls to the current one. */
function Stops({ milestones }: { milestones: MilestoneSummary[] }): ReactNode {
  const navigation = useNavigate();
  const auditId = useAuditId();
  const row = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<string, number>>>({});
  const start = starts[auditId];
  useEffect(() => {
    if (start !== undefined) row.current?.scrollTo({ x: Math.max(0, start - GLIMPSE), animated: false });
  }, [start]);
  return (
    <ScrollView ref={row} horizontal contentContainerClassName="gap-2">
      {milestones.map((audit) => (
        <View
          key={audit.id}
          className="flex-row"
          onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [audit.id]: layout.x }))}
        >
          <MilestoneStop
            audit={audit}
            current={audit.id === auditId}
            onPress={() => navigation.setParams({ auditId: audit.id })}
          />
        </View>
      ))}
    </ScrollView>
  );
}

/** The project's audits in a row, and from the last one, once completed, the way to the next. */
export function MilestoneRow(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const auditId = useAuditId();
  const completed = useIsCompleted();
  const kind = useWorkbook(({ audit }) => audit.kind);
  const milestones = useLive(
    milestonesOf,
    useWorkbook(({ audit }) => audit.seriesId),
    kind,
  );
  const isProject = kind === 'development';
  if (!milestones || (milestones.length < 2 && !completed && !isProject)) return null;
  const title = t(isProject ? 'development.milestones' : 'followUps.series');

  async function startNext(): Promise<void> {
    navigation.setParams({ auditId: await startNextMilestone(auditId, t) });
    notify(t('development.started'));
  }

  return (
    <Card role="group" aria-label={title}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Subtitle className="shrink">{title}</Subtitle>
        {completed && milestones.at(-1)?.id === auditId && (
          <View className="max-w-full flex-row flex-wrap gap-2">
            <StartFollowUpButton />
            {isProject && <Button icon="skip-forward" label={t('development.nextMilestone')} onPress={startNext} />}
          </View>
        )}
      </View>
      <Stops milestones={milestones} />
    </Card>
  );
}
