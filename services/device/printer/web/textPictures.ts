import { directedText, type TextShape } from '@/domain/report/pages/shapes';
import { lettersOf, SQUARE } from '@/domain/report/pages/widths';

/** 430 to the inch. */
const PIXELS_PER_POINT = 6;
/** The room around the text for letters that reach out, in font sizes. */
const ROOM = { above: 1.25, below: 0.55, beside: 0.2 };

interface TextPicture {
  name: string;
  image: PDFKit.PDFKitReference;
}

function pixelsOf(shape: TextShape): ImageData {
  const [size, width] = [shape.size * PIXELS_PER_POINT, shape.width * PIXELS_PER_POINT];
  const canvas = new OffscreenCanvas(
    Math.round(width + 2 * ROOM.beside * size),
    Math.round((ROOM.above + ROOM.below) * size),
  );
  const context = canvas.getContext('2d', { willReadFrequently: true }) as OffscreenCanvasRenderingContext2D;
  context.font = `${shape.bold ? 600 : 400} ${size}px Roboto, "Helvetica Neue", Arial, sans-serif`;
  context.fillStyle = shape.color;
  const text = directedText(shape);
  context.translate(ROOM.beside * size, ROOM.above * size);
  context.scale(width / context.measureText(text).width, 1);
  context.fillText(text, 0, 0);
  return context.getImageData(0, 0, canvas.width, canvas.height);
}

function addImage(pdf: PDFKit.PDFDocument, shape: TextShape): PDFKit.PDFKitReference {
  const { width, height, data } = pixelsOf(shape);
  const [colours, opacity] = [new Uint8Array(width * height * 3), new Uint8Array(width * height)];
  // Where nothing is drawn the colour is the text's, or smoothing would give light letters a dark edge.
  const ink = [1, 3, 5].map((at) => parseInt(shape.color.slice(at, at + 2), 16));
  for (let pixel = 0; pixel < opacity.length; pixel += 1) {
    const alpha = (opacity[pixel] = data[pixel * 4 + 3] as number);
    for (let channel = 0; channel < 3; channel += 1) {
      colours[pixel * 3 + channel] = (alpha > 0 ? data[pixel * 4 + channel] : ink[channel]) as number;
    }
  }
  const frame = { Type: 'XObject', Subtype: 'Image', Width: width, Height: height, BitsPerComponent: 8 };
  const mask = pdf.ref({ ...frame, ColorSpace: 'DeviceGray' });
  mask.end(opacity);
  const image = pdf.ref({ ...frame, ColorSpace: 'DeviceRGB', SMask: mask });
  image.end(colours);
  return image;
}

/** Chinese, Japanese and Korean go letter by letter, so that a long text needs each picture once. */
function partsOf(shape: TextShape): TextShape[] {
  const letters = lettersOf(shape.text);
  if (!letters.every((letter) => SQUARE.test(letter))) return [shape];
  const width = shape.width / letters.length;
  return letters.map((text, index) => ({ ...shape, text, width, x: shape.x + index * width }));
}

/** Returns a function that draws text in the browser's own fonts, as a picture: the PDF cannot embed those fonts. */
export function textPictures(pdf: PDFKit.PDFDocument): (shape: TextShape) => void {
  const known = new Map<string, TextPicture>();
  return (shape) => {
    for (const part of partsOf(shape)) {
      const { x, y, width, size, bold, color } = part;
      const key = [size, bold, color, directedText(part)].join();
      const picture = known.get(key) ?? { name: `Text${known.size}`, image: addImage(pdf, part) };
      known.set(key, picture);
      pdf.page.xobjects[picture.name] = picture.image;
      const [beside, height] = [ROOM.beside * size, (ROOM.above + ROOM.below) * size];
      pdf.save().transform(width + 2 * beside, 0, 0, -height, x - beside, y + ROOM.below * size);
      pdf.addContent(`/${picture.name} Do`).restore();
    }
  };
}
