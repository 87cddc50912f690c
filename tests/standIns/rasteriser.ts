import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

import { FIGURE_FONT, pixelSize } from '@/domain/drawing/scene';

import { fileStore } from './fileStore';

function element(figure) {
  if ('path' in figure) {
    const { path, fill = 'none', stroke = 'none', strokeWidth = 1 } = figure;
    return `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`;
  }
  const text = figure.text.replace(/[<&>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
  return `<text x="${figure.at.x}" y="${figure.at.y}" font-size="${figure.fontSize}" fill="${figure.fill}">${text}</text>`;
}

/** The picture's part of the scene. Its area has to lie on whole pixels. */
async function ground({ picture, area }, size) {
  if (!picture) return sharp({ create: { ...size, channels: 3, background: 'white' } });
  const { data, info } = await sharp(fileURLToPath(picture.uri))
    .rotate(picture.quarterTurns * 90)
    .raw()
    .toBuffer({ resolveWithObject: true });
  return sharp(data, { raw: info })
    .extract({ left: area.x, top: area.y, width: area.width, height: area.height })
    .resize(size);
}

/** Paints real pixels, with libvips. */
export const rasteriser = {
  async render(scene, { format, quality }) {
    const size = pixelSize(scene);
    const { x, y, width, height } = scene.area;
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}"
      viewBox="${x} ${y} ${width} ${height}" stroke-linecap="round" stroke-linejoin="round" text-anchor="middle"
      font-family="${FIGURE_FONT.family}" font-weight="${FIGURE_FONT.weight}">${scene.figures.map(element).join('')}</svg>`;
    const painted = (await ground(scene, size)).composite([{ input: Buffer.from(svg) }]).removeAlpha();
    const encoded = format === 'png' ? painted.png() : painted.jpeg({ quality: Math.round(quality * 100) });
    return fileStore.scratch(`scene.${format}`, await encoded.toBuffer());
  },
};
