// hucre reads a file in one go, which would freeze the screen for a large one. So a sheet is cut into portions, and each
// is handed to it as a small file of its own, with only the texts and styles that its cells use. The XML is only cut
// here, with a character for each byte; hucre decodes and reads it.
import { strToU8, zipSync } from 'fflate';

import { chunk } from '@/utils/collections';
import { pacer } from '@/utils/pacer';

import { slicesOf, type ZipPart } from './zipParts';

const PORTION_BYTES = 24_000;
const PORTION_ROWS = 200;

const PREFIX = '(?:\\w+:)?';
const opening = (name: string): RegExp => new RegExp(`<${PREFIX}${name}[\\s/>]`, 'g');
const whole = (name: string): RegExp =>
  new RegExp(`<${PREFIX}${name}(?:\\s[^<]*?)??(?:/>|>[^]*?(?:</${PREFIX}${name}>|$))`, 'g');
const attribute = (name: string): RegExp => new RegExp(`\\s${name}=["']([^"']*)`);

const ROW_NUMBER = /^<[^>]*\sr=["'](\d+)/;
const EMPTY_CELL = /<(?:\w+:)?c r="\w+"(?: [st]="\w+")*\s*(?:\/>|><\/c>)/g;
const HAS_VALUE = /<(?:\w+:)?(?:v|is)[\s>]/;
const REFERENCE = /(<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)??r=["'][A-Z]*)\d+/g;
const STYLE = /(<(?:\w+:)?c\s(?:[^<>]*?\s)??s=["'])(\d+)/g;
const SHARED_TEXT = /(\st=["']s["'][^<>]*>\s*(?:<(?:\w+:)?f\b[^<]*(?:<\/[\w:]+>\s*)?)?<(?:\w+:)?v>\s*)(\d+)/g;

const elementsIn = (xml: string, name: string): string[] => xml.match(whole(name)) ?? [];
const elementIn = (xml: string, name: string): string => whole(name).exec(xml)?.[0] ?? '';
const valueIn = (xml: string, name: string): string => attribute(name).exec(xml)?.[1] ?? '';

/** A part's XML in pieces that end before an element of that name begins. */
function* piecesOf(part: ZipPart | undefined, name: string): Generator<string, void> {
  let piece = '';
  for (const slice of slicesOf(part)) {
    const next = opening(name);
    next.lastIndex = Math.max(0, PORTION_BYTES - piece.length);
    const cut = next.exec(slice)?.index;
    // An empty piece lets the caller pause.
    yield cut === undefined ? '' : piece + slice.slice(0, cut);
    piece = cut === undefined ? piece + slice : slice.slice(cut);
  }
  yield piece;
}

/** Numbers what the pattern refers to from 0, and gives the former numbers in that order. */
function renumbered(xml: string, pattern: RegExp): [xml: string, former: number[]] {
  const numbers = new Map<string, number>();
  const changed = xml.replace(pattern, (_, before: string, number: string) => {
    if (!numbers.has(number)) numbers.set(number, numbers.size);
    return before + numbers.get(number);
  });
  return [changed, [...numbers.keys()].map(Number)];
}

export interface Portion {
  file: Uint8Array;
  /** The numbers that its rows have in the whole sheet. */
  lines: number[];
}

export interface PortionedFile {
  /** A file with the list of sheets and nothing in them. */
  outline: Uint8Array;
  hasPictures: (sheet: number) => boolean;
  /** Goes on while `take` answers true. */
  readPortions: (sheet: number, take: (portion: Portion) => Promise<boolean>) => Promise<void>;
}

export function portioned(parts: Map<string, ZipPart>): PortionedFile {
  const partAt = (path = ''): ZipPart | undefined => parts.get(path.toLowerCase());
  const xmlAt = (path?: string): string => [...slicesOf(partAt(path))].join('');
  const linksPath = (path: string): string => path.replace(/[^/]*$/, '_rels/$&.rels');

  function linksOf(path: string, type: string): { id: string; path: string }[] {
    const links = elementsIn(xmlAt(linksPath(path)), 'Relationship');
    return links
      .filter((link) => valueIn(link, 'Type').endsWith(`/${type}`))
      .map((link) => {
        const target = valueIn(link, 'Target');
        const joined = target.startsWith('/') ? target.slice(1) : path.replace(/[^/]*$/, '') + target;
        return { id: valueIn(link, 'Id'), path: joined.replace(/[^/]+\/\.\.\/|\.\//g, '') };
      });
  }

  const book = linksOf('', 'officeDocument')[0]?.path ?? '';
  const bookXml = xmlAt(book).replace(whole('definedNames'), '');
  const frame = Object.fromEntries(
    ['[Content_Types].xml', linksPath(''), linksPath(book)].map((path) => [path, xmlAt(path)]),
  );
  function fileOf(content: Record<string, string>): Uint8Array {
    const files = Object.entries({ ...frame, [book]: bookXml, ...content });
    return zipSync(Object.fromEntries(files.map(([path, xml]) => [path, strToU8(xml, true)])), { level: 0 });
  }

  const worksheets = linksOf(book, 'worksheet');
  /** A sheet that is only a chart has none. */
  const sheetPaths = elementsIn(bookXml, 'sheet').map(
    (sheet) => worksheets.find(({ id }) => id === valueIn(sheet, '\\w+:id'))?.path,
  );

  const stylesPath = linksOf(book, 'styles')[0]?.path ?? 'no-styles';
  const stylesXml = xmlAt(stylesPath);
  const styles = elementsIn(elementIn(stylesXml, 'cellXfs'), 'xf');
  const formatsAndFonts = elementIn(stylesXml, 'numFmts') + elementIn(stylesXml, 'fonts');

  const textsPath = linksOf(book, 'sharedStrings')[0]?.path ?? 'no-texts';
  const unreadTexts = piecesOf(partAt(textsPath), 'si');
  const texts: string[] = [];
  const pause = pacer();

  async function textsAt(numbers: number[]): Promise<string[]> {
    const last = numbers.reduce((most, number) => Math.max(most, number), -1);
    while (texts.length <= last) {
      const piece = unreadTexts.next();
      if (piece.done) throw new Error('A cell refers to a text that is missing');
      texts.push(...elementsIn(piece.value, 'si'));
      await pause();
    }
    return numbers.map((number) => texts[number] as string);
  }

  async function portionOf(path: string, rows: string[], layout: string): Promise<Uint8Array> {
    const moved = rows.map((row, index) => row.replace(REFERENCE, `$01${index + 1}`)).join('');
    const [restyled, usedStyles] = renumbered(moved, STYLE);
    const [cells, usedTexts] = renumbered(restyled, SHARED_TEXT);
    const cellStyles = usedStyles.map((number) => styles[number] ?? '<xf/>').join('');
    return fileOf({
      [path]: `<worksheet>${layout}<sheetData>${cells}</sheetData></worksheet>`,
      [stylesPath]: `<styleSheet>${formatsAndFonts}<cellXfs>${cellStyles}</cellXfs></styleSheet>`,
      [textsPath]: `<sst>${(await textsAt(usedTexts)).join('')}</sst>`,
    });
  }

  return {
    outline: fileOf({}),

    hasPictures(sheet) {
      const path = sheetPaths[sheet];
      // Some programs give every sheet an empty drawing.
      const isDrawn = (drawing: { path: string }): boolean =>
        (slicesOf(partAt(drawing.path)).next().value ?? '').includes('Anchor');
      return path === undefined || linksOf(path, 'drawing').some(isDrawn);
    },

    async readPortions(sheet, take) {
      const path = sheetPaths[sheet];
      if (path === undefined) return;
      if (!partAt(path)) throw new Error('A sheet is missing');
      let line = 0;
      for (const piece of piecesOf(partAt(path), 'row')) {
        const layout = elementIn(piece, 'cols') + elementIn(piece, 'mergeCells');
        if (layout && !(await take({ file: await portionOf(path, [], layout), lines: [] }))) return;
        const filled = elementsIn(piece.replace(EMPTY_CELL, ''), 'row')
          .map((xml) => ({ xml, line: (line = Number(ROW_NUMBER.exec(xml)?.[1] ?? line + 1)) }))
          .filter(({ xml }) => HAS_VALUE.test(xml));
        for (const rows of chunk(filled, PORTION_ROWS)) {
          const content = rows.map(({ xml }) => xml);
          if (!(await take({ file: await portionOf(path, content, ''), lines: rows.map((row) => row.line) }))) return;
        }
        await pause();
      }
    },
  };
}
