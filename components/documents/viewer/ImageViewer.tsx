import { useState, type ReactNode } from 'react';

import { StoredPicture } from '@/components/ui/StoredPicture';
import { Zoomable } from '@/components/ui/Zoomable';
import type { Size } from '@/domain/drawing/geometry';
import { useTexts } from '@/hooks/useTexts';

import { Unshown, type ViewerProps } from './Unshown';

/** A picture with more pixels than this is reduced to its frame, as the phone could not hold it whole. */
const MOST_PIXELS = 20_000_000;

export function ImageViewer({ document }: ViewerProps): ReactNode {
  const { t } = useTexts();
  const [size, setSize] = useState<Size>();
  const [failed, setFailed] = useState(false);
  if (failed) return <Unshown document={document} icon="alert-triangle" title={t('documents.viewer.imageFailed')} />;
  return (
    <Zoomable shape={size}>
      <StoredPicture
        file={document.file}
        alt={document.name}
        contentFit="contain"
        allowDownscaling={!size || size.width * size.height > MOST_PIXELS}
        style={{ flex: 1 }}
        onLoad={({ source: { width, height } }) => setSize(size ?? { width, height })}
        onError={() => setFailed(true)}
      />
    </Zoomable>
  );
}
