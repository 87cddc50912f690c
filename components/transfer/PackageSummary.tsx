import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';
import type { AuditPreview, PackagePreview } from '@/services/transfer/preview';
import { formatDay, formatInstant } from '@/utils/dates';

import { Comparison } from './Comparison';

const COUNTED = ['answers', 'points', 'photos', 'documents'] as const;

function whichIsNewer({ audit: packaged }: AuditPreview, { audit: present }: AuditPreview) {
  if (packaged.updatedAt === present.updatedAt) return 'same';
  return packaged.updatedAt > present.updatedAt ? 'packageNewer' : 'deviceNewer';
}

export function PackageSummary({ preview: { incoming, present } }: { preview: PackagePreview }): ReactNode {
  const { t, language } = useTexts();
  const sides = present ? [incoming, present] : [incoming];
  const newer = present && whichIsNewer(incoming, present);
  const row = (
    what: 'changed' | 'state' | (typeof COUNTED)[number],
    valueOf: (side: AuditPreview) => string | number,
  ) => ({
    label: t(`transfer.holdings.${what}`),
    values: sides.map(valueOf),
  });
  return (
    <>
      <View>
        <Strong numberOfLines={3}>{incoming.audit.title}</Strong>
        <Caption
          numberOfLines={3}
        >{`${incoming.audit.organisation} · ${formatDay(incoming.audit.date, language)}`}</Caption>
      </View>
      {newer ? (
        <Notice tone={newer === 'deviceNewer' ? 'warning' : 'neutral'} message={t(`transfer.package.${newer}`)} />
      ) : (
        <Body>{t('transfer.package.adds')}</Body>
      )}
      <Comparison
        heads={[t('transfer.package.inPackage'), t('transfer.holdings.onDevice')].slice(0, sides.length)}
        rows={[
          row('changed', ({ audit }) => formatInstant(audit.updatedAt, language)),
          row('state', ({ audit }) => t(`audits.state.${audit.state}`)),
          ...COUNTED.map((what) => row(what, ({ holdings }) => holdings[what])),
        ]}
      />
    </>
  );
}
