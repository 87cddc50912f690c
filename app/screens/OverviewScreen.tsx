import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MilestoneRow } from '@/components/development/MilestoneRow';
import { AuditFrame } from '@/components/frame/AuditFrame';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { AuditMenu } from '@/components/overview/AuditMenu';
import { ElementTree } from '@/components/overview/ElementTree';
import { FlaggedNotice } from '@/components/overview/FlaggedNotice';
import { OtherRulesNotice } from '@/components/overview/OtherRulesNotice';
import { OverviewHead } from '@/components/overview/OverviewHead';
import { SubjectTiles } from '@/components/overview/SubjectTiles';
import { useOpenFirst } from '@/components/overview/useOpenFirst';
import { DraftPoints } from '@/components/points/DraftPoints';
import { ResultSummary } from '@/components/results/ResultSummary';
import { ScopeResults } from '@/components/results/ScopeResults';
import { AuditUndoNotice } from '@/components/transfer/AuditUndoNotice';
import { Card } from '@/components/ui/Card';
import { UnsavedOffers } from '@/components/unsaved/UnsavedOffers';
import { useLayout } from '@/hooks/useLayout';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import type { ScreenProps } from '@/types/routes';

function Overview(): ReactNode {
  const layout = useLayout();
  const isWide = layout === 'wide';
  const completed = useIsCompleted();
  // On a phone, the result would push the way to the final report out of sight.
  const tilesFirst = (completed && layout === 'phone') || isWide;
  const open = useOpenFirst();
  return (
    <AuditFrame actions={<AuditMenu />}>
      <OverviewHead />
      <UnsavedOffers auditId={useAuditId()} />
      <AuditUndoNotice />
      <FlaggedNotice />
      {!completed && <DraftPoints />}
      {tilesFirst && <SubjectTiles />}
      <View className={isWide ? 'flex-row items-start gap-4' : 'gap-4'}>
        <Card className={isWide ? 'w-[360px]' : ''}>
          <ResultSummary />
          <ScopeResults onOpenStep={(stepId) => open(({ scope }) => scope === stepId)} />
        </Card>
        <View className={isWide ? 'flex-1 gap-4' : 'gap-4'}>
          <OtherRulesNotice />
          {!tilesFirst && <SubjectTiles />}
          <ElementTree />
          <MilestoneRow />
        </View>
      </View>
    </AuditFrame>
  );
}

export default function OverviewScreen({ route }: ScreenProps<'Overview'>): ReactNode {
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <Overview />
    </WorkbookGate>
  );
}
