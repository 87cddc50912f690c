import { Image, type ImageProps } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';

import { fileStore } from '@/services/device/fileStore';
import { reportProblem } from '@/services/problems';
import type { IncomingArchive } from '@/services/transfer/incoming';
import { ignoreFailure } from '@/utils/promises';

interface PackagedPictureProps extends Omit<ImageProps, 'source'> {
  archive: IncomingArchive;
  file: string;
}

/** A small picture that is still in its package. */
export function PackagedPicture({ archive, file, ...image }: PackagedPictureProps): ReactNode {
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    if (!archive.files.includes(file)) return;
    const mime = file.endsWith('.png') ? 'image/png' : 'image/jpeg';
    const copied = archive.readFile(file).then((bytes) => fileStore.scratch(file, bytes, mime));
    copied.then(setUri, reportProblem);
    return () => void ignoreFailure(copied.then(fileStore.release));
  }, [archive, file]);
  return <Image source={uri ? { uri } : null} cachePolicy="none" accessibilityLabel="" {...image} />;
}
