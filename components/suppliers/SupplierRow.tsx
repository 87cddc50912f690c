import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OverdueCount } from '@/components/points/OverdueCount';
import { OutcomeBadge } from '@/components/results/OutcomeBadge';
import { Badge } from '@/components/ui/Badge';
import { CARD } from '@/components/ui/Card';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong } from '@/components/ui/Type';
import type { Tone } from '@/config/tokens';
import { gradeNote, trendNote } from '@/domain/suppliers/describe';
import { supplierLabel } from '@/domain/suppliers/names';
import type { Supplier, Trend } from '@/domain/suppliers/supplier';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import type { IconName } from '@/types/icons';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

const TREND_LOOKS: Record<Trend, { icon: IconName; tone?: Tone }> = {
  better: { icon: 'trending-up', tone: 'good' },
  same: { icon: 'arrow-right' },
  worse: { icon: 'trending-down', tone: 'bad' },
  unlike: { icon: 'slash' },
};

export function SupplierRow({ supplier }: { supplier: Supplier }): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const isPhone = useLayout() === 'phone';
  const { id, audits, latest, graded, trend, openPoints, overduePoints } = supplier;
  const cell = isPhone ? 'flex-row flex-wrap items-center gap-2' : 'flex-1 items-start gap-1';
  const basis = graded && [
    t(`audits.kind.${graded.kind}`),
    graded !== latest && formatDay(graded.date, language),
    gradeNote(graded, t),
  ];
  return (
    <Touch
      onPress={() => navigation.navigate('Supplier', { supplierId: id })}
      className={`${CARD} p-4 ${isPhone ? 'gap-2' : 'flex-row gap-3'}`}
    >
      <View className={isPhone ? '' : 'flex-[1.4] gap-1'}>
        <Strong numberOfLines={3}>{supplierLabel(latest)}</Strong>
        <Caption>{t('suppliers.audits', { count: audits, day: formatDay(latest.date, language) })}</Caption>
      </View>
      <View className={cell}>
        {graded && <OutcomeBadge outcome={{ ...graded, incomplete: false }} />}
        <Caption className="max-w-full">{basis ? joinFilled(basis, ', ') : t('suppliers.ungraded')}</Caption>
      </View>
      {(trend || !isPhone) && (
        <View className={cell}>
          {trend && <Badge {...TREND_LOOKS[trend]} label={t(`suppliers.trend.${trend}`)} />}
          {trend && <Caption className="max-w-full">{trendNote(supplier, t, language)}</Caption>}
        </View>
      )}
      <View className={isPhone ? cell : 'flex-[0.8] items-start gap-1'}>
        <Badge icon="flag" label={t('suppliers.open', { number: openPoints })} />
        <OverdueCount count={overduePoints} />
      </View>
    </Touch>
  );
}
