import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/config/tokens';
import type { IconName } from '@/types/icons';

import { Icon } from './Icon';
import { Touch } from './Touch';
import { Caption } from './Type';

interface DisclosureProps {
  label: string;
  icon?: IconName;
  /** A short state, shown beside the label. */
  note?: string;
  open: boolean;
  onToggle: (open: boolean) => void;
  children: ReactNode;
}

export function Disclosure({ label, icon, note, open, onToggle, children }: DisclosureProps): ReactNode {
  return (
    <View className="rounded-control border border-line bg-inset">
      <Touch aria-expanded={open} onPress={() => onToggle(!open)} className="flex-row items-center gap-2 px-3 py-1">
        {icon && <Icon name={icon} size={18} color={colors.body} />}
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
          <Caption className="shrink">{label}</Caption>
          {note ? <Caption className="shrink">{note}</Caption> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.body} />
      </Touch>
      {open && <View className="gap-3 px-3 pb-3">{children}</View>}
    </View>
  );
}
