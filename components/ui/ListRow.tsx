import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { colors, toneColors } from '@/config/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Touch, type TouchProps } from './Touch';
import { Caption } from './Type';

interface ListRowProps extends Omit<TouchProps, 'children'> {
  title: string;
  caption?: string;
  icon?: IconName;
  /** Tinted, with a stripe. */
  active?: boolean;
  destructive?: boolean;
  /** Shown at the end; nothing that can be tapped. */
  children?: ReactNode;
}

export function ListRow({ title, caption, icon, active, destructive, children, ...rest }: ListRowProps): ReactNode {
  const ink = destructive ? toneColors.bad.text : active ? colors.brand : colors.label;
  return (
    <Touch
      className={`flex-row items-center gap-3 rounded-chip border-l-4 py-1.5 pl-2 pr-3 ${active ? 'border-brand bg-page' : 'border-transparent'}`}
      {...rest}
    >
      {icon && <Icon name={icon} color={ink} />}
      <View className="flex-1">
        <Text className={`text-control ${active ? 'font-semibold' : ''}`} style={{ color: ink }}>
          {title}
        </Text>
        {caption ? <Caption>{caption}</Caption> : null}
      </View>
      {children}
    </Touch>
  );
}
