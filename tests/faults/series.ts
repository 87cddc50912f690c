/** The rules of a series once more, with none of the app's code. */
import { hasSlot, resultOf, slotsOf } from './oracle';
import { byId, isOpen, WHOLE_AUDIT } from './world';

const ratingsOf = (audit) => Object.fromEntries(slotsOf(audit).map(({ key, rating }) => [key, rating]));

export function asMilestone(audit) {
  const { percent, grade } = resultOf(audit);
  return { auditId: audit.id, percent, grade };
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
    audit.history = audit.history.map((entry, at) => (sources[at] ? asMilestone(sources[at]) : entry));
    if (sources.at(-1)) audit.earlier = ratingsOf(sources.at(-1));
  }
  alignPoints(own, world);
}
