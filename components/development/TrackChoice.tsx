import type { ReactNode } from 'react';

import { useHeadField, type HeadControl } from '@/components/audits/HeadInputs';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { TRACKS } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';

interface TrackChoiceProps {
  control: HeadControl;
  label: string;
  /** Whether the audit can do without tracks. */
  optional?: boolean;
}

export function TrackChoice({ control, label, optional }: TrackChoiceProps): ReactNode {
  const { t } = useTexts();
  const { value, onChange, error } = useHeadField(control, 'tracks');
  return (
    <RadioGroup
      label={label}
      options={[
        ...(optional ? [{ value: '', label: t('scope.once') }] : []),
        { value: TRACKS.join(), label: t('development.bothTracks') },
        { value: 'product', label: t('development.productOnly') },
        { value: 'process', label: t('development.processOnly') },
      ]}
      value={value.join()}
      onChange={(tracks) => onChange(TRACKS.filter((track) => tracks.includes(track)))}
      error={error}
    />
  );
}
