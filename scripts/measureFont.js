const fs = require('node:fs');
const path = require('node:path');

const vendorFiles = require('./vendorFiles');

const TABLE = path.join(__dirname, '../domain/report/pages/robotoWidths.json');

/** Marks need shaping, and the others have no look of their own. */
const LEFT_OUT = /[\p{M}\p{C}\p{Zl}\p{Zp}\ufffc]/u;

/** For each stretch of code points that both weights have: its first one, and the widths in thousandths of the size. */
async function measureFont() {
  const { openSync } = await import('fontkit');
  const [regular, bold] = ['Regular', 'Medium'].map((weight) =>
    openSync(require.resolve(vendorFiles[`Roboto-${weight}.ttf`])),
  );
  const widthIn = (font, code) => Math.round((font.glyphForCodePoint(code).advanceWidth * 1000) / font.unitsPerEm);
  const stretches = [];
  for (let code = 0; code < 0xffff; code += 1) {
    if (LEFT_OUT.test(String.fromCharCode(code)) || ![regular, bold].every((font) => font.hasGlyphForCodePoint(code)))
      continue;
    const last = stretches.at(-1);
    if (!last || last.first + last.regular.length < code) stretches.push({ first: code, regular: [], bold: [] });
    stretches.at(-1).regular.push(widthIn(regular, code));
    stretches.at(-1).bold.push(widthIn(bold, code));
  }
  return stretches;
}

measureFont().then((stretches) => {
  const json = JSON.stringify(stretches);
  if (process.argv.includes('--print')) console.log(json);
  else fs.writeFileSync(TABLE, json);
});
