import { isStep } from '@/domain/audits/slots';
import { groupBy } from '@/utils/collections';

import type { Grade, Score } from './ratings';
import { mostWithin, RULE_SETS, type Area, type Effect, type Share } from './ruleSets';
import { tally, yellowLimit, type ScoredItem, type ScoringRules, type Tally } from './tally';

/** An element, a track or step, or an element within one. What does not apply is empty. */
export interface Place {
  element: string;
  scope: string;
}

export type DowngradeReason = Place & { effect: Effect } & (
    | { kind: 'weakArea'; percent: number; below: number }
    | { kind: 'lowScore'; question: string; isStar: boolean; score: Score }
  );

export interface Verdict extends Tally {
  grade: Grade | null;
  /** Why `grade` is lower than `band`; empty where it is not. */
  reasons: DowngradeReason[];
  /** Whether the rule set finds too few questions evaluated. */
  incomplete: boolean;
  /** Where that is so. Lights are counted over the whole, and name no place. */
  incompleteIn: Place[];
}

const PLACES: Record<Area, (item: ScoredItem) => Place | null> = {
  elementInScope: ({ element, scope }) => ({ element, scope }),
  wholeElement: ({ element, group }) => ({ element: group ?? element, scope: '' }),
  part: ({ element, group }) => (group === null ? null : { element, scope: '' }),
  step: ({ scope }) => (isStep(scope) ? { element: '', scope } : null),
};

interface AreaFigures {
  area: Area;
  place: Place;
  figures: Tally;
}

/** The figures of every area that the rule set looks at. */
function measureAreas(items: readonly ScoredItem[], rules: ScoringRules): AreaFigures[] {
  const { areaLimits, unrated } = RULE_SETS[rules.ruleSet];
  return [...new Set([...areaLimits, unrated].flatMap(({ areas }) => areas))].flatMap((area) => {
    const byPlace = groupBy(items, (item) => {
      const place = PLACES[area](item);
      return place && `${place.element}\n${place.scope}`;
    });
    return [...byPlace.values()].flatMap((own) => {
      const place = PLACES[area](own[0] as ScoredItem);
      return place ? [{ area, place, figures: tally(own, rules) }] : [];
    });
  });
}

function findTriggers(items: readonly ScoredItem[], areas: AreaFigures[], rules: ScoringRules): DowngradeReason[] {
  const { scoreLimits, areaLimits } = RULE_SETS[rules.ruleSet];
  const triggers: DowngradeReason[] = [];
  for (const { element, scope, question, isStar, rating, notEvaluated } of items) {
    const limit = !notEvaluated && scoreLimits.find(({ keyOnly, score }) => score === rating && (isStar || !keyOnly));
    if (!limit) continue;
    triggers.push({ kind: 'lowScore', element, scope, question, isStar, score: limit.score, effect: limit.effect });
  }
  for (const { area, place, figures } of areas) {
    const { percent } = figures;
    if (percent === null) continue;
    const limit = areaLimits.find(({ areas: judged, below }) => judged.includes(area) && percent < below);
    if (limit) triggers.push({ kind: 'weakArea', ...place, percent, below: limit.below, effect: limit.effect });
  }
  return triggers;
}

/** What an effect makes of each grade that it lowers. */
const LOWERED: Record<Effect, Partial<Record<Grade, Grade>>> = {
  oneLower: { A: 'B', B: 'C' },
  atBestB: { A: 'B' },
  gradeC: { A: 'C', B: 'C' },
};

const lacksRatings = ({ questions: { due, evaluated } }: Tally, allowed: Share): boolean =>
  due - evaluated > mostWithin(allowed, due);

/** Yellows alone can bar an audit or a step, but never an element, whose few questions would get there at once. */
function judgeLights(figures: Tally): Verdict {
  const band = figures.lights.yellow > yellowLimit(figures, 'yellowUpTo') ? 'Red' : figures.band;
  const incomplete = lacksRatings(figures, RULE_SETS[figures.ruleSet].unrated.lights);
  return { ...figures, band, grade: band, reasons: [], incomplete, incompleteIn: [] };
}

export const ungraded = (figures: Tally): Verdict => ({
  ...figures,
  band: null,
  grade: null,
  reasons: [],
  incomplete: false,
  incompleteIn: [],
});

/** Grades an audit, a track or a step over its own slots. */
export function judge(items: readonly ScoredItem[], rules: ScoringRules): Verdict {
  const figures = tally(items, rules);
  const { band } = figures;
  if (band === null) return ungraded(figures);
  if (rules.scheme === 'traffic') return judgeLights(figures);

  const areas = measureAreas(items, rules);
  const triggers = rules.downgrade ? findTriggers(items, areas, rules) : [];
  const severe = triggers.filter(({ effect }) => effect === 'gradeC');
  const reasons = [...severe, ...triggers.filter(({ effect }) => effect !== 'gradeC')].filter(
    ({ effect }) => LOWERED[effect][band],
  );
  const { unrated } = RULE_SETS[rules.ruleSet];
  const incompleteIn = areas
    .filter((one) => unrated.areas.includes(one.area) && lacksRatings(one.figures, unrated.perArea))
    .map(({ place }) => place);
  const grade = (reasons[0] && LOWERED[reasons[0].effect][band]) ?? band;
  return { ...figures, grade, reasons, incomplete: incompleteIn.length > 0, incompleteIn };
}
