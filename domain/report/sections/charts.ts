import { colors, printColors } from '@/config/tokens';
import { elementLines, type ElementLine } from '@/domain/audits/elementLines';
import { isStep } from '@/domain/audits/slots';
import { headingLabel, TRACKS, type Track } from '@/domain/catalogues/catalogue';
import { coverageLabel, figureLabel, ratingLabel } from '@/domain/scoring/describe';
import { LIGHTS } from '@/domain/scoring/ratings';
import { GRADE_A_FROM, GRADE_B_FROM, RULE_SETS } from '@/domain/scoring/ruleSets';
import type { Tally } from '@/domain/scoring/tally';
import { chunk } from '@/utils/collections';

import type { ChartBlock, ChartLine, ChartRow, Mark, Paint, Section } from '../blocks';
import { gradeMark, RATING_PAINTS, solid } from '../marks';
import type { Source } from '../source';
import { section } from './parts';

/** A chart is a picture, which cannot run over two pages. */
const ROWS_PER_CHART = 16;
const POOLED = solid(colors.hint);
const TRACK_PAINTS = { product: solid(colors.brand), process: { fill: printColors.secondSeries, text: colors.title } };

function percentLine(tally: Tally, { t, language }: Source, paint?: Paint, series = 0): ChartLine {
  return {
    bars:
      tally.percent === null ? [] : [{ value: tally.percent, series, paint: paint ?? gradeMark(tally.band, t).paint }],
    figure: figureLabel(tally, t, language),
    note: coverageLabel(tally, t),
  };
}

function lightsLine(tally: Tally, source: Source): ChartLine {
  const bars = LIGHTS.map((light, series) => ({ value: tally.lights[light], series, paint: RATING_PAINTS[light] }));
  return { ...percentLine(tally, source), bars: bars.filter(({ value }) => value > 0) };
}

function elementRows(source: Source, linesOf: (figures: ElementLine['figures']) => ChartLine[]): ChartRow[] {
  const { workbook, language } = source;
  const showsHeadings = workbook.catalogue.scheme === 'score0to10' && workbook.audit.kind !== 'processStep';
  return elementLines(workbook)
    .filter(({ level }) => showsHeadings || level !== 'heading')
    .map(({ heading, level, figures }) => ({
      code: heading.code,
      label: headingLabel(heading, language),
      lines: level === 'heading' ? [percentLine(figures, source, POOLED)] : linesOf(figures),
    }));
}

function percentCharts(rows: ChartRow[], legend: Mark[] = []): ChartBlock[] {
  const thresholds = [GRADE_B_FROM, GRADE_A_FROM].map((value) => ({ value, label: `${value}\u00a0%` }));
  return chunk(rows, ROWS_PER_CHART).map((some) => ({
    kind: 'chart',
    scale: 'percent',
    max: 100,
    legend,
    thresholds,
    rows: some,
  }));
}

function trackCharts(source: Source, tracks: Track[]): ChartBlock[] {
  const { t } = source;
  const rows = elementRows(source, (figures) => {
    const lines = tracks.flatMap((track, series) => {
      const own = figures.byScope?.get(track);
      return own ? [percentLine(own, source, TRACK_PAINTS[track], series)] : [];
    });
    // Where an element is judged as a whole, that is the figure which a reason quotes.
    const showsWhole = lines.length === 0 || (lines.length > 1 && RULE_SETS[figures.ruleSet].questionCountsOnce);
    return showsWhole ? [...lines, percentLine(figures, source, POOLED, tracks.length)] : lines;
  });
  return percentCharts(rows, [
    ...tracks.map((track) => ({ label: t(`audits.track.${track}`), paint: TRACK_PAINTS[track] })),
    { label: t('report.bothTracks'), paint: POOLED },
  ]);
}

function elementCharts(source: Source): ChartBlock[] {
  const { t, workbook } = source;
  const { catalogue, result } = workbook;
  const tracks = TRACKS.filter((track) => result.scopes.has(track));
  if (tracks.length > 0 && catalogue.scheme === 'score0to10') return trackCharts(source, tracks);
  const lineOf = catalogue.scheme === 'traffic' ? lightsLine : percentLine;
  const rows = elementRows(source, (figures) => [lineOf(figures, source)]);
  if (catalogue.scheme === 'score0to10') return percentCharts(rows);
  const legend = LIGHTS.map((light) => ({ label: ratingLabel(light, t), paint: RATING_PAINTS[light] }));
  const max = Math.max(...[...result.elements.values()].map(({ questions }) => questions.asked));
  return percentCharts(rows, legend).map((chart) => ({ ...chart, scale: 'count', max, thresholds: [] }));
}

export function elementsSection(source: Source): Section {
  // The cover's reasons quote an element's figure within one step, which is not the one drawn here.
  const intro = [...source.workbook.result.scopes.keys()].some(isStep) ? source.t('report.allSteps') : '';
  return section(source, 'elements', elementCharts(source), intro);
}
