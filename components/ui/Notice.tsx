import type { ReactNode } from 'react';
import { View } from 'react-native';

import { toneColors, type Tone } from '@/config/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Caption } from './Type';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons, beside the message where there is room. */
  children?: ReactNode;
}

export function Notice({ message, tone = 'neutral', icon = 'info', children }: NoticeProps): ReactNode {
  const { fill, border, text } = toneColors[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : undefined}
      className="flex-row flex-wrap items-center gap-2 rounded-control border p-3"
      style={{ backgroundColor: fill, borderColor: border }}
    >
      <View className="max-w-full grow basis-56 flex-row items-center gap-2">
        <Icon name={icon} size={18} color={text} />
        <Caption color={text} className="flex-1">
          {message}
        </Caption>
      </View>
      {children}
    </View>
  );
}
