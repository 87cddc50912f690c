/** Word's bullets are characters of the fonts Symbol and Wingdings, which it copies as private codes that no other font shows. */
const SIGNS: Record<string, string> = {
  '\uf02d': '–',
  '\uf06e': '■',
  '\uf06f': '□',
  '\uf071': '❑',
  '\uf076': '❖',
  '\uf0a7': '▪',
  '\uf0a8': '□',
  '\uf0b7': '•',
  '\uf0d8': '➢',
  '\uf0de': '⇒',
  '\uf0e0': '→',
  '\uf0e8': '➔',
  '\uf0f0': '⇨',
  '\uf0fb': '✗',
  '\uf0fc': '✓',
  '\uf0fd': '☒',
  '\uf0fe': '☑',
};

/** Text from Word with its bullets as ordinary characters. One that is not known becomes a plain bullet. */
export const withWordSigns = (text: string): string =>
  text.replace(/[\uf020-\uf0ff]/g, (code, at: number) => SIGNS[code] ?? (text[at + 1] === '\t' ? '•' : code));
