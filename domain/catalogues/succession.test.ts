import { withIds } from './succession';

/** From "A 1 Text", which is also the question's id. */
const catalogue = (lines) =>
  [...new Set(lines.map((line) => line.split(' ')[0]))].map((code) => ({
    code,
    questions: lines
      .filter((line) => line.startsWith(`${code} `))
      .map((line) => ({ id: line, number: line.split(' ')[1], text: line.split(' ').slice(2).join(' ') })),
  }));

test.each([
  ['one is inserted', ['A 1 x', 'A 2 y'], ['A 1 n', 'A 2 x', 'A 3 y'], ['new', 'A 1 x', 'A 2 y']],
  ['one is removed', ['A 1 x', 'A 2 y'], ['A 1 y'], ['A 2 y']],
  ['two swap', ['A 1 x', 'A 2 y'], ['A 1 y', 'A 2 x'], ['A 2 y', 'A 1 x']],
  ['one is reworded', ['A 1 x', 'A 2 y'], ['A 1 x', 'A 2 z'], ['A 1 x', 'A 2 y']],
  ['case and spacing change', ['A 1 x y'], ['B 7 X  Y'], ['A 1 x y']],
  ['one is reworded in a renamed element', ['A 1.1 x'], ['B 1.1 z'], ['A 1.1 x']],
  ['elements repeat a text', ['A 1 x', 'B 1 x'], ['B 2 x', 'A 2 x'], ['B 1 x', 'A 1 x']],
  ['a text is doubled', ['A 2 x'], ['A 1 x', 'A 2 x'], ['new', 'A 2 x']],
  ['each element counts from 1', ['A 1 x', 'B 1 y'], ['A 1 x', 'C 1 z'], ['A 1 x', 'new']],
])('questions find their predecessors when %s', (_, before, after, expected) => {
  const elements = withIds(catalogue(after), catalogue(before), () => 'new');
  expect(elements.flatMap(({ questions }) => questions.map(({ id }) => id))).toEqual(expected);
});
