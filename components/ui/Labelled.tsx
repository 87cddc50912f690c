import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toneColors } from '@/config/tokens';

import { Caption, Label } from './Type';

export interface LabelledProps {
  label: string;
  error?: string;
  hint?: string;
  className?: string;
}

/** A control with its label above and its error or hint below. */
export function Labelled({
  label,
  error,
  hint,
  className = '',
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1.5 ${className}`}>
      <Label>{label}</Label>
      {children}
      {error ? (
        <Caption role="alert" color={toneColors.bad.text}>
          {error}
        </Caption>
      ) : null}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
