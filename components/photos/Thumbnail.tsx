import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StoredPicture } from '@/components/ui/StoredPicture';
import type { Translate } from '@/config/texts';
import { colors } from '@/config/tokens';
import { goesIntoReport, type ListedPhoto } from '@/domain/photos/album';
import { joinFilled } from '@/utils/text';

export interface ThumbnailProps {
  photo: ListedPhoto;
  /** Its place in its group. */
  index: number;
}

/** "Photo 2, Burr on the flange, In the report". */
export const photoName = ({ photo, index }: ThumbnailProps, t: Translate): string =>
  joinFilled(
    [
      t('photos.numbered', { number: index + 1 }),
      photo.caption.slice(0, 200),
      t(goesIntoReport(photo, index) ? 'photos.inReport' : 'photos.notInReport'),
    ],
    ', ',
  );

/** The small copy with its number, which is blue and has a page sign if the photo goes into the report. */
export function Thumbnail({ photo, index, reportLabel }: ThumbnailProps & { reportLabel?: string }): ReactNode {
  const reported = goesIntoReport(photo, index);
  return (
    <View pointerEvents="none" className="aspect-[4/3] w-full overflow-hidden rounded-chip bg-line">
      <StoredPicture file={photo.thumbFile} alt="" contentFit="cover" style={{ flex: 1 }} />
      <View
        className={`absolute bottom-1 left-1 max-w-[94%] flex-row items-center gap-1 rounded-md px-1.5 py-0.5 ${reported ? 'bg-brand' : 'bg-card'}`}
      >
        {reported && <Icon name="file-text" size={12} color={colors.card} />}
        <Text numberOfLines={1} className={`shrink text-xs font-semibold ${reported ? 'text-white' : 'text-label'}`}>
          {joinFilled([String(index + 1), reported && reportLabel], ' · ')}
        </Text>
      </View>
    </View>
  );
}
