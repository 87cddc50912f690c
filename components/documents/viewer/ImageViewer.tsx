import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';

import { Zoomable } from '@/components/ui/Zoomable';
import type { Size } from '@/domain/drawing/geometry';
import { describeError, hasCode } from '@/domain/errors';
import type { Loaded } from '@/hooks/useLongWork';
import { useTexts } from '@/hooks/useTexts';
import { viewableImage } from '@/services/documents/viewableImage';
import { ignoreFailure } from '@/utils/promises';

import { Waiting } from '../Waiting';
import { Unshown, type ViewerProps } from './Unshown';

function useViewableUri(uri: string): Loaded<string> {
  const [loaded, setLoaded] = useState<Loaded<string>>({});
  useEffect(() => {
    const opening = viewableImage(uri);
    opening.then(
      (image) => setLoaded({ value: image.uri }),
      (error: unknown) => setLoaded({ error }),
    );
    return () => void ignoreFailure(opening.then((image) => image.release()));
  }, [uri]);
  return loaded;
}

export function ImageViewer({ document, uri }: ViewerProps): ReactNode {
  const { t } = useTexts();
  const { value: shownUri, error } = useViewableUri(uri);
  const [size, setSize] = useState<Size>();
  const [failed, setFailed] = useState(false);
  if (failed || error) {
    const isDamaged = failed || hasCode(error, 'photos.errors.unreadable');
    const title = isDamaged ? t('documents.viewer.imageFailed') : describeError(error, t);
    return <Unshown document={document} icon="alert-triangle" title={title} />;
  }
  if (!shownUri) return <Waiting />;
  return (
    <Zoomable shape={size}>
      <Image
        source={{ uri: shownUri }}
        accessibilityLabel={document.name}
        // A copy on disk would outlive the document.
        cachePolicy="memory"
        contentFit="contain"
        allowDownscaling={false}
        style={{ flex: 1 }}
        onLoad={({ source: { width, height } }) => setSize(size ?? { width, height })}
        onError={() => setFailed(true)}
      />
    </Zoomable>
  );
}
