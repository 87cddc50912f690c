import { limits } from '@/config/limits';
import { lacksFinding } from '@/domain/audits/workbook';
import { worded } from '@/domain/catalogues/catalogue';
import type { Photo } from '@/domain/photos/photo';
import { ratingLabel } from '@/domain/scoring/describe';
import { isLow } from '@/domain/scoring/ratings';
import { chunk } from '@/utils/collections';
import { joinFilled, shorten } from '@/utils/text';

import type { Block, Fact, FindingBlock, Picture, Section } from '../blocks';
import { markCell, ratingMark } from '../marks';
import type { Entry, Source } from '../source';
import { paragraphs, questionCell, section, table } from './parts';

export const PHOTOS_PER_ROW = 2;
const FINDINGS_ON_COVER = 3;
const EXCERPT_LENGTH = 240;

/** Only the reduced copy of the flattened photo, never its base. */
function pictureOf({ id, reportFile, width, height, caption }: Photo, { t, released }: Source): Picture {
  const label = t('report.photo', { number: released.get(id)?.number });
  return { file: reportFile, width, height, label, caption: caption.trim() };
}

function lastTime({ slot }: Entry, { t, workbook }: Source): string {
  const before = workbook.earlier.get(slot.key);
  if (!before) return '';
  if (before.rating !== null) return ratingLabel(before.rating, t);
  if (before.notYetDue) return t('scoring.notYetDue');
  return before.notEvaluated ? t('scoring.notEvaluated') : '';
}

function referencesOf(entry: Entry, source: Source, documentNames: Map<string, string>): Fact[] {
  const { t } = source;
  const references = [
    { label: t('report.column.points'), value: entry.points.map(({ seq }) => t('points.number', { seq })).join(', ') },
    { label: t('report.documents'), value: entry.documentIds.map((id) => documentNames.get(id)).join(', ') },
    { label: t('report.lastTime'), value: lastTime(entry, source) },
  ];
  return references.filter(({ value }) => value);
}

const findingText = ({ slot, answer }: Entry, { t, workbook }: Source): string =>
  lacksFinding(workbook, slot.key) ? t('report.findingMissing') : answer.finding.trim();

function findingBlock(entry: Entry, source: Source, documentNames: Map<string, string>): FindingBlock {
  const { t, language } = source;
  const { slot, answer, scope, inks, photos } = entry;
  const { title, text } = worded(slot.question, language);
  const more = photos.length - limits.reportPhotosPerSlot;
  const element = title ? '' : joinFilled([slot.element.code, worded(slot.element, language).title], ' ');
  return {
    kind: 'finding',
    mark: ratingMark(answer, t),
    title: `${slot.question.number} ${title || text}`,
    tags: joinFilled([element, scope, slot.question.isStar && t('scoring.keyQuestion')], ' · '),
    question: title ? text : '',
    text: findingText(entry, source),
    inks: inks.map(({ file, width, height }) => ({ file, width, height, label: t('report.handwriting'), caption: '' })),
    references: referencesOf(entry, source, documentNames),
    photos: photos.slice(0, limits.reportPhotosPerSlot).map((photo) => pictureOf(photo, source)),
    morePhotos: more > 0 ? t('report.morePhotos', { count: more }) : '',
  };
}

const lowFindings = ({ findings }: Source): Entry[] => findings.filter(({ answer }) => isLow(answer.rating));

export function mainFindingsSection(source: Source): Section {
  const { t } = source;
  const columns = [
    { label: t('report.column.score'), width: 12, centred: true },
    { label: t('report.column.question'), width: 27 },
    { label: t('report.column.finding'), width: 61 },
  ];
  const rows = lowFindings(source)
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
  const blocks = findings.map((entry) => findingBlock(entry, source, documentNames));
  const low = blocks.slice(0, lowFindings(source).length);
  const ofAudit = [...released.values()].filter(({ slot }) => !slot).map(({ photo }) => pictureOf(photo, source));
  return [
    low.length > 0
      ? section(source, 'findings', low, t('report.worstFirst'))
      : section(source, 'findings', paragraphs([t('report.noFindings')])),
    section(source, 'remarks', blocks.slice(low.length)),
    section(
      source,
      'photos',
      chunk(ofAudit, PHOTOS_PER_ROW).map((photos): Block => ({ kind: 'photos', photos })),
    ),
  ];
}
