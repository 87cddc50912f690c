import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StateBadge } from '@/components/audits/StateBadge';
import { Badge } from '@/components/ui/Badge';
import { PageTitle } from '@/components/ui/Type';
import { milestoneLabel } from '@/domain/audits/labels';
import { worded } from '@/domain/catalogues/catalogue';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import { StateButtons } from './StateButtons';

export function OverviewHead(): ReactNode {
  const { t, language } = useTexts();
  const audit = useWorkbook((workbook) => workbook.audit);
  const catalogue = useWorkbook((workbook) => workbook.catalogue);
  const isPhone = useLayout() === 'phone';
  const { kind, milestone, productionStart } = audit;
  const subject = joinFilled([audit.project, audit.partNumber, audit.productGroupName], ' · ');
  return (
    <View className={isPhone ? 'gap-3' : 'flex-row items-center gap-3'}>
      <View className={isPhone ? 'gap-2' : 'flex-1 gap-2'}>
        <PageTitle numberOfLines={3}>{joinFilled([audit.organisation, audit.site], ', ')}</PageTitle>
        <View className="flex-row flex-wrap gap-2">
          <StateBadge state={audit.state} />
          <Badge label={kind === 'generic' ? worded(catalogue, language).name : t(`audits.kind.${kind}`)} />
          <Badge icon="calendar" label={formatDay(audit.date, language)} />
          {milestone !== '' && (
            <Badge icon="flag" label={t('development.milestoneChip', { milestone: milestoneLabel(milestone, t) })} />
          )}
          {subject !== '' && <Badge icon="box" label={subject} />}
          {productionStart && (
            <Badge
              icon="target"
              label={t('development.productionStartChip', { date: formatDay(productionStart, language) })}
            />
          )}
        </View>
      </View>
      <StateButtons />
    </View>
  );
}
