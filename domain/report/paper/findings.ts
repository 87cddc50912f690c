import { colors } from '@/config/tokens';
import type { Size } from '@/domain/drawing/geometry';
import { chunk } from '@/utils/collections';
import { joinFilled, shorten } from '@/utils/text';

import type { BlockOf, Fact, FindingBlock, Picture, PrintedPoint, SignatureLine } from '../blocks';
import { PHOTOS_PER_ROW } from '../sections/findings';
import {
  evenly,
  fitted,
  grid,
  keep,
  lead,
  line,
  padded,
  picture,
  SMALL,
  strong,
  td,
  type Child,
  type GridCell,
  type Look,
  type Span,
} from './boxes';
import { CONTENT_WIDTH, TABLE_LOOKS } from './sheet';

const MARK_WIDTH = 8;
/** A finding's text and pictures start below its title. */
const INDENT = (CONTENT_WIDTH * MARK_WIDTH) / 100 + TABLE_LOOKS.ruled.padX;
const PHOTO_BOX = { width: 222, height: 167 };
const INK_BOX = { width: 440, height: 190 };
/** Brings writing on the pad down to the size of writing on paper. */
const INK_POINTS_PER_PIXEL = 0.3;
const SIGNATURE_BOX = { width: 145, height: 52 };

/** Text up to this length stays on a page with the first photos, and stands beside a single one. */
const SHORT_TEXT = 600;
/** Longer text may run over the end of a page, since moving it whole would leave much of that page empty. */
const KEPT_TEXT = 1200;
const REMINDER_LENGTH = 100;

/** Columns of equal width, right of the marks. */
function indented(columns: Child[], count = columns.length): Child {
  const margin = (INDENT / CONTENT_WIDTH) * 100;
  const widths = [margin, ...evenly(count).map((width) => width - margin / count)];
  const cells = columns.map((content) => td({}, content));
  return grid({ look: 'bare', widths, top: 5 }, [[td({}), ...padded(cells, count)]]);
}

const captioned = (photo: Picture): Child => [
  picture(photo, photo.label, PHOTO_BOX),
  line([strong(photo.label), photo.caption && `: ${photo.caption}`], { ...SMALL, top: 2, right: 8 }),
];

const inkBox = ({ width }: Picture): Size => ({
  ...INK_BOX,
  width: Math.min(INK_BOX.width, width * INK_POINTS_PER_PIXEL),
});

const photoRow = (photos: Picture[]): Child => indented(photos.map(captioned), PHOTOS_PER_ROW);

function findingHead({ mark, title, tags, question }: FindingBlock): Child {
  const size = mark.label.length > 2 ? 9 : 13;
  return grid({ look: 'ruled', widths: [MARK_WIDTH, 100 - MARK_WIDTH], top: 10 }, [
    [
      td({ paint: mark.paint, align: 'center', middle: true, bold: true, size }, line(mark.label)),
      td(
        { paint: { fill: colors.inset, text: colors.title }, middle: true },
        line([strong(title), tags && ` · ${tags}`], { size: 9.5 }),
        line(question, { size: 8, color: colors.body }),
      ),
    ],
  ]);
}

const inLine = (facts: Fact[]): (string | false | Span)[][] =>
  facts.map(({ label, value }, index) => [index > 0 && ' · ', strong(`${label}: `), value]);

/** It stays with its first photos. A point that only repeats the finding is not printed twice. */
function pointBoxes({ label, text, facts, photos }: PrintedPoint, finding: FindingBlock): Child {
  const margin = (INDENT / CONTENT_WIDTH) * 100;
  const words = td(
    { paint: { fill: colors.page, text: colors.title } },
    line([strong(label), text !== finding.text && `: ${text}`], { left: 3 }),
    line(inLine(facts), { size: 8, color: colors.body, left: 3 }),
  );
  const box = grid({ look: 'tiles', widths: [margin, 100 - margin], top: 4 }, [[td({}), words]]);
  const [firstRow, secondRow] = chunk(photos, PHOTOS_PER_ROW).map(photoRow);
  return [text.length <= KEPT_TEXT ? keep(box, firstRow) : [box, firstRow], secondRow];
}

export const findingBoxes = (finding: FindingBlock, title: Child): Child => [
  accountBoxes(finding, title),
  finding.points.map((point) => pointBoxes(point, finding)),
  line(finding.morePhotos, { ...SMALL, top: 3, left: INDENT }),
];

function accountBoxes(finding: FindingBlock, title: Child): Child {
  const { text, inks, references, photos, points } = finding;
  const head = lead(title, findingHead(finding));
  const cited = inLine(references);
  // A short account goes to the next page with its first point.
  const together = points.length > 0 && photos.length <= PHOTOS_PER_ROW ? lead : keep;
  const words = (look: Look): Child => line(text, { size: 9.5, ...look });
  const citations = (look: Look): Child =>
    cited.length > 0 && line(cited, { size: 8, color: colors.body, top: 4, ...look });
  const isShort = text.length <= SHORT_TEXT && inks.length <= 1;
  if (isShort && text && inks.length === 0 && photos.length === 1) {
    return together(head, indented([[words({ right: 12 }), citations({ right: 12 })], photos.map(captioned)]));
  }
  const [firstRow, secondRow] = chunk(photos, PHOTOS_PER_ROW).map(photoRow);
  const handwriting = inks.map((ink) => indented([picture(ink, ink.label, inkBox(ink))]));
  // These photos may open a new page.
  const reminder = line(
    joinFilled(
      [finding.title, finding.tags].map((part) => shorten(part, REMINDER_LENGTH)),
      ' · ',
    ),
    { ...SMALL, top: 5, left: INDENT },
  );
  const opening = [head, words({ top: 5, left: INDENT }), handwriting, citations({ left: INDENT })];
  return [
    isShort
      ? together(opening, firstRow)
      : [text.length <= KEPT_TEXT ? keep(opening) : opening, firstRow && keep(reminder, firstRow)],
    secondRow && keep(reminder, secondRow),
  ];
}

export const photosBoxes = ({ photos }: BlockOf<'photos'>, title: Child): Child => keep(title, photoRow(photos));

function signatureLine({ role, picture: signature, caption }: SignatureLine): GridCell {
  const room = SIGNATURE_BOX.height - (signature ? fitted(signature, SIGNATURE_BOX).height : 12);
  const space = signature ? picture(signature, role, SIGNATURE_BOX, room) : line('\u00a0', { top: room });
  return td(
    {},
    grid({ look: 'ruled', widths: [100], right: 12 }, [[td({}, space)]]),
    line(role, { bold: true, top: 3 }),
    line(caption, { size: 8, color: colors.body, right: 12 }),
  );
}

export const signaturesBoxes = ({ lines }: BlockOf<'signatures'>, title: Child): Child =>
  keep(title, grid({ look: 'bare', widths: evenly(lines.length), top: 4 }, [lines.map(signatureLine)]));
