import type { ReactNode } from 'react';
import { View } from 'react-native';

import { colors } from '@/config/tokens';
import { useLayout } from '@/hooks/useLayout';
import type { IconName } from '@/types/icons';

import { CARD } from './Card';
import { Icon } from './Icon';
import { IconPlate } from './IconPlate';
import { Touch } from './Touch';
import { Caption, Strong } from './Type';

interface TileProps {
  icon: IconName;
  title: string;
  caption: string;
  /** The screen's next step. */
  primary?: boolean;
  onPress: () => void;
}

/** A small card that shares a wrapping row with others. */
export function Tile({ icon, title, caption, primary, onPress }: TileProps): ReactNode {
  const isPhone = useLayout() === 'phone';
  const ink = primary ? colors.card : undefined;
  return (
    <Touch
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      className={`${primary ? 'rounded-card border border-brand bg-brand' : CARD} max-w-full grow flex-row items-center gap-2.5 px-3 ${isPhone ? 'min-w-[45%] py-2' : 'min-w-[30%] py-3'}`}
    >
      {!isPhone && <IconPlate name={icon} />}
      <View className="shrink">
        <View className="flex-row items-center gap-1.5">
          {isPhone && <Icon name={icon} size={16} color={ink} />}
          <Strong color={ink} className="shrink">
            {title}
          </Strong>
        </View>
        <Caption color={ink}>{caption}</Caption>
      </View>
    </Touch>
  );
}
