import { evidenceTicked } from '@/domain/audits/answer';
import { lacksFinding } from '@/domain/audits/workbook';
import { worded } from '@/domain/catalogues/catalogue';
import { isFollowUp } from '@/domain/followUps/followUp';
import type { Photo } from '@/domain/photos/photo';
import { statusLabel } from '@/domain/points/labels';
import { isOverdue, type ListedPoint } from '@/domain/points/point';
import { ratingLabel } from '@/domain/scoring/describe';
import { isDeviation } from '@/domain/scoring/ratings';
import { chunk } from '@/utils/collections';
import { formatDay } from '@/utils/dates';
import { joinFilled, shorten } from '@/utils/text';

import type { Block, Fact, FindingBlock, Picture, PrintedPoint, Section } from '../blocks';
import { markCell, ratingMark } from '../marks';
import type { Entry, Source } from '../source';
import { isRepeated } from './followUp';
import { filled, paragraphs, questionCell, section, table } from './parts';

export const PHOTOS_PER_ROW = 2;
const FINDINGS_ON_COVER = 3;
const EXCERPT_LENGTH = 240;

/** The flattened photo and its reduced copy, never its base. */
function pictureOf({ id, file, reportFile, width, height, caption }: Photo, { t, released }: Source): Picture {
  const label = t('report.photo', { number: released.get(id)?.number });
  return { file: reportFile, largeFile: file, width, height, label, caption: caption.trim() };
}

function lastTime({ slot }: Entry, { t, workbook }: Source): string {
  const before = workbook.earlier.get(slot.key);
  if (!before) return '';
  if (before.rating !== null) return ratingLabel(before.rating, t);
  if (before.notYetDue) return t('scoring.notYetDue');
  return before.notEvaluated ? t('scoring.notEvaluated') : '';
}

function referencesOf(entry: Entry, source: Source, documentNames: Map<string, string>): Fact[] {
  const { t, language } = source;
  const seen = evidenceTicked('seen', entry.slot, entry.answer, language);
  return filled([
    { label: t('report.evidenceSeen'), value: seen.join('; ') },
    { label: t('report.documents'), value: entry.documentIds.map((id) => documentNames.get(id)).join(', ') },
    {
      label: t(isFollowUp(source.workbook.audit) ? 'followUps.lastTime' : 'report.lastTime'),
      value: lastTime(entry, source),
    },
  ]);
}

function printedPoint(point: ListedPoint, photos: Picture[], { t, language, today }: Source): PrintedPoint {
  const status = [
    statusLabel(point.status, t),
    isOverdue(point, today) && t('points.overdue'),
    point.effect && t(`points.effect.${point.effect}`),
  ];
  const facts = [
    { label: t('points.field.owner'), value: point.owner.trim() || '–' },
    { label: t('points.field.dueDate'), value: point.dueDate ? formatDay(point.dueDate, language) : '–' },
    { label: t('points.field.status'), value: joinFilled(status, ', ') },
  ];
  return { label: t('points.numbered', { seq: point.seq }), text: point.description.trim(), facts, photos };
}

function findingText({ slot, answer, inks }: Entry, { t, workbook }: Source): string {
  if (lacksFinding(workbook, slot.key)) return t('report.findingMissing');
  return answer.finding.trim() || (isDeviation(answer.rating) && inks.length === 0 ? t('report.noRemark') : '');
}

function findingBlock(entry: Entry, source: Source, documentNames: Map<string, string>): FindingBlock {
  const { t, language, released, pointOfPhoto } = source;
  const { slot, number, answer, scope, inks, photos, points } = entry;
  const { title, text } = worded(slot.question, language);
  const printed = photos.filter(({ id }) => released.get(id)?.number);
  const picturesOf = (pointId?: string): Picture[] =>
    printed.filter(({ id }) => pointOfPhoto.get(id) === pointId).map((photo) => pictureOf(photo, source));
  const more = photos.length - printed.length;
  const element = title ? '' : joinFilled([slot.element.code, worded(slot.element, language).title], ' ');
  return {
    kind: 'finding',
    mark: ratingMark(answer, t),
    title: `${number} ${title || text}`,
    tags: joinFilled(
      [
        element,
        scope,
        slot.question.isStar && t('scoring.keyQuestion'),
        isRepeated(entry, source) && t('followUps.repeated'),
      ],
      ' · ',
    ),
    question: title ? text : '',
    text: findingText(entry, source),
    inks: inks.map(({ file, width, height }) => ({ file, width, height, label: t('report.handwriting'), caption: '' })),
    references: referencesOf(entry, source, documentNames),
    photos: picturesOf(),
    points: points.map((point) => printedPoint(point, picturesOf(point.id), source)),
    morePhotos: more > 0 ? t('report.morePhotos', { count: more }) : '',
  };
}

const deviationsOf = ({ findings }: Source): Entry[] => findings.filter(({ answer }) => isDeviation(answer.rating));

export function mainFindingsSection(source: Source): Section {
  const { t } = source;
  const columns = [
    { label: t('report.column.score'), width: 12, centred: true },
    { label: t('report.column.question'), width: 27 },
    { label: t('report.column.finding'), width: 61 },
  ];
  const rows = deviationsOf(source)
    .slice(0, FINDINGS_ON_COVER)
    .map((entry) => {
      const question = questionCell(entry, source);
      return [
        markCell(ratingMark(entry.answer, t)),
        { ...question, text: shorten(question.text, EXCERPT_LENGTH / 3), strong: true },
        { text: shorten(findingText(entry, source), EXCERPT_LENGTH) || t('report.handwriting') },
      ];
    });
  return section(source, 'mainFindings', table(columns, rows));
}

export function findingSections(source: Source): Section[] {
  const { t, findings, documents, released } = source;
  const documentNames = new Map(documents.map(({ id, name }) => [id, name]));
  const blocksOf = (entries: Entry[]): Block[] => entries.map((entry) => findingBlock(entry, source, documentNames));
  const deviations = deviationsOf(source);
  const others = findings.slice(deviations.length);
  const ofAudit = [...released.values()].filter(({ slot }) => !slot).map(({ photo }) => pictureOf(photo, source));
  return [
    deviations.length > 0
      ? section(source, 'findings', blocksOf(deviations), t('report.worstFirst'))
      : section(source, 'findings', paragraphs([t('report.noFindings')])),
    section(source, 'goodPractice', blocksOf(others.filter(({ answer }) => answer.rating !== null))),
    section(source, 'remarks', blocksOf(others.filter(({ answer }) => answer.rating === null))),
    section(
      source,
      'photos',
      chunk(ofAudit, PHOTOS_PER_ROW).map((photos): Block => ({ kind: 'photos', photos })),
    ),
  ];
}
