import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/types/icons';

import { CARD } from './Card';
import { IconPlate } from './IconPlate';
import { Touch } from './Touch';
import { Caption, Strong } from './Type';

interface TileProps {
  icon: IconName;
  title: string;
  caption: string;
  onPress: () => void;
}

/** A small card that shares a wrapping row with others. */
export function Tile({ icon, title, caption, onPress }: TileProps): ReactNode {
  return (
    <Touch
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      className={`${CARD} grow basis-36 flex-row items-center gap-2.5 p-3`}
    >
      <IconPlate name={icon} />
      <View className="shrink">
        <Strong>{title}</Strong>
        <Caption>{caption}</Caption>
      </View>
    </Touch>
  );
}
