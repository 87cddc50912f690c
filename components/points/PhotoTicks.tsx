import type { ReactNode } from 'react';
import { View } from 'react-native';

import { usePhotosAt } from '@/components/photos/useAlbum';
import { Icon } from '@/components/ui/Icon';
import { Labelled } from '@/components/ui/Labelled';
import { colors } from '@/config/tokens';
import type { Placement } from '@/domain/audits/slots';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { photosByPoint } from '@/services/db/pointPartRows';
import { joinFilled } from '@/utils/text';

import { SmallPicture } from './SmallPicture';

interface PhotoTicksProps {
  place: Placement;
  pointId?: string;
  /** Null for those that the point has. */
  value: string[] | null;
  onChange: (photoIds: string[]) => void;
}

/** Chooses a point's own photos among those of its question that no other point has. */
export function PhotoTicks({ place, pointId = '', value, onChange }: PhotoTicksProps): ReactNode {
  const { t } = useTexts();
  const { photos } = usePhotosAt(place);
  const byPoint = useLive(photosByPoint, useAuditId());
  if (useIsCompleted() || !byPoint) return null;

  const owners = new Map([...byPoint.values()].flat().map((photo) => [photo.id, photo.pointId]));
  const free = [...photos.entries()].filter(([, { id }]) => (owners.get(id) ?? pointId) === pointId);
  if (free.length === 0) return null;
  const ticked = value ?? byPoint.get(pointId)?.map(({ id }) => id) ?? [];
  return (
    <Labelled label={t('points.photos.own')}>
      <View className="flex-row flex-wrap gap-2">
        {free.map(([index, { id, thumbFile, caption }]) => {
          const checked = ticked.includes(id);
          return (
            <SmallPicture
              key={id}
              file={thumbFile}
              role="checkbox"
              aria-checked={checked}
              aria-label={joinFilled([t('photos.numbered', { number: index + 1 }), caption], ', ')}
              onPress={() => onChange(checked ? ticked.filter((other) => other !== id) : [...ticked, id])}
            >
              <View className={`absolute left-1 top-1 rounded-md p-0.5 ${checked ? 'bg-brand' : 'bg-card'}`}>
                <Icon name={checked ? 'check-square' : 'square'} color={checked ? colors.card : colors.hint} />
              </View>
            </SmallPicture>
          );
        })}
      </View>
    </Labelled>
  );
}
