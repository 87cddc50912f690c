import { bundledCatalogues } from '@/services/catalogues/bundled';

import { guidanceOf, listSlots } from './slots';

const [process, potential] = bundledCatalogues({ process: 'process', potential: 'potential' });
const slotsOf = (kind, rest = {}, catalogue = process) =>
  listSlots({ kind, tracks: [], steps: [], ...rest }, catalogue);
const steps = ['Pressing', 'Welding'].map((name) => ({ id: name, name }));
const SERIES = ['P5', 'P6.1', 'P6.2', 'P6.3', 'P6.4', 'P6.5', 'P6.6', 'P7'];

test.each([
  ['a process audit', slotsOf('process'), 60],
  ['a potential analysis', slotsOf('potential', {}, potential), 35],
  ['both tracks', slotsOf('development', { tracks: ['product', 'process'] }), 33],
  ['the product track', slotsOf('development', { tracks: ['product'] }), 19],
  ['the process track', slotsOf('development', { tracks: ['process'] }), 21],
  ['two steps', slotsOf('processStep', { steps }), 52],
  ['P5, P7, and P6 for two steps', slotsOf('process', { steps, elements: SERIES }), 65],
  ['everything for both tracks and two steps', slotsOf('process', { steps, tracks: ['product', 'process'] }), 98],
  ['a scope narrowed to two slots', slotsOf('process', { steps, onlySlots: ['5.1@', '6.1.1@Welding', '6.1.1@'] }), 2],
])('%s has its number of distinct slots', (_name, slots, count) => {
  expect([slots.length, new Set(slots.map(({ key }) => key)).size]).toEqual([count, count]);
});

test('a development audit asks P2 once, and the tracks of a question one after the other', () => {
  const keys = slotsOf('development', { tracks: ['process', 'product'] }).map(({ key }) => key);
  expect(keys.slice(6, 10)).toEqual(['2.7@', '3.1@product', '3.1@process', '3.2@product']);
  expect(keys.filter((key) => key.startsWith('4.6'))).toEqual(['4.6@process']);
});

test('a process-step audit finishes one step before the next', () => {
  expect(
    slotsOf('processStep', { steps })
      .slice(25, 27)
      .map(({ key }) => key),
  ).toEqual(['6.6.4@Pressing', '6.1.1@Welding']);
});

test('a mixed audit asks its steps where P6 stands', () => {
  const keys = slotsOf('process', { steps, elements: SERIES }).map(({ key }) => key);
  expect([6, 7, 33, 58, 59].map((at) => keys[at])).toEqual([
    '5.7@',
    '6.1.1@Pressing',
    '6.1.1@Welding',
    '6.6.4@Welding',
    '7.1@',
  ]);
});

test('each track has its own guidance', () => {
  const pair = slotsOf('development', { tracks: ['product', 'process'] }).filter(
    ({ questionId }) => questionId === '4.1',
  );
  expect(pair.map((slot) => guidanceOf(slot, 'en').evidence.join())).toEqual([
    expect.stringMatching(/design FMEA/i),
    expect.stringMatching(/process FMEA/i),
  ]);
});
