import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { toneColors, type Tone } from '@/config/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactNode {
  const { fill, border, text } = toneColors[tone];
  return (
    <View
      className="max-w-full shrink flex-row items-center gap-1.5 rounded-chip border px-2 py-1"
      style={{ backgroundColor: fill, borderColor: border }}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text className={`shrink text-chip ${tone === 'neutral' ? '' : 'font-semibold'}`} style={{ color: text }}>
        {label}
      </Text>
    </View>
  );
}
