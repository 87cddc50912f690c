import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Label } from '@/components/ui/Type';
import { changeLabel, eventLabel } from '@/domain/points/historyText';
import type { PointEvent } from '@/domain/points/history';
import { auditLabel } from '@/domain/points/labels';
import type { OpenPoint } from '@/domain/points/point';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { historyOf } from '@/services/db/pointPartRows';

function Entry({ event, lines }: { event: Pick<PointEvent, 'at' | 'party' | 'source'>; lines: string[] }): ReactNode {
  const { t, language } = useTexts();
  return (
    <View role="listitem" className={`border-l-4 pl-3 ${event.party === 'supplier' ? 'border-accent' : 'border-line'}`}>
      <Label>{eventLabel(event, t, language)}</Label>
      {lines.map((line, index) => (
        <Caption key={index}>{line}</Caption>
      ))}
    </View>
  );
}

/** Newest first. */
export function PointHistory({ point: { id, origin, createdAt } }: { point: OpenPoint }): ReactNode {
  const { t, language } = useTexts();
  const events = [...(useLive(historyOf, id) ?? [])].reverse();
  return (
    <View role="list" aria-label={t('points.history.title')} className="gap-3">
      {events.map((event) => (
        <Entry key={event.id} event={event} lines={event.changes.map((change) => changeLabel(change, t, language))} />
      ))}
      <Entry
        event={{ at: createdAt, party: 'auditor', source: '' }}
        lines={[t('points.history.raised', { audit: auditLabel(origin, t, language) })]}
      />
    </View>
  );
}
