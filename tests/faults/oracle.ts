/** The scoring rules once more, as plainly as they can be put and with none of the app's code. */

function scopesOf({ kind, elements, tracks, steps }, question) {
  const { element } = question;
  const isProduction = element.startsWith('P6.');
  if (elements && !elements.includes(element)) return [];
  if (kind === 'processStep' && !isProduction) return [];
  if (kind === 'development' && !['P2', 'P3', 'P4'].includes(element)) return [];
  if (isProduction && steps.length > 0) return steps.map(({ id }) => id);
  const isPerTrack = ['P3', 'P4'].includes(element) && tracks.length > 0;
  return isPerTrack ? question.tracks.filter((track) => tracks.includes(track)) : [''];
}

export const slotsOf = (audit) =>
  audit.catalogue.questions
    .flatMap((question) =>
      scopesOf(audit, question).map((scope) => {
        const key = `${question.name}@${scope}`;
        return { ...question, scope, key, rating: null, ...audit.answers[key] };
      }),
    )
    .filter(({ key }) => !audit.onlySlots || audit.onlySlots.includes(key));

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

const TRACKS = ['product', 'process'];
const sum = (values) => values.reduce((all, value) => all + value, 0);
const splitBy = (slots, keyOf) =>
  [...new Set(slots.map(keyOf))].map((key) => slots.filter((slot) => keyOf(slot) === key));

function vdaPercentOf(rated) {
  const means = splitBy(rated, ({ name }) => name).map((own) =>
    Math.round((100 * sum(own.map(({ rating }) => rating))) / own.length),
  );
  return Math.round(sum(means) / (10 * means.length));
}

function vdaVerdictOf(slots, { scheme, downgrade }) {
  const rated = slots.filter(({ rating }) => rating !== null);
  const counts = { evaluated: rated.length, total: slots.length };
  if (rated.length === 0) return { ...counts, percent: null, band: null, grade: null };
  if (scheme === 'traffic') {
    const yellow = (35 * rated.filter(({ rating }) => rating === 'yellow').length) / slots.length;
    const grade = rated.some(({ rating }) => rating === 'red') || yellow > 12 ? 'Red' : yellow > 6 ? 'Yellow' : 'Green';
    return { ...counts, percent: null, band: grade, grade };
  }
  const percent = vdaPercentOf(rated);
  const band = percent >= 90 ? 'A' : percent >= 80 ? 'B' : 'C';
  const weakest = (some, keyOf) => Math.min(...splitBy(some, keyOf).map(vdaPercentOf));
  const inSteps = rated.filter(({ scope }) => scope && !TRACKS.includes(scope));
  const whole = Math.min(
    weakest(rated, ({ element }) => element.split('.')[0]),
    weakest(inSteps, ({ scope }) => scope),
  );
  const lowest = (some) => Math.min(...some.map(({ rating }) => rating));
  const lowestKey = lowest(rated.filter(({ isStar }) => isStar));
  const barsA = whole < 80 || weakest(rated, ({ element }) => element) < 80 || lowestKey === 4 || lowest(rated) === 0;
  let grade = band;
  if (downgrade && barsA && band === 'A') grade = 'B';
  if (downgrade && (whole < 70 || lowestKey === 0)) grade = 'C';
  return { ...counts, percent, band, grade };
}

export function resultOf(audit) {
  const slots = slotsOf(audit);
  const judge = audit.ruleSet === 'vda' ? vdaVerdictOf : verdictOf;
  const scopeResults = {};
  for (const name of new Set(slots.map(({ scope }) => scope).filter(Boolean))) {
    const own = slots.filter(({ scope }) => scope === name);
    const { band, ...outcome } = judge(own, audit.catalogue);
    scopeResults[name] = judge === vdaVerdictOf && TRACKS.includes(name) ? { ...outcome, grade: null } : outcome;
  }
  const answered = slots.filter(({ rating, notEvaluated }) => rating !== null || notEvaluated).length;
  return { ...judge(slots, audit.catalogue), answered, scopeResults };
}

export const isLow = (rating) => [6, 4, 0, 'yellow', 'red'].includes(rating);

export const mayComplete = (audit) =>
  slotsOf(audit).every(({ key, rating, notEvaluated, finding }) =>
    isLow(rating) ? finding || audit.inks.some(({ slot }) => slot === key) : rating !== null || notEvaluated,
  );
