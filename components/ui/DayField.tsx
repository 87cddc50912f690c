import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useTexts } from '@/hooks/useTexts';
import { DayPicker } from '@/services/device/dayPicker';
import type { Day } from '@/types/time';
import { isPlausibleDay } from '@/utils/dates';

import { Button } from './Button';
import { Labelled, type LabelledProps } from './Labelled';

interface DayFieldProps extends LabelledProps {
  value: Day | null;
  onChange: (day: Day | null) => void;
  /** Offers to clear the date. */
  optional?: boolean;
}

export function DayField({ value, onChange, optional, ...labelled }: DayFieldProps): ReactNode {
  const { t, language } = useTexts();
  const [typing, setTyping] = useState(false);
  const isWrong = !typing && value !== null && !isPlausibleDay(value);
  const { label, error = isWrong ? t('common.errors.dateInvalid') : undefined } = labelled;
  return (
    <Labelled {...labelled} error={error}>
      <View
        className={`flex-row items-center rounded-control border bg-card ${error ? 'border-bad-text' : 'border-edge'}`}
      >
        <DayPicker
          label={label}
          placeholder={t('common.chooseDate')}
          language={language}
          value={value}
          onChange={onChange}
          onTyping={setTyping}
        />
        {optional && value !== null && (
          <Button iconOnly variant="quiet" icon="x" label={t('common.clear')} onPress={() => onChange(null)} />
        )}
      </View>
    </Labelled>
  );
}
