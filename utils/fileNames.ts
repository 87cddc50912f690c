/** File systems allow 255 bytes; this leaves room for what other tools add. */
const MOST_BYTES = 200;
/** Digits alone, as in a date, are no ending. */
const ENDING = /\.(?!\d+$)[a-z0-9]{1,12}$/i;
/** What some file system refuses, control characters, and the marks that can reverse how a name reads. */
const UNSAFE = /[\\/:*?"<>|\u0000-\u001f\u007f-\u009f\u202a-\u202e\u2066-\u2069]+/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;

/** "Plan.v2.pdf" is "Plan.v2" and ".pdf". The ending may be empty. */
export function splitEnding(name: string): [stem: string, ending: string] {
  const at = name.search(ENDING);
  return at > 0 ? [name.slice(0, at), name.slice(at)] : [name, ''];
}

function utf8Length(character: string): number {
  const code = character.codePointAt(0) ?? 0;
  return 1 + [0x80, 0x800, 0x10000].filter((start) => code >= start).length;
}

function cutToBytes(text: string, most: number): string {
  let bytes = 0;
  return [...text].filter((character) => (bytes += utf8Length(character)) <= most).join('');
}

const isLoneSurrogate = (character: string): boolean => character.length === 1 && /[\ud800-\udfff]/.test(character);

/** Windows drops dots and spaces at the end, and a dot in front hides a file. */
const withoutEdges = (name: string): string => /[^\s.](?:[^]*[^\s.])?/.exec(name)?.[0] ?? '';

/** A name that every file system and zip tool takes. Umlauts, spaces and the ending stay. */
export function safeFileName(name: string, fallback = 'file', mostBytes = MOST_BYTES): string {
  const whole = [...name].filter((character) => !isLoneSurrogate(character)).join('');
  const plain = whole.replace(UNSAFE, '_').normalize('NFC');
  const [stem, ending] = splitEnding(withoutEdges(plain));
  const marked = WINDOWS_DEVICE.test(stem) ? `_${stem}` : stem;
  const cut = cutToBytes(marked, mostBytes - ending.length);
  return ((cut === marked ? cut : withoutEdges(cut)) || fallback) + ending;
}

/** Names with the same key are one name to Windows and macOS. */
export const nameKey = (name: string): string => name.normalize('NFC').toLowerCase();

function numbered(path: string, number: number): string {
  const nameAt = path.lastIndexOf('/') + 1;
  const [stem, ending] = splitEnding(path.slice(nameAt));
  const tail = ` (${number})${ending}`;
  return path.slice(0, nameAt) + cutToBytes(stem, MOST_BYTES - tail.length) + tail;
}

/** Returns a function that hands out each name once: "Plan.pdf", then "Plan (2).pdf". It works on paths too. */
export function uniqueNamer(taken: Iterable<string> = []): (name: string) => string {
  const used = new Set([...taken].map(nameKey));
  return (name) => {
    let free = name;
    for (let number = 2; used.has(nameKey(free)); number += 1) free = numbered(name, number);
    used.add(nameKey(free));
    return free;
  };
}

export const uniqueName = (name: string, taken: Iterable<string>): string => uniqueNamer(taken)(name);
