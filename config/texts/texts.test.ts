import { translator } from '.';
import { subjects } from './subjects';

function flatten(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].filter((name) => name !== '{{count}}').sort();

describe.each(Object.entries(subjects))('%s', (_name, { en, de }) => {
  test('has every text in both languages, with the same placeholders', () => {
    const shape = (texts) => Object.fromEntries(flatten(texts).map(([key, text]) => [key, placeholders(text)]));
    expect(shape(de)).toEqual(shape(en));
    expect([...flatten(de), ...flatten(en)].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has no sentence left in English', () => {
    const german = Object.fromEntries(flatten(de));
    const untranslated = flatten(en).filter(
      ([key, text]) => german[key] === text && text.replace(/{{\w+}}/g, '').match(/\p{L}+/gu)?.length > 3,
    );
    expect(untranslated).toEqual([]);
  });
});

test('a user’s text goes into a message as it is', () => {
  const title = '<b>{{title}}</b> $t(common.save) $& $1';
  expect(translator('en')('audits.deleteTitle', { title })).toBe(`Delete “${title}”?`);
});

test('a user’s text cannot take the place of another value', () => {
  expect(translator('en')('scoring.lowKeyQuestion', { question: '{{score}}', score: 0 })).toBe(
    'Key question {{score}} scored 0.',
  );
});
