import { colors } from '@/config/tokens';
import { chunk } from '@/utils/collections';

import type { BlockOf, FindingBlock, Picture, SignatureLine } from '../blocks';
import { PHOTOS_PER_ROW } from '../sections/findings';
import { evenly, fitted, grid, keep, line, padded, picture, SMALL, strong, td } from './elements';
import type { Child } from './markup';
import { CONTENT_WIDTH, TABLE_LOOKS } from './sheet';

const MARK_WIDTH = 8;
/** A finding's text and pictures start below its title. */
const INDENT = (CONTENT_WIDTH * MARK_WIDTH) / 100 + TABLE_LOOKS.ruled.padX;
const PHOTO_BOX = { width: 222, height: 167 };
const INK_BOX = { width: 340, height: 110 };
const SIGNATURE_BOX = { width: 145, height: 52 };

const indented = (top: number, ...children: Child[]): Child =>
  grid({ look: 'bare', widths: [(INDENT / CONTENT_WIDTH) * 100, 100 - (INDENT / CONTENT_WIDTH) * 100], top }, [
    [td({}), td({}, children)],
  ]);

function photoRow(photos: Picture[], indent: number): Child {
  const cells = photos.map((photo) =>
    td(
      {},
      picture(photo, photo.label, PHOTO_BOX),
      line([strong(photo.label), photo.caption && `: ${photo.caption}`], { ...SMALL, top: 2, right: 10 }),
    ),
  );
  const margin = (indent / CONTENT_WIDTH) * 100;
  const widths = [margin, ...evenly(PHOTOS_PER_ROW).map((width) => width - margin / PHOTOS_PER_ROW)];
  return grid({ look: 'bare', widths, top: 6 }, [[td({}), padded(cells, PHOTOS_PER_ROW)]]);
}

function findingHead({ mark, title, tags, question }: FindingBlock): Child {
  const size = mark.label.length > 3 ? 9 : 13;
  return grid({ look: 'ruled', widths: [MARK_WIDTH, 100 - MARK_WIDTH], top: 10 }, [
    [
      td({ paint: mark.paint, align: 'center', middle: true, bold: true, size }, mark.label),
      td(
        { paint: { fill: colors.inset, text: colors.title }, middle: true },
        line([strong(title), tags && ` · ${tags}`], { size: 9.5 }),
        line(question, { size: 8, color: colors.body }),
      ),
    ],
  ]);
}

/** The title stays with the text and the first photos. */
export function findingHtml(finding: FindingBlock, title: Child): Child {
  const { text, inks, references, photos, morePhotos } = finding;
  const [firstRow, ...otherRows] = chunk(photos, PHOTOS_PER_ROW).map((row) => photoRow(row, INDENT));
  const cited = references.map(({ label, value }, index) => [index > 0 && ' · ', strong(`${label}: `), value]);
  return [
    keep(
      title,
      findingHead(finding),
      line(text, { size: 9.5, top: 5, left: INDENT }),
      inks.map((ink) => indented(4, picture(ink, ink.label, INK_BOX))),
      cited.length > 0 && line(cited, { size: 8, color: colors.body, top: 3, left: INDENT }),
      firstRow,
    ),
    otherRows.map((row) => keep(row, line(morePhotos, { ...SMALL, top: 3, left: INDENT }))),
  ];
}

export const photosHtml = ({ photos }: BlockOf<'photos'>, title: Child): Child => keep(title, photoRow(photos, INDENT));

function signatureLine({ role, picture: signature, caption }: SignatureLine): Child {
  const room = SIGNATURE_BOX.height - (signature ? fitted(signature, SIGNATURE_BOX).height : 12);
  const space = signature ? picture(signature, role, SIGNATURE_BOX, room) : line('\u00a0', { top: room });
  return td(
    {},
    grid({ look: 'ruled', widths: [100], right: 12 }, [[td({}, space)]]),
    line(role, { bold: true, top: 3 }),
    line(caption, { size: 8, color: colors.body, right: 12 }),
  );
}

export const signaturesHtml = ({ lines }: BlockOf<'signatures'>, title: Child): Child =>
  keep(title, grid({ look: 'bare', widths: evenly(lines.length), top: 4 }, [lines.map(signatureLine)]));
