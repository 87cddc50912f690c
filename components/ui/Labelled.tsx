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

interface FrameProps extends LabelledProps {
  /** For a tall control, whose lower end may be behind the keyboard or the footer. */
  errorAbove?: boolean;
  children: ReactNode;
}

/** A control with its label above and its error or hint below. */
export function Labelled({ label, error, hint, errorAbove, className = '', children }: FrameProps): ReactNode {
  const alert = error ? (
    <Caption role="alert" color={toneColors.bad.text}>
      {error}
    </Caption>
  ) : null;
  return (
    <View className={`gap-1.5 ${className}`}>
      <Label>{label}</Label>
      {errorAbove && alert}
      {children}
      {!errorAbove && alert}
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}
