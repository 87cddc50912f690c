import sharp from 'sharp';

/** A small file whose header states this size. It cannot be decoded. */
export async function pictureStating(format, width, height) {
  if (format === 'bmp') {
    const header = Buffer.alloc(54).fill('BM', 0, 2);
    for (const [at, value] of [40, width, -height].entries()) header.writeInt32LE(value, 14 + 4 * at);
    return header;
  }
  const bytes = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'blue' } })
    .toFormat(format)
    .toBuffer();
  const [at, length] = format === 'png' ? [16, 4] : [bytes.indexOf('ffc00011', 0, 'hex') + 5, 2];
  const numbers = format === 'png' ? [width, height] : [height, width];
  for (const [index, value] of numbers.entries()) bytes.writeUIntBE(value, at + index * length, length);
  return bytes;
}
