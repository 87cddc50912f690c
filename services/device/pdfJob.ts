import htmlToPdfmake from 'html-to-pdfmake';
import type { Content } from 'pdfmake/interfaces';

import { colors } from '@/config/tokens';
import type { Paper } from '@/domain/report/html/paper';
import { FONT_SIZE, FOOTER, KEEP, PAGE, TABLE_LOOKS } from '@/domain/report/html/sheet';

import { inPdfFont } from './pdfFont';
import type { PdfJob } from './pdfWorker';

type Converted = htmlToPdfmake.Node;

/** Roboto's own line height is 1.17, and the style sheet asks for 1.3. */
const LINE_HEIGHT = 1.11;

function completeTable(table: HTMLTableElement, node: Converted): void {
  const headerRows = table.tHead?.rows.length ?? 0;
  node.layout = table.className;
  Object.assign(node.table, {
    widths: Array.from(table.querySelectorAll<HTMLElement>(':scope > colgroup > col'), ({ style }) => style.width),
    ...(headerRows > 0 && { headerRows, keepWithHeaderRows: 1 }),
    dontBreakRows: true,
  });
}

/** Does for pdfmake what the page's style sheet does for a web view. */
function complete({ element, ret: node }: htmlToPdfmake.CustomTagParams): Converted {
  if (element.localName === 'svg') return { svg: new XMLSerializer().serializeToString(element), nodeName: 'SVG' };
  if (element.localName === 'table') completeTable(element as HTMLTableElement, node);
  else if (element.className === KEEP) node.unbreakable = true;
  else if (element.className === 'title') node.border = [false, false, false, false];
  if (element.hasAttribute('valign')) node.verticalAlignment = 'middle';
  return node;
}

/** The report's HTML as plain data for pdfmake's worker. */
export function pdfJob({ name, language, body, pageLabel }: Paper): PdfJob {
  const content = htmlToPdfmake(inPdfFont(body), {
    defaultStyles: { h1: null, h2: null, table: null, th: null },
    removeTagClasses: true,
    customTag: complete,
  });
  const { top, right, bottom, left } = PAGE.margins;
  return {
    document: {
      content: content as Content,
      info: { title: name },
      language,
      displayTitle: true,
      pageSize: 'A4',
      pageMargins: [left, top, right, bottom],
      defaultStyle: { fontSize: FONT_SIZE, lineHeight: LINE_HEIGHT, color: colors.title },
    },
    footer: {
      text: inPdfFont(name),
      pageLabel: pageLabel('{page}', '{pages}'),
      style: { fontSize: FOOTER.size, color: FOOTER.color, margin: [left, 18, right, 0] },
    },
    looks: TABLE_LOOKS,
  };
}
