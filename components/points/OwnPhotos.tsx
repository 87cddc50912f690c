import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/ui/Type';
import type { ListedPoint } from '@/domain/points/point';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { seriesPhotosByPoint, type OwnPhoto } from '@/services/db/pointPartRows';
import { joinFilled } from '@/utils/text';

import { SmallPicture } from './SmallPicture';

function Strip({ photos, label }: { photos: OwnPhoto[]; label?: string }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  if (photos.length === 0) return null;
  return (
    <View className="gap-1">
      {label ? <Caption>{label}</Caption> : null}
      <View className="flex-row flex-wrap gap-2">
        {photos.map(({ id, auditId, thumbFile, caption }, index) => (
          <SmallPicture
            key={id}
            file={thumbFile}
            aria-label={joinFilled([t('points.photos.numbered', { number: index + 1 }), caption, label], ', ')}
            onPress={() => navigation.navigate('PhotoViewer', { auditId, photoId: id })}
          />
        ))}
      </View>
    </View>
  );
}

/** A point's photos. Those that another audit of the series took open there, and are no part of this one. */
export function OwnPhotos({ point: { id, auditId } }: { point: ListedPoint }): ReactNode {
  const { t } = useTexts();
  const photos = useLive(seriesPhotosByPoint, auditId)?.get(id) ?? [];
  return (
    <>
      <Strip photos={photos.filter((photo) => photo.auditId === auditId)} />
      <Strip photos={photos.filter((photo) => photo.auditId !== auditId)} label={t('points.photos.elsewhere')} />
    </>
  );
}
