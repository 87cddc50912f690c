import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StoredPicture } from '@/components/ui/StoredPicture';
import { Touch, type TouchProps } from '@/components/ui/Touch';

/** A thumbnail that can be tapped. Its children lie over it. */
export function SmallPicture({
  file,
  children,
  ...touch
}: Omit<TouchProps, 'children'> & { file: string; children?: ReactNode }): ReactNode {
  return (
    <Touch className="h-[72px] w-24 overflow-hidden rounded-chip bg-line" {...touch}>
      <View pointerEvents="none" className="absolute inset-0">
        <StoredPicture file={file} alt="" contentFit="cover" style={{ flex: 1 }} />
      </View>
      {children}
    </Touch>
  );
}
