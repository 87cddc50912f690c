import { colors } from '@/config/tokens';
import { turnPoint } from '@/domain/drawing/geometry';
import { FIGURE_FONT, pixelSize, type Figure, type ScenePicture } from '@/domain/drawing/scene';
import { AppError } from '@/domain/errors';

import { blobOf, urlFor } from '../files/web/blobUrls';
import type { Rasteriser } from './types';

type Brush = OffscreenCanvasRenderingContext2D;

async function paintPicture(brush: Brush, picture: ScenePicture): Promise<void> {
  const bitmap = await createImageBitmap(blobOf(picture.uri)).catch((cause: unknown) => {
    throw new AppError('editor.errors.notDrawn', {}, cause);
  });
  const corner = turnPoint({ x: 0, y: 0 }, picture, picture.quarterTurns);
  brush.save();
  brush.translate(corner.x, corner.y);
  brush.rotate((picture.quarterTurns * Math.PI) / 2);
  brush.drawImage(bitmap, 0, 0, picture.width, picture.height);
  brush.restore();
  bitmap.close();
}

function paintFigure(brush: Brush, figure: Figure): void {
  if (figure.fill) brush.fillStyle = figure.fill;
  if ('text' in figure) {
    brush.font = `${FIGURE_FONT.weight} ${figure.fontSize}px ${FIGURE_FONT.family}`;
    brush.fillText(figure.text, figure.at.x, figure.at.y);
    return;
  }
  const path = new Path2D(figure.path);
  if (figure.fill) brush.fill(path);
  if (!figure.stroke) return;
  brush.strokeStyle = figure.stroke;
  brush.lineWidth = figure.strokeWidth ?? 1;
  brush.stroke(path);
}

export const rasteriser: Rasteriser = {
  async render(scene, encoding) {
    const { width, height } = pixelSize(scene);
    const canvas = new OffscreenCanvas(width, height);
    const brush = canvas.getContext('2d');
    if (!brush) throw new AppError('editor.errors.notDrawn');
    brush.fillStyle = colors.card;
    brush.fillRect(0, 0, width, height);
    brush.scale(scene.scale, scene.scale);
    brush.translate(-scene.area.x, -scene.area.y);
    brush.lineCap = brush.lineJoin = 'round';
    brush.textAlign = 'center';
    if (scene.picture) await paintPicture(brush, scene.picture);
    for (const figure of scene.figures) paintFigure(brush, figure);
    const options =
      encoding.format === 'png' ? { type: 'image/png' } : { type: 'image/jpeg', quality: encoding.quality };
    return urlFor(await canvas.convertToBlob(options));
  },
};
