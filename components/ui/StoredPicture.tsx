import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { useMediaUri } from '@/hooks/useMediaUri';

interface StoredPictureProps extends Omit<ImageProps, 'source'> {
  /** A name in the media folder. */
  file: string;
  /** Empty where the control around it has the name. */
  alt: string;
}

/** Never cached on disk, where a copy would outlive a deletion or a black-out. */
export function StoredPicture({ file, alt, ...image }: StoredPictureProps): ReactNode {
  const uri = useMediaUri(file);
  return (
    <Image source={uri ? { uri } : null} recyclingKey={file} cachePolicy="memory" accessibilityLabel={alt} {...image} />
  );
}
