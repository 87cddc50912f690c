import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Tile } from '@/components/ui/Tile';
import { useLatest } from '@/hooks/useLatest';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { useAuditId, useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import { auditCounts, type AuditCounts } from '@/services/audits/auditCounts';

/** The ways from the overview to everything else that belongs to the audit. */
export function SubjectTiles(): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const auditId = useAuditId();
  const completed = useIsCompleted();
  const isDraft = useWorkbook(({ audit }) => audit.state === 'Draft');
  const counts = useLatest(useLive(auditCounts, auditId, useToday()));
  const counted = (describe: (known: AuditCounts) => string | number): string =>
    counts ? String(describe(counts) || t('audits.none')) : '\u00a0';
  const tiles = [
    {
      route: 'OpenPoints',
      icon: 'flag',
      title: t('common.places.openPoints'),
      caption: counted(({ openPoints, overduePoints, carriedPoints }) =>
        t(carriedPoints > 0 ? 'points.countsWithCarried' : 'audits.pointCounts', {
          open: openPoints,
          overdue: overduePoints,
          carried: carriedPoints,
        }),
      ),
    },
    {
      route: 'Photos',
      icon: 'image',
      title: t('common.places.photos'),
      caption: counted(({ photos, unassignedPhotos: unassigned }) =>
        unassigned ? t('audits.photoCounts', { total: photos, unassigned }) : photos,
      ),
    },
    { route: 'Notes', icon: 'edit-3', title: t('common.places.notes'), caption: counted(({ notes }) => notes) },
    {
      route: 'Documents',
      icon: 'folder',
      title: t('common.places.documents'),
      caption: counted(({ documents }) => documents),
    },
  ] as const;
  const occasion = isDraft
    ? ({ route: 'AuditPlan', icon: 'calendar', title: t('auditPlan.name'), caption: t('auditPlan.hint') } as const)
    : ({ route: 'Meeting', icon: 'monitor', title: t('meeting.name'), caption: t('meeting.hint') } as const);
  const report = {
    route: 'Report',
    icon: 'file-text',
    title: t('common.places.report'),
    caption: t(completed ? 'audits.finalReportHint' : 'audits.reportHint'),
    primary: completed,
  } as const;
  return (
    <View className="flex-row flex-wrap gap-3">
      {[...tiles, occasion, report].map(({ route, ...tile }) => (
        <Tile key={route} {...tile} onPress={() => navigation.navigate(route, { auditId })} />
      ))}
    </View>
  );
}
