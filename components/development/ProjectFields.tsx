import { useState, type ReactNode } from 'react';

import { FieldGrid, HeadDay, HeadText, useHeadField, type HeadControl } from '@/components/audits/HeadInputs';
import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { isMilestone, MILESTONES } from '@/domain/audits/audit';
import { useTexts } from '@/hooks/useTexts';

import { TrackChoice } from './TrackChoice';

const OWN_WORDS = 'ownWords';

function MilestoneChoice({ control }: { control: HeadControl }): ReactNode {
  const { t } = useTexts();
  const { value, onChange } = useHeadField(control, 'milestone');
  const [ownWords, setOwnWords] = useState(value !== '' && !isMilestone(value));

  function choose(choice: string): void {
    if (ownWords && choice === OWN_WORDS) return;
    setOwnWords(choice === OWN_WORDS);
    onChange(choice === OWN_WORDS ? '' : choice);
  }

  return (
    <>
      <RadioGroup
        label={t('audits.field.milestone')}
        options={[
          ...MILESTONES.map((milestone) => ({ value: milestone, label: t(`audits.milestone.${milestone}`) })),
          { value: OWN_WORDS, label: t('development.ownMilestone') },
        ]}
        value={ownWords ? OWN_WORDS : value}
        onChange={choose}
      />
      {ownWords && <Field label={t('development.ownMilestoneName')} value={value} onChangeText={onChange} />}
    </>
  );
}

export function ProjectFields({ control }: { control: HeadControl }): ReactNode {
  const { t } = useTexts();
  return (
    <Card>
      <TrackChoice control={control} label={t('audits.field.tracks')} />
      <MilestoneChoice control={control} />
      <FieldGrid>
        <HeadText control={control} name="project" />
        <HeadText control={control} name="customer" />
        <HeadText control={control} name="partNumber" />
        <HeadText control={control} name="partName" />
        <HeadDay control={control} name="productionStart" />
      </FieldGrid>
    </Card>
  );
}
