import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/config/tokens';

import { Icon } from './Icon';
import { Touch } from './Touch';
import { Body, Caption } from './Type';

const MARKS = {
  radio: ['circle', 'check-circle'],
  checkbox: ['square', 'check-square'],
} as const;

interface OptionProps {
  role: keyof typeof MARKS | 'switch';
  label: string;
  caption?: string;
  checked: boolean;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
}

function Slider({ on }: { on: boolean }): ReactNode {
  return (
    <View className={`w-11 rounded-full p-1 ${on ? 'items-end bg-brand' : 'items-start bg-hint'}`}>
      <View className="h-[18px] w-[18px] rounded-full bg-card" />
    </View>
  );
}

/** A radio button, tick box or switch. */
export function Option({ role, label, caption, checked, className = '', ...touch }: OptionProps): ReactNode {
  return (
    <Touch
      role={role}
      aria-label={label}
      aria-checked={checked}
      className={`max-w-full flex-row items-center gap-3 rounded-control border px-3 py-2 ${checked ? 'border-brand bg-page' : 'border-edge bg-card'} ${touch.disabled && !checked ? 'opacity-50' : ''} ${className}`}
      {...touch}
    >
      {role === 'switch' ? (
        <Slider on={checked} />
      ) : (
        <Icon name={MARKS[role][checked ? 1 : 0]} color={checked ? colors.brand : colors.hint} />
      )}
      <View className="shrink">
        <Body color={checked ? colors.brand : colors.title}>{label}</Body>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
    </Touch>
  );
}
