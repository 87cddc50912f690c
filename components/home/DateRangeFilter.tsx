import { subDays } from 'date-fns/subDays';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DayField } from '@/components/ui/DayField';
import { Dialog } from '@/components/ui/Dialog';
import { useTexts } from '@/hooks/useTexts';
import type { AuditFilter } from '@/services/audits/auditList';
import { formatDay, isPlausibleDay, toDay, today } from '@/utils/dates';

type DayRange = Pick<AuditFilter, 'from' | 'to'>;

function yearRange(yearsAgo: number): DayRange {
  const year = new Date().getFullYear() - yearsAgo;
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

const PRESETS = [
  { label: 'common.all', range: (): DayRange => ({ from: null, to: null }) },
  { label: 'home.lastDays', range: (): DayRange => ({ from: toDay(subDays(new Date(), 30)), to: today() }) },
  { label: 'home.thisYear', range: () => yearRange(0) },
  { label: 'home.lastYear', range: () => yearRange(1) },
] as const;

export function DateRangeFilter({
  from,
  to,
  onChange,
  className,
}: DayRange & { onChange: (range: Partial<DayRange>) => void; className: string }): ReactNode {
  const { t, language } = useTexts();
  const [open, setOpen] = useState(false);
  const usable = (day: DayRange['from']) => (day !== null && isPlausibleDay(day) ? day : null);
  const isValid = usable(from) === from && usable(to) === to;
  const title = t('home.filter.date');
  const ends = [from, to].map((day) => (day && usable(day) ? formatDay(day, language) : '…'));

  function pick(range: DayRange): void {
    onChange(range);
    setOpen(false);
  }

  return (
    <>
      <Button
        label={from || to ? `${title}: ${ends.join(' – ')}` : title}
        variant={from || to ? 'selected' : 'secondary'}
        trailingIcon="chevron-down"
        className={className}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={title}
          onClose={() => pick({ from: usable(from), to: usable(to) })}
          footer={<Button variant="primary" label={t('common.done')} onPress={() => isValid && setOpen(false)} />}
        >
          <View className="flex-row flex-wrap gap-2">
            {PRESETS.map(({ label, range }) => (
              <Button key={label} label={t(label)} className="grow" onPress={() => pick(range())} />
            ))}
          </View>
          <DayField optional label={t('home.from')} value={from} onChange={(day) => onChange({ from: day })} />
          <DayField
            optional
            label={t('home.to')}
            value={to}
            error={from && to && usable(to) && to < from ? t('home.rangeReversed') : undefined}
            onChange={(day) => onChange({ to: day })}
          />
        </Dialog>
      )}
    </>
  );
}
