import { characterOf, ratingFor, startedWith } from './keys';

const press = (key, at, slotKey = 'a') => ({ key, at, slotKey });

test('0 completes a 10 only right after the 1, on the same slot', () => {
  const after = (before) => ratingFor('score0to10', press('0', 5000), before);
  expect([press('1', 4800), press('1', 4000), press('1', 4800, 'b'), press('8', 4800)].map(after)).toEqual([
    10, 0, 0, 0,
  ]);
  expect(ratingFor('traffic', press('3', 0))).toBe('red');
});

test('letters and signs are text, and named keys are not', () => {
  expect(['N', 'ß', '€', ' ', '🔧', '\t', 'Shift', 'F5'].map(characterOf).join('|')).toBe('N|ß|€| |🔧|||');
});

test('typing goes on after what the finding holds', () => {
  const typed = [startedWith('', 'N'), startedWith('Late.', 'N'), startedWith('Late\n', 'N'), startedWith('Late', ',')];
  expect(typed).toEqual(['N', 'Late. N', 'Late\nN', 'Late,']);
});
