import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/types/icons';

import { Icon } from './Icon';

export function IconPlate({ name }: { name: IconName }): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-control bg-page">
      <Icon name={name} />
    </View>
  );
}
