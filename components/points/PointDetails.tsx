import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { VerifyOnSite } from '@/components/followUps/VerifyOnSite';
import { Disclosure } from '@/components/ui/Disclosure';
import { Body, Label } from '@/components/ui/Type';
import { valueLabel } from '@/domain/points/historyText';
import { ACTION_FIELDS, isCarried, type FollowUp, type ListedPoint } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';

import { EvidenceList } from './EvidenceList';
import { PointHistory } from './PointHistory';

const VERIFICATION_FIELDS = ['verifiedBy', 'verifiedOn', 'verifiedHow'] as const;

function FilledFields({ point, fields }: { point: FollowUp; fields: readonly (keyof FollowUp)[] }): ReactNode {
  const { t, language } = useTexts();
  return fields.map((field) => {
    const value = point[field];
    return value ? (
      <View key={field}>
        <Label>{t(`points.field.${field}`)}</Label>
        <Body>{valueLabel(field, value, t, language)}</Body>
      </View>
    ) : null;
  });
}

/** What has become of a point, folded away. `duringAudit`, an earlier audit's point lays out its actions to be verified. */
export function PointDetails({ point, duringAudit }: { point: ListedPoint; duringAudit?: boolean }): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  const verifying = duringAudit && isCarried(point);
  const actions = <FilledFields point={point} fields={ACTION_FIELDS} />;
  return (
    <>
      {verifying && actions}
      {verifying && <VerifyOnSite point={point} />}
      <Disclosure label={t('points.details')} open={open} onToggle={setOpen}>
        {!verifying && actions}
        <FilledFields point={point} fields={VERIFICATION_FIELDS} />
        <EvidenceList pointId={point.id} />
        <Label>{t('points.history.title')}</Label>
        <PointHistory point={point} />
      </Disclosure>
    </>
  );
}
