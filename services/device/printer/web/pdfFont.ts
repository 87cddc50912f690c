/** What the PDF's Roboto has: Latin, Greek, Cyrillic, and the common signs. */
const DRAWABLE = [
  '\t\n -~\u00a0-\u017f\u018f\u0192\u01a0\u01a1\u01af\u01b0\u01fa-\u01ff\u0218-\u021b\u0259\u02bc\u02c6\u02c7\u02d8-\u02dd',
  '\u0384-\u038a\u038c\u038e-\u03a1\u03a3-\u03ce\u0400-\u0482\u048a-\u0513\u1e80-\u1e85\u1e9e\u1ea0-\u1ef9',
  '\u2000-\u200b\u2010\u2011\u2013-\u2015\u2017-\u201e\u2020-\u2022\u2025-\u2027\u2030\u2032\u2033\u2039\u203a\u2044',
  '\u2070\u2074-\u208e\u20a6-\u20ac\u20b9\u20ba\u20bd\u2113\u2116\u2122\u2126\u215b-\u215e',
  '\u2202\u2206\u220f\u2211\u2212\u221a\u221e\u222b\u2248\u2260\u2264\u2265\u25a0\u25ca\u25cb\u25cf',
].join('');

/** These have a twin in the font that no reader can tell from them. */
const TWINS: Record<string, string> = { '\u202f': '\u00a0', '\u2012': '\u2013', '\u2205': 'Ø', '\u2300': 'Ø' };

const MISSING = new RegExp(`[^${DRAWABLE}]+`, 'gu');
const HAS_TWIN = new RegExp(`[${Object.keys(TWINS).join('')}]`, 'g');

const withTwins = (text: string): string => text.normalize('NFC').replace(HAS_TWIN, (found) => TWINS[found] as string);

export const fitsPdfFont = (text: string): boolean => withTwins(text).search(MISSING) < 0;

export const inPdfFont = (text: string): string => withTwins(text).replace(MISSING, '[?]');
