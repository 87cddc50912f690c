import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/ui/SearchField';
import { Select } from '@/components/ui/Select';
import { AUDIT_KINDS, AUDIT_STATES } from '@/domain/audits/audit';
import { GRADES } from '@/domain/scoring/ratings';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import type { AuditFilter, AuditTotals } from '@/services/audits/auditList';

import { DateRangeFilter } from './DateRangeFilter';

interface FilterRowProps {
  filter: AuditFilter;
  totals: AuditTotals;
  onFilter: (filter: AuditFilter) => void;
}

export function FilterRow({ filter, totals, onFilter }: FilterRowProps): ReactNode {
  const { t } = useTexts();
  const layout = useLayout();
  const change = (part: Partial<AuditFilter>): void => onFilter({ ...filter, ...part });
  const chip = layout === 'phone' ? 'min-w-[40%] grow' : 'grow';
  const any = { value: null, label: t('common.all') };
  return (
    <View className="flex-row flex-wrap gap-2">
      <SearchField
        label={t('home.search')}
        value={filter.search}
        onChangeText={(search) => change({ search })}
        className={layout === 'wide' ? 'max-w-full grow-[20] basis-72' : 'w-full'}
      />
      {/* They wrap together, so that the last never stands alone under the others. */}
      <View className={`flex-row flex-wrap gap-2 ${layout === 'wide' ? 'max-w-full grow' : 'w-full'}`}>
        <Select
          label={t('home.filter.kind')}
          options={[any, ...AUDIT_KINDS.map((value) => ({ value, label: t(`audits.kind.${value}`) }))]}
          value={filter.kind}
          onChange={(kind) => change({ kind })}
          className={chip}
        />
        <Select
          label={t('home.filter.state')}
          options={[
            any,
            ...AUDIT_STATES.map((value) => ({ value, label: `${t(`audits.state.${value}`)} (${totals[value]})` })),
          ]}
          value={filter.state}
          onChange={(state) => change({ state })}
          className={chip}
        />
        <DateRangeFilter from={filter.from} to={filter.to} onChange={change} className={chip} />
        <Select
          label={t('home.filter.result')}
          options={[
            any,
            ...[...GRADES, 'none' as const].map((value) => ({ value, label: t(`scoring.grade.${value}`) })),
          ]}
          value={filter.result}
          onChange={(result) => change({ result })}
          className={chip}
        />
      </View>
    </View>
  );
}
