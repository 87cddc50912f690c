import { colors } from '@/config/tokens';

import type { Paper } from '../paper/paper';
import { CONTENT_WIDTH, FONT_SIZE, FOOTER, LINE_HEIGHT, PAGE, TAB_SIZE, TABLE_LOOKS } from '../paper/sheet';
import { boxHtml } from './boxHtml';
import { el, escapeHtml, toHtml } from './markup';

/** Text cannot look like this, since its brackets and quotes are escaped. */
const PICTURE_SOURCE = /<img src="([^"]+)"/g;

const FONTS = 'Roboto, -apple-system, "Helvetica Neue", Arial, sans-serif';

/** The web view that prints could otherwise run scripts and fetch addresses. */
const POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

const TABLE_RULES = Object.entries(TABLE_LOOKS).map(
  ([name, { padX, padY, rowLine, columnLine, lineColor }]) =>
    `.${name}>*>tr>*{padding:${padY}pt ${padX}pt;border:solid ${lineColor};border-width:0 0 ${rowLine}pt}` +
    `.${name}>*>tr>*+*{border-left-width:${columnLine}pt}`,
);

const STYLES = `
html{-webkit-print-color-adjust:exact;print-color-adjust:exact;-webkit-text-size-adjust:100%}
body{margin:0;font:${FONT_SIZE}pt/${LINE_HEIGHT} ${FONTS};color:${colors.title};overflow-wrap:anywhere;white-space:pre-wrap;tab-size:${TAB_SIZE}}
h1,h2{margin:0}
@media screen{body{max-width:${CONTENT_WIDTH}pt;margin:0 auto}}
table{width:100%;table-layout:fixed;border-collapse:collapse}
th{font-weight:normal;text-align:left}
td:not([valign]){vertical-align:top}
img{display:block;max-width:100%;object-fit:contain;object-position:left}
svg{display:block;width:100%;height:auto}
.keep,tr{page-break-inside:avoid}
.lead,thead{page-break-inside:avoid;page-break-after:avoid}
${TABLE_RULES.join('\n')}
table>thead>tr>.title{border:0}`;

/** Everything but letters and digits is written as its code, so that no text can end the string or the sheet. */
const cssString = (text: string): string =>
  `"${text.replace(/[^a-z\d]/giu, (character) => `\\${character.codePointAt(0)?.toString(16)} `)}"`;

/** Engines without margin boxes leave the footer out. */
function pageRule({ name, pageLabel }: Paper): string {
  const { top, right, bottom, left } = PAGE.margins;
  const font = `font:${FOOTER.size}pt ${FONTS};color:${FOOTER.color}`;
  const numbers = pageLabel('" counter(page) "', '" counter(pages) "');
  return (
    `@page{size:A4;margin:${top}pt ${right}pt ${bottom}pt ${left}pt;` +
    `@bottom-left{content:${cssString(name)};${font}}@bottom-right{content:"${numbers}";white-space:nowrap;${font}}}`
  );
}

/** A whole HTML document that needs nothing else. Without `ownMargins`, the printer has to set them. */
export function pageHtml(paper: Paper, dataUris: ReadonlyMap<string, string>, { ownMargins = true } = {}): string {
  const head = [
    el('meta', { charset: 'utf-8' }),
    el('meta', { 'http-equiv': 'Content-Security-Policy', content: POLICY }),
    el('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
    el('title', {}, paper.name),
    el('style', {}, { html: STYLES + (ownMargins ? pageRule(paper) : '') }),
  ];
  // The pictures go in last, so that their megabytes are neither escaped nor copied with each enclosing element.
  const body = toHtml(paper.content.map(boxHtml)).replace(
    PICTURE_SOURCE,
    (_, file: string) => `<img src="${dataUris.get(file) ?? ''}"`,
  );
  return `<!doctype html><html lang="${escapeHtml(paper.language)}"><head>${toHtml(head)}</head><body>${body}</body></html>`;
}
