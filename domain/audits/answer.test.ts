import { BLANK_ANSWER, sameAs } from './answer';

test.each([
  ['Typed here', '', 'Typed here'],
  ['', 'Typed there', 'Typed there'],
  ['Typed here', 'Typed there', 'Typed here\nTyped there'],
  ['No plan', 'No plan for line 8', 'No plan for line 8'],
])('"Same as other track" makes of %j and %j the finding %j, also the second time', (own, other, finding) => {
  const copy = (text) =>
    sameAs({ ...BLANK_ANSWER, rating: 6, finding: other }, { ...BLANK_ANSWER, finding: text, reason: 'Kept' });
  expect(copy(own)).toMatchObject({ rating: 6, finding, reason: 'Kept' });
  expect(copy(finding).finding).toBe(finding);
});
