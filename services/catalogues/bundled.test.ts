import { TRACKS } from '@/domain/catalogues/catalogue';

import { BUILT_IN_IDS } from './builtIn';
import { bundledCatalogues } from './bundled';

const [processAudit, potential] = bundledCatalogues(BUILT_IN_IDS);
const questionsOf = ({ elements }) => elements.flatMap(({ questions }) => questions);
const all = questionsOf(processAudit);

test('the process audit has 60 questions in P2 to P7, 19 of them key questions', () => {
  expect(processAudit.elements.map(({ code }) => code).join(' ')).toBe('P2 P3 P4 P5 P6.1 P6.2 P6.3 P6.4 P6.5 P6.6 P7');
  expect(new Set(all.map(({ id }) => id)).size).toBe(60);
  expect(all).toHaveLength(60);
  expect(all.filter(({ isStar }) => isStar)).toHaveLength(19);
});

test('the potential analysis asks 35 of them by traffic light, and has no empty element', () => {
  expect(potential.scheme).toBe('traffic');
  expect(questionsOf(potential)).toHaveLength(35);
  for (const { id, isStar, wording } of questionsOf(potential)) {
    const twin = all.find((question) => question.id === id);
    expect([isStar, wording.de.title]).toEqual([twin.isStar, twin.wording.de.title]);
    expect([wording.de.text, wording.en.text]).toEqual([expect.stringMatching(/\?$/), expect.stringMatching(/\?$/)]);
    expect(wording.en.text).not.toBe(twin.wording.en.text);
    expect([wording.de.evidence.length, wording.en.evidence.length]).toEqual([3, 3]);
  }
  expect(potential.elements.filter(({ questions }) => questions.length === 0)).toEqual([]);
});

// Ticked evidence is stored by its position, so the lists must agree between the languages.
test.each(all.map((question) => [question.number, question]))('%s is complete in both languages', (_, question) => {
  const { de, en } = question.wording;
  for (const { title, text, keywords, typical, byTrack = {} } of [de, en]) {
    expect(title).toMatch(/\S/);
    expect(text).toMatch(/\?$/);
    expect(Object.keys(typical)).toEqual(['4', '6', '8']);
    expect(keywords.length).toBeGreaterThan(0);
    expect(Object.keys(byTrack)).toEqual(question.tracks);
  }
  for (const [german, english] of [
    [de, en],
    ...question.tracks.map((track) => [de.byTrack[track], en.byTrack[track]]),
  ]) {
    expect(Math.min(german.info.length, english.info.length)).toBeGreaterThan(80);
    expect([3, 4, 5]).toContain(german.evidence.length);
    expect(english.evidence).toHaveLength(german.evidence.length);
  }
});

test('only P3 and P4 are asked by track: 12 questions for the product and 14 for the process', () => {
  const tracked = all.filter(({ tracks }) => tracks.length > 0);
  expect(tracked).toEqual(all.filter(({ number }) => /^[34]\./.test(number)));
  expect(TRACKS.map((track) => tracked.filter(({ tracks }) => tracks.includes(track)).length)).toEqual([12, 14]);
});

test.each(['de', 'en'])('no two questions share their %s guidance', (language) => {
  expect(new Set(all.map(({ wording }) => wording[language].info)).size).toBe(60);
});

const figuresIn = (text) => text.replace(/(\d),(\d)/g, '$1.$2').match(/\d[\d.]*\d|\d/g) ?? [];
const sentencesIn = (text) => text.match(/[.?](?= |$)/g).length;

test('both languages give the same figures in their guidance, sentence for sentence', () => {
  for (const { number, wording, tracks } of [...all, ...questionsOf(potential)]) {
    const [de, en] = [wording.de, wording.en].map((own) =>
      [own, ...tracks.map((track) => own.byTrack[track])].map(({ info }) => ({
        number,
        // German has one word for a 100 per cent inspection.
        figures: figuresIn(info.replace('100 per cent', '')),
        sentences: sentencesIn(info),
      })),
    );
    expect(en).toEqual(de);
  }
});
