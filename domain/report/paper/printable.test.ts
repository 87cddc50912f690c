import { printable } from './printable';

test.each([
  ['marks of direction', 'Ring \u202a+49 1\u202c on \u200e03/\u200f02 \u2066x\u2069', 'Ring +49 1 on 03/02 x'],
  ['idle joiners and hyphens', '\ufeffbin\u2060 7, Auf\u200ctrags\u00adnum\u200bmer', 'bin 7, Auftragsnummer'],
  ['control characters and half an emoji', 'a\0b\x1bc\ud83d', 'abc'],
  ['line breaks', 'a\r\nb\vc\u2028d', 'a\nb\nc\nd'],
  ['a loose accent', 'Cafe\u200c\u0301', 'Café'],
  ['Word’s bullets', '\uf0b7\ta\n\uf0a7\tb\n\uf0d8\tc\n\uf0fc\td\n\uf046\te', '•\ta\n▪\tb\n➢\tc\n✓\td\n•\te'],
])('%s print as a field shows them', (_, text, expected) => expect(printable(text)).toBe(expected));

test.each(['👩‍🔧', '❤️‍🔥', 'می\u200cشود', 'क्\u200dष'])('%s keeps the joiner that shapes it', (text) => {
  expect(printable(text)).toBe(text);
});
