import createBidi from 'bidi-js';

import type { TextShape } from '@/domain/report/pages/shapes';

/** A character map takes no more entries in one list. */
const FONT_LENGTH = 100;
/** In thousandths of the size. Readers guess the size of such a font from it, and take this for usual. */
const ADVANCE = 500;

const bidi = createBidi();

interface BlankFont {
  name: string;
  dictionary: PDFKit.PDFKitReference;
  characters: string[];
}

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

/** A PDF holds text from left to right, and its readers turn it back. */
function fromLeftToRight({ text, face }: TextShape): string[] {
  const characters = [...text];
  // The library counts in halves of an emoji, and would swap them.
  const plain = characters.map((character) => (character.length > 1 ? '\ufffc' : character)).join('');
  const levels = bidi.getEmbeddingLevels(plain, face === 'deviceRtl' ? 'rtl' : 'ltr');
  return bidi.getReorderedIndices(plain, levels).map((index) => characters[index] as string);
}

function characterMap(characters: string[]): string {
  const utf16 = (character: string): string => character.replace(/[^]/g, (unit) => hex(unit.charCodeAt(0), 4));
  return `/CIDInit /ProcSet findresource begin 12 dict begin begincmap
/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def
/CMapName /Adobe-Identity-UCS def /CMapType 2 def
1 begincodespacerange <00> <ff> endcodespacerange
${characters.length} beginbfchar
${characters.map((character, code) => `<${hex(code, 2)}> <${utf16(character)}>`).join('\n')}
endbfchar endcmap CMapName currentdict /CMap defineresource pop end end`;
}

/** Writes text that can be searched and copied but shows nothing, in fonts of blank letters. Finish it before the PDF. */
export function invisibleText(pdf: PDFKit.PDFDocument): { write(shape: TextShape): void; finish(): void } {
  const fonts: BlankFont[] = [];
  const places = new Map<string, { font: BlankFont; code: number }>();

  function placeOf(character: string): { font: BlankFont; code: number } {
    const known = places.get(character);
    if (known) return known;
    if (places.size % FONT_LENGTH === 0)
      fonts.push({ name: `Blank${fonts.length}`, dictionary: pdf.ref({}), characters: [] });
    const font = fonts.at(-1) as BlankFont;
    const place = { font, code: font.characters.push(character) - 1 };
    places.set(character, place);
    return place;
  }

  function stream(content: string): PDFKit.PDFKitReference {
    const reference = pdf.ref({});
    reference.end(content);
    return reference;
  }

  return {
    write(shape) {
      const { x, y, width, size } = shape;
      const characters = fromLeftToRight(shape);
      const stretch = width / ((characters.length * size * ADVANCE) / 1000);
      let current: BlankFont | undefined;
      const shown = characters.map(placeOf).map(({ font, code }) => {
        pdf.page.fonts[font.name] = font.dictionary;
        const change = font === current ? '' : `/${font.name} ${size} Tf `;
        current = font;
        return `${change}<${hex(code, 2)}> Tj`;
      });
      pdf.save().transform(1, 0, 0, -1, x, y);
      pdf.addContent(`BT ${(stretch * 100).toFixed(2)} Tz ${shown.join(' ')} ET`).restore();
    },
    finish() {
      for (const { dictionary, characters } of fonts) {
        Object.assign(dictionary.data, {
          Type: 'Font',
          Subtype: 'Type3',
          FontBBox: [0, -250, ADVANCE, 900],
          FontMatrix: [0.001, 0, 0, 0.001, 0, 0],
          CharProcs: { blank: stream(`${ADVANCE} 0 0 -250 ${ADVANCE} 900 d1`) },
          Encoding: { Type: 'Encoding', Differences: [0, ...characters.map(() => 'blank')] },
          FirstChar: 0,
          LastChar: characters.length - 1,
          Widths: characters.map(() => ADVANCE),
          ToUnicode: stream(characterMap(characters)),
        });
        dictionary.end(undefined);
      }
    },
  };
}
