import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type CSSProperties, type ReactNode } from 'react';

import { shapeOf } from './pdfDocument';

/** Safari draws nothing on a larger canvas. */
const MOST_PIXELS = 16_000_000;

interface PdfPageProps {
  pdf: PDFDocumentProxy;
  number: number;
  label: string;
  frame: CSSProperties & { width: number };
  onShape: (shape: number) => void;
  /** Shown in place of a page that cannot be drawn. The others stay readable. */
  failedText: string;
}

/** Draws on a canvas of its own, so that the page's earlier picture stays until the new one is whole. */
async function drawPage(
  { pdf, number, onShape }: Pick<PdfPageProps, 'pdf' | 'number' | 'onShape'>,
  width: number,
  signal: AbortSignal,
): Promise<HTMLCanvasElement> {
  const page = await pdf.getPage(number);
  signal.throwIfAborted();
  const shape = shapeOf(page);
  onShape(shape);
  const pixelWidth = Math.min(width * devicePixelRatio, Math.sqrt(MOST_PIXELS / shape));
  const viewport = page.getViewport({ scale: pixelWidth / page.getViewport({ scale: 1 }).width });
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: Math.ceil(viewport.width), height: Math.ceil(viewport.height) });
  canvas.style.cssText = 'display: block; width: 100%; height: 100%';
  const task: RenderTask = page.render({ canvas, viewport });
  signal.addEventListener('abort', () => task.cancel());
  await task.promise.finally(() => page.cleanup());
  return canvas;
}

export function PdfPage({ pdf, number, label, frame, onShape, failedText }: PdfPageProps): ReactNode {
  const holder = useRef<HTMLDivElement>(null);
  const tellShape = useEffectEvent(onShape);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    const stop = new AbortController();
    drawPage({ pdf, number, onShape: (shape) => tellShape(shape) }, frame.width, stop.signal).then(
      (canvas) => stop.signal.aborted || holder.current?.replaceChildren(canvas),
      () => stop.signal.aborted || setFailed(true),
    );
    return () => stop.abort();
  }, [pdf, number, frame.width]);
  const style: CSSProperties = { position: 'absolute', background: 'white', ...frame };
  return (
    <div style={style}>
      {failed ? (
        <p style={{ margin: 24, fontFamily: 'system-ui' }}>{failedText}</p>
      ) : (
        <div ref={holder} role="img" aria-label={label} style={{ height: '100%' }} />
      )}
    </div>
  );
}
