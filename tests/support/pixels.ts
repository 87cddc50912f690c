import sharp from 'sharp';

const NAMED = {
  red: [225, 20, 20],
  yellow: [255, 224, 0],
  green: [46, 230, 92],
  blue: [10, 85, 230],
  black: [0, 0, 0],
  white: [255, 255, 255],
  grey: [128, 128, 128],
  secret: [255, 0, 255],
};

const isNear = (pixel, color) => color.every((value, channel) => Math.abs(pixel[channel] - value) <= 45);

/** Decodes a picture without turning it. Colours are told by name: those of the marks, and of `greyPicture`. */
export async function decode(bytes) {
  const { data, info } = await sharp(bytes).removeAlpha().raw().toBuffer({ resolveWithObject: true });
  return {
    data,
    size: [info.width, info.height],
    colorAt(x, y) {
      const start = (y * info.width + x) * 3;
      const pixel = data.subarray(start, start + 3);
      return Object.keys(NAMED).find((name) => isNear(pixel, NAMED[name])) ?? `rgb(${pixel.join()})`;
    },
    count(name) {
      let count = 0;
      for (let start = 0; start < data.length; start += 3) {
        if (isNear([data[start], data[start + 1], data[start + 2]], NAMED[name])) count++;
      }
      return count;
    },
  };
}

/** The peak signal-to-noise ratio in dB over the first rows of two pictures. Above 45, no difference can be seen. */
export function likeness(a, b, rows = a.size[1]) {
  const length = rows * a.size[0] * 3;
  let squares = 0;
  for (let index = 0; index < length; index++) squares += (a.data[index] - b.data[index]) ** 2;
  return 10 * Math.log10(255 ** 2 / (squares / length));
}

/** Grey, with a patch in a colour that nothing else has: [x, y, width, height]. */
export function greyPicture(width, height, patch = [0, 0, 0, 0]) {
  const [x, y, across, down] = patch;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#808080"/>
    <rect x="${x}" y="${y}" width="${across}" height="${down}" fill="#f0f"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}

/** Fine coloured detail, which repeated encoding would wear away. */
export function detailedPicture(width, height) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <filter id="grain"><feTurbulence type="fractalNoise" baseFrequency="0.15" numOctaves="3" seed="4"/></filter>
    <rect width="100%" height="100%" fill="#777"/><rect width="100%" height="100%" filter="url(#grain)"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
