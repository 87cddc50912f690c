/** The rules of a series once more, with none of the app's code. */
import { hasSlot, resultOf, slotsOf } from './oracle';
import { byId, isOpen, WHOLE_AUDIT } from './world';

/** The last audit's ratings, and older ones for what it left out of its selection. */
function lastRatings(sources) {
  const last = sources.at(-1);
  const older = sources.at(-2) ? lastRatings(sources.slice(0, -1)) : last.earlier;
  const whole = slotsOf({ ...last, onlySlots: null }).map(({ key }) => key);
  const kept = Object.entries(older).filter(([key]) => whole.includes(key));
  return Object.fromEntries([...kept, ...slotsOf(last).map(({ key, rating }) => [key, rating])]);
}

/** The slot at which some audit shows the point, if that is one of those wanted. */
export const slotElsewhere = (point, world, isWanted) =>
  world.audits.flatMap(({ points }) => points).find(({ id, slot }) => id === point.id && isWanted(slot))?.slot ??
  WHOLE_AUDIT;

export function asMilestone(audit) {
  const { percent, grade } = resultOf(audit);
  return { auditId: audit.id, title: audit.title, percent, grade };
}

const seriesOf = (own, world) =>
  world.audits
    .filter(({ seriesId, kind }) => seriesId === own.seriesId && kind === own.kind)
    .sort((a, b) => a.history.length - b.history.length);

export const laterThan = (own, world) =>
  seriesOf(own, world).filter(({ history }) => history.length > own.history.length);

export function alignPoints(own, world) {
  const series = seriesOf(own, world);
  const pointCounter = Math.max(...series.map((audit) => audit.pointCounter));
  for (const audit of series) {
    audit.pointCounter = pointCounter;
    const earlier = series
      .filter(({ history }) => history.length < audit.history.length)
      .flatMap(({ points }) => points);
    for (const point of earlier.filter(({ status }) => status !== 'Done')) {
      const place = earlier.find(({ id, slot }) => id === point.id && hasSlot(audit, slot));
      if (!byId(audit.points, point.id)) audit.points.push({ ...point, slot: place?.slot ?? WHOLE_AUDIT });
    }
  }
}

export function alignSeries(own, world) {
  const completed = seriesOf(own, world).filter((audit) => !isOpen(audit));
  for (const audit of seriesOf(own, world).filter(isOpen)) {
    const sources = audit.history.map(({ auditId }) => byId(completed, auditId));
    audit.history = audit.history.map((entry, at) => ({ ...entry, ...(sources[at] && asMilestone(sources[at])) }));
    if (sources.at(-1)) audit.earlier = lastRatings(sources);
  }
  alignPoints(own, world);
}
