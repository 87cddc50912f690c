import { directedText, type Pages, type Shape } from '../pages/shapes';
import { PAGE } from '../paper/sheet';

/** A little lower than the sheet, so that no engine's rounding pushes a page's end onto a sheet of its own. */
const DRAWN_HEIGHT = PAGE.height - 4;

/** The web view that prints could otherwise run scripts and fetch addresses. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

/** An SVG is never split, so the pages also hold where an engine ignores the breaks. */
const STYLES = `@page{margin:0}
html{-webkit-text-size-adjust:none}
body{margin:0;font-family:Roboto,"Helvetica Neue",Arial,sans-serif;font-variant-ligatures:no-common-ligatures}
svg{display:block;width:100%;page-break-inside:avoid}
svg+svg{page-break-before:always}
text{white-space:pre;text-rendering:geometricPrecision}`;

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const escaped = (text: string): string => text.replace(/[&<>"]/g, (character) => ENTITIES[character] as string);

const rounded = (length: number): number => Math.round(length * 100) / 100;

function shapeSvg(shape: Shape, dataUris: ReadonlyMap<string, string>): string {
  const place = `x="${rounded(shape.x)}" y="${rounded(shape.y)}"`;
  const width = rounded(shape.width);
  switch (shape.kind) {
    case 'text': {
      const look = `font-size="${shape.size}"${shape.bold ? ' font-weight="600"' : ''} fill="${escaped(shape.color)}"`;
      const fit = `textLength="${width}" lengthAdjust="spacingAndGlyphs"`;
      return `<text ${place} ${fit} ${look}>${escaped(directedText(shape))}</text>`;
    }
    case 'fill':
    case 'rule':
      return `<rect ${place} width="${width}" height="${rounded(shape.height)}" fill="${escaped(shape.color)}"/>`;
    case 'picture':
      return `<image ${place} width="${width}" height="${rounded(shape.height)}" href="${dataUris.get(shape.file) ?? ''}"/>`;
  }
}

/** The painter for a web view: an HTML document that needs nothing else, with one SVG for each page. */
export function pagesHtml({ name, language, pages }: Pages, dataUris: ReadonlyMap<string, string>): string {
  // One list for all pages, so that the pictures' megabytes are copied once.
  const parts = [
    `<!doctype html><html lang="${language}"><head><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="${POLICY}">`,
    `<title>${escaped(name)}</title><style>${STYLES}</style></head><body>`,
  ];
  for (const shapes of pages) {
    parts.push(`<svg viewBox="0 0 ${PAGE.width} ${DRAWN_HEIGHT}">`);
    for (const shape of shapes) parts.push(shapeSvg(shape, dataUris));
    parts.push('</svg>');
  }
  parts.push('</body></html>');
  return parts.join('');
}
