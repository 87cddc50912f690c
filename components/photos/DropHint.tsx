import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Strong } from '@/components/ui/Type';
import type { Placement } from '@/domain/audits/slots';

import { usePhotoDrop } from './usePhotoIntake';

/** Takes dropped and pasted pictures, and covers its parent while some are held over the window. */
export function DropHint({ placement }: { placement: Placement }): ReactNode {
  const hint = usePhotoDrop(placement);
  if (!hint) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute inset-3 items-center justify-center gap-3 rounded-card border-2 border-dashed border-brand bg-page/90 p-6"
    >
      <Icon name="download" size={32} />
      <Strong className="text-center">{hint}</Strong>
    </View>
  );
}
