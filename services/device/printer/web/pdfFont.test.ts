import { execFileSync } from 'node:child_process';

import { fitsPdfFont, inPdfFont } from './pdfFont';

/** Read by PDFKit's own font library, an ES module that Jest cannot load. */
function codePointsOf(file) {
  const script = `import('fontkit').then(({ openSync }) => console.log(openSync(process.argv[1]).characterSet.join()))`;
  return new Set(execFileSync(process.execPath, ['-e', script, file], { encoding: 'utf8' }).split(',').map(Number));
}

test.each(['Regular', 'Medium'])('Roboto %s has every character that is let through', (weight) => {
  const font = codePointsOf(require.resolve(`pdfmake/build/fonts/Roboto/Roboto-${weight}.ttf`));
  const everything = Array.from({ length: 0x3000 - 0x20 }, (_, index) => String.fromCodePoint(0x20 + index));
  const drawn = new Set(everything.flatMap((character) => [...inPdfFont(character)]));
  expect([...drawn].filter((character) => !font.has(character.codePointAt(0)))).toEqual([]);
});

test('European letters and the signs of a drawing fit', () => {
  expect(fitsPdfFont('Maß ⌀ 12 ± 0,1 µm ≤ 5 °C, Győr, Mladá Boleslav, Piteşti, Тольятти, Cafe\u0301')).toBe(true);
});

test.each(['😀', '示例', '→', '★', '👩‍🔧'])('%s does not fit, and leaves a mark', (text) => {
  expect(fitsPdfFont(`a ${text} b`)).toBe(false);
  expect(inPdfFont(`a ${text} b`)).toBe('a [?] b');
});
