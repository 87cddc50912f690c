import { formatDay, isDay, isPlausibleDay } from './dates';
import { formatBytes, formatPercent } from './numbers';
import { compareText } from './text';

test('numbers and dates take the language’s form', () => {
  expect([formatPercent(80, 'de'), formatPercent(93.4, 'en')]).toEqual(['80,0\u00a0%', '93.4\u00a0%']);
  expect([formatDay('2027-01-06', 'de'), formatDay('2027-01-06', 'en')]).toEqual(['06.01.2027', '6 Jan 2027']);
  expect([0, 1536 * 1024, 250 * 2 ** 20].map((bytes) => formatBytes(bytes, 'de'))).toEqual([
    '0\u00a0B',
    '1,5\u00a0MB',
    '250\u00a0MB',
  ]);
});

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '0027-01-06', '6.1.2027'].map(isDay)).toEqual([true, false, false, false]);
});

test('sorting follows the language, not the code points', () => {
  expect(['Zug', 'Öl', 'auge', 'Ofen'].sort(compareText('de'))).toEqual(['auge', 'Ofen', 'Öl', 'Zug']);
});

test('an entered day is one that exists, in a plausible year', () => {
  const days = ['1990-01-01', '2099-12-31', '1026-01-06', '2206-01-06', '20270-01-06', '2027-04-31', ''];
  expect(days.filter(isPlausibleDay)).toEqual(['1990-01-01', '2099-12-31']);
});
