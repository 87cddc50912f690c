import stretches from './robotoWidths.json';

/**
 * Widths in font sizes. Roboto's come from a table that `scripts/measureFont.js` writes. All other characters are drawn
 * in a font of the device, so theirs are estimates, to which the painters fit them.
 */

const tableOf = (weight: 'regular' | 'bold'): Map<number, number> =>
  new Map(stretches.flatMap((stretch) => stretch[weight].map((width, at) => [stretch.first + at, width / 1000])));

const TABLES = { regular: tableOf('regular'), bold: tableOf('bold') };

/** Chinese, Japanese and Korean: square, and the same whatever stands beside them. */
export const SQUARE = /[\u2e80-\u9fff\uac00-\ud7ff\uf900-\ufaff\uff01-\uff60\uffe0-\uffe6\u{20000}-\u{3ffff}]/u;
const EMOJI = /\p{Emoji_Presentation}|\ufe0f/u;
const EMOJI_WIDTH = 1.25;

/** The first that matches counts. */
const ESTIMATES: [RegExp, number][] = [
  [/[\p{Mn}\p{Me}\p{Cf}]/u, 0],
  [/\p{Mc}/u, 0.28],
  [SQUARE, 1],
  // Arabic: the upright and the toothed letters, the wide ones, and the rest.
  [/[\u0622\u0623\u0625\u0627\u0644]/, 0.27],
  [/[\u0626\u0628\u062a\u062b\u0631\u0632\u0646\u064a\u067e\u06cc]/, 0.38],
  [/[\u0633-\u0636]/, 0.85],
  [/[\u0590-\u08ff]/, 0.53],
  [/[\u0b80-\u0d7f]/, 0.8],
  [/[\u2100-\u214f]/, 1],
  [/[\u2190-\u21ff\u27f0-\u27ff]/, 0.95],
  [/[\u25aa\u25ab\uff61-\uffdc]/, 0.5],
  [/[\u2150-\u2bff]/, 0.78],
];
const OTHER_WIDTH = 0.6;

/** A flag, or a character with its marks, its skin tone and the emoji that are joined to it. */
const LETTER =
  /\p{Regional_Indicator}{2}|[^](?:\u200d\p{Extended_Pictographic}|[\p{M}\p{Emoji_Modifier}\u200c\u200d\u{e0020}-\u{e007f}])*/gu;

/** What a reader takes for single letters. No line ends inside one. */
export const lettersOf = (text: string): string[] => text.match(LETTER) ?? [];

export function isInRoboto(text: string): boolean {
  for (let at = 0; at < text.length; at += 1) if (!TABLES.regular.has(text.charCodeAt(at))) return false;
  return true;
}

const estimate = (character: string): number => ESTIMATES.find(([kind]) => kind.test(character))?.[1] ?? OTHER_WIDTH;

function estimatedWidth(text: string, table: Map<number, number>): number {
  let sum = 0;
  for (const letter of lettersOf(text)) {
    if (EMOJI.test(letter)) sum += EMOJI_WIDTH;
    else for (const character of letter) sum += table.get(character.charCodeAt(0)) ?? estimate(character);
  }
  return sum;
}

export function widthOf(text: string, bold: boolean): number {
  const table = bold ? TABLES.bold : TABLES.regular;
  let sum = 0;
  for (let at = 0; at < text.length; at += 1) {
    const width = table.get(text.charCodeAt(at));
    if (width === undefined) return estimatedWidth(text, table);
    sum += width;
  }
  return sum;
}
