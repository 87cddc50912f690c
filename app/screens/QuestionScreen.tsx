import { useLayoutEffect, type ReactNode } from 'react';

import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { ReopenedPad } from '@/components/ink/ReopenedPad';
import { ReopenedTag } from '@/components/keywords/QuestionTags';
import { ReopenedPoint } from '@/components/points/ReopenedPoint';
import { QuestionRun } from '@/components/questions/QuestionRun';
import { isRunFilter } from '@/domain/audits/run';
import { rememberPlace } from '@/services/audits/answers';
import type { ScreenProps } from '@/types/routes';

/** Goes to the slot that the route names, once: after that the place is the audit's own, and survives a reload. */
function Arrival({ route, navigation }: ScreenProps<'Question'>): ReactNode {
  const { auditId, slot } = route.params;
  useLayoutEffect(() => {
    if (!slot) return;
    rememberPlace(auditId, slot);
    navigation.setParams({ slot: undefined });
  }, [auditId, slot, navigation]);
  return null;
}

export default function QuestionScreen(props: ScreenProps<'Question'>): ReactNode {
  const { auditId, filter } = props.route.params;
  return (
    <WorkbookGate auditId={auditId}>
      <Arrival {...props} />
      <QuestionRun filter={isRunFilter(filter) ? filter : 'all'} />
      <ReopenedPad />
      <ReopenedPoint />
      <ReopenedTag />
    </WorkbookGate>
  );
}
