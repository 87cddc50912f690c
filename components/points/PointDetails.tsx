import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Disclosure } from '@/components/ui/Disclosure';
import { Body, Label } from '@/components/ui/Type';
import { valueLabel } from '@/domain/points/historyText';
import { ACTION_FIELDS, type OpenPoint } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';

import { EvidenceList } from './EvidenceList';
import { PointHistory } from './PointHistory';

const SHOWN_FIELDS = [...ACTION_FIELDS, 'verifiedBy', 'verifiedOn', 'verifiedHow'] as const;

/** What has become of a point, folded away. */
export function PointDetails({ point }: { point: OpenPoint }): ReactNode {
  const { t, language } = useTexts();
  const [open, setOpen] = useState(false);
  return (
    <Disclosure label={t('points.details')} open={open} onToggle={setOpen}>
      {SHOWN_FIELDS.map((field) => {
        const value = point[field];
        return value ? (
          <View key={field}>
            <Label>{t(`points.field.${field}`)}</Label>
            <Body>{valueLabel(field, value, t, language)}</Body>
          </View>
        ) : null;
      })}
      <EvidenceList pointId={point.id} />
      <Label>{t('points.history.title')}</Label>
      <PointHistory point={point} />
    </Disclosure>
  );
}
