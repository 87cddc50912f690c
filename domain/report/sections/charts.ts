import { colors, printColors } from '@/config/tokens';
import { isTrack } from '@/domain/audits/slots';
import { headingLabel, TRACKS, type Heading } from '@/domain/catalogues/catalogue';
import { coverageLabel, figureLabel, ratingLabel } from '@/domain/scoring/describe';
import { LIGHTS } from '@/domain/scoring/ratings';
import { GRADE_A_FROM, GRADE_B_FROM, type Tally } from '@/domain/scoring/tally';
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

function headingRow(heading: Heading, lines: ChartLine[], { language }: Source): ChartRow {
  return { code: heading.code, label: headingLabel(heading, language), lines };
}

function elementRows(source: Source, linesOf: (code: string) => ChartLine[]): ChartRow[] {
  const { audit, catalogue, result } = source.workbook;
  const asked = catalogue.elements.filter(({ code }) => result.elements.has(code));
  const showsGroups = catalogue.scheme === 'score0to10' && audit.kind !== 'processStep';
  return asked.flatMap((element, index) => {
    const row = headingRow(element, linesOf(element.code), source);
    const { group } = element;
    const pooled = showsGroups && group?.code !== asked[index - 1]?.group?.code && result.groups.get(group?.code ?? '');
    return group && pooled ? [headingRow(group, [percentLine(pooled, source, POOLED)], source), row] : [row];
  });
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

function trackCharts(source: Source): ChartBlock[] {
  const { t, workbook } = source;
  const tracks = TRACKS.filter((track) => workbook.audit.tracks.includes(track));
  const rows = elementRows(source, (code) => {
    const byScope = workbook.result.elements.get(code)?.byScope;
    return [...tracks, ''].flatMap((scope, series) => {
      const tally = byScope?.get(scope);
      return tally ? [percentLine(tally, source, isTrack(scope) ? TRACK_PAINTS[scope] : POOLED, series)] : [];
    });
  });
  return percentCharts(rows, [
    ...tracks.map((track) => ({ label: t(`audits.track.${track}`), paint: TRACK_PAINTS[track] })),
    { label: t('report.bothTracks'), paint: POOLED },
  ]);
}

function elementCharts(source: Source): ChartBlock[] {
  const { t, workbook } = source;
  const { audit, catalogue, result } = workbook;
  if (audit.kind === 'development') return trackCharts(source);
  const lineOf = catalogue.scheme === 'traffic' ? lightsLine : percentLine;
  const rows = elementRows(source, (code) => [lineOf(result.elements.get(code) as Tally, source)]);
  if (catalogue.scheme === 'score0to10') return percentCharts(rows);
  const legend = LIGHTS.map((light) => ({ label: ratingLabel(light, t), paint: RATING_PAINTS[light] }));
  const max = Math.max(...[...result.elements.values()].map(({ total }) => total));
  return percentCharts(rows, legend).map((chart) => ({ ...chart, scale: 'count', max, thresholds: [] }));
}

export function elementsSection(source: Source): Section {
  // The cover's reasons quote an element's figure within one step, which is not the one drawn here.
  const intro = source.workbook.audit.kind === 'processStep' ? source.t('report.allSteps') : '';
  return section(source, 'elements', elementCharts(source), intro);
}
