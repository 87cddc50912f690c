/** The scoring rules once more, as plainly as they can be put and with none of the app's code. */

function scopesOf({ kind, tracks, steps }, question) {
  if (kind === 'processStep') return question.element.startsWith('P6.') ? steps.map(({ id }) => id) : [];
  if (kind !== 'development') return [''];
  if (question.element === 'P2') return [''];
  return ['P3', 'P4'].includes(question.element) ? question.tracks.filter((track) => tracks.includes(track)) : [];
}

export const slotsOf = (audit) =>
  audit.catalogue.questions.flatMap((question) =>
    scopesOf(audit, question).map((scope) => {
      const key = `${question.name}@${scope}`;
      return { ...question, scope, key, rating: null, ...audit.answers[key] };
    }),
  );

export const hasSlot = (audit, key) => slotsOf(audit).some((slot) => slot.key === key);

const percentOf = (rated) => Math.round((100 * rated.reduce((sum, { rating }) => sum + rating, 0)) / rated.length) / 10;

function verdictOf(slots, { scheme, downgrade }) {
  const rated = slots.filter(({ rating }) => rating !== null);
  const counts = { evaluated: rated.length, total: slots.length };
  if (rated.length === 0) return { ...counts, percent: null, band: null, grade: null };
  if (scheme === 'traffic') {
    const count = (light) => rated.filter(({ rating }) => rating === light).length;
    const grade = count('red') > 0 ? 'Red' : count('yellow') * 5 > rated.length ? 'Yellow' : 'Green';
    return { ...counts, percent: null, band: grade, grade };
  }
  const percent = percentOf(rated);
  const band = percent >= 90 ? 'A' : percent >= 80 ? 'B' : 'C';
  const weakest = Math.min(
    ...rated.map((one) =>
      percentOf(rated.filter((other) => other.element === one.element && other.scope === one.scope)),
    ),
  );
  let grade = band;
  if (downgrade && weakest < 80) grade = band === 'A' ? 'B' : 'C';
  if (downgrade && (weakest < 70 || rated.some(({ isStar, rating }) => isStar && rating === 0))) grade = 'C';
  return { ...counts, percent, band, grade };
}

export function resultOf(audit) {
  const slots = slotsOf(audit);
  const scopeResults = {};
  for (const name of new Set(slots.map(({ scope }) => scope).filter(Boolean))) {
    const own = slots.filter(({ scope }) => scope === name);
    const { band, ...outcome } = verdictOf(own, audit.catalogue);
    scopeResults[name] = outcome;
  }
  const answered = slots.filter(({ rating, notEvaluated }) => rating !== null || notEvaluated).length;
  return { ...verdictOf(slots, audit.catalogue), answered, scopeResults };
}

export const isLow = (rating) => [6, 4, 0, 'yellow', 'red'].includes(rating);

export const mayComplete = (audit) =>
  slotsOf(audit).every(({ key, rating, notEvaluated, finding }) =>
    isLow(rating) ? finding || audit.inks.some(({ slot }) => slot === key) : rating !== null || notEvaluated,
  );
