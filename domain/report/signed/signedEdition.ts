import { parse } from 'papaparse';

import { translator } from '@/config/texts';
import { DELIMITERS, writeCsv } from '@/domain/csv/writeCsv';
import { signingTime, SIGNER_ROLES, type Signature } from '@/domain/ink/signature';
import type { Language } from '@/types/language';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Block, BlockOf } from '../blocks';
import { mapPictures, type Edition } from '../edition';
import { paragraphs } from '../sections/parts';
import { unpackEditions, type ReportPicture, type ReportVersion } from './version';

function replaceBlock<Kind extends Block['kind']>(
  edition: Edition,
  kind: Kind,
  replace: (block: BlockOf<Kind>) => Block[],
): Edition {
  const first = edition.sections.flatMap(({ blocks }) => blocks).find((block) => block.kind === kind);
  const sections = edition.sections.map((section) => ({
    ...section,
    blocks: section.blocks.flatMap((block) => (block === first ? replace(block as BlockOf<Kind>) : block)),
  }));
  return { ...edition, sections };
}

function withPictures(edition: Edition, pictures: ReportPicture[]): Edition {
  const { language } = edition;
  const t = translator(language);
  const byPosition = new Map(pictures.map((picture) => [picture.position, picture]));
  return mapPictures(edition, ({ file: position, caption = '' }) => {
    // Only a damaged database lacks the row.
    const { file = 'lost', largeFile, blackedOutOn } = byPosition.get(Number(position)) ?? {};
    const mark = blackedOutOn && t('report.blackedOut', { day: formatDay(blackedOutOn, language) });
    return { file, largeFile: largeFile ?? undefined, ...(mark && { caption: joinFilled([caption, mark], ' ') }) };
  });
}

function withSignatures(edition: Edition, signatures: Signature[]): Edition {
  const { language } = edition;
  const t = translator(language);
  const given = SIGNER_ROLES.map((role) => signatures.find((signature) => signature.role === role));
  const signers = given.flatMap((signature) =>
    signature ? `${signature.name} (${t(`ink.role.${signature.role}`)})` : [],
  );
  const named = replaceBlock(edition, 'keyFacts', (block) => [
    block,
    ...paragraphs([t('report.signedBy', { names: signers.join(', ') })]),
  ]);
  return replaceBlock(named, 'signatures', (block) => {
    const lines = block.lines.map((line, index) => {
      const signature = given[index];
      if (!signature) return line;
      const { file, width, height, name } = signature;
      return { ...line, picture: { file, width, height }, caption: `${name}\n${signingTime(signature, language)}` };
    });
    return [{ ...block, lines }];
  });
}

/** The CSV's format fixes its place. A cell starts with the state: "Final, 3 of 60 evaluated". */
const STATE_COLUMN = 16;

function csvInState({ csv, language }: Edition, state: string): string {
  const rows = parse<string[]>(csv, { delimiter: DELIMITERS[language], newline: '\r\n', skipEmptyLines: true }).data;
  for (const row of rows.slice(1)) row[STATE_COLUMN] = (row[STATE_COLUMN] ?? '').replace(/^[^,]*/, state);
  return writeCsv(rows, language);
}

function withStanding(edition: Edition, { number, supersededOn }: ReportVersion): Edition {
  if (!supersededOn) return edition;
  const t = translator(edition.language);
  const notice = t('report.supersededNote', { number, day: formatDay(supersededOn, edition.language) });
  const state = t('report.superseded');
  const name = joinFilled([edition.name, number === 1 && 'v1', `(${state.toLowerCase()})`], ' ');
  const marked = replaceBlock(edition, 'banner', (block) => [{ ...block, state }, ...paragraphs([notice], true)]);
  return {
    ...marked,
    name,
    csv: csvInState(edition, state),
    mail: { subject: name, body: `${edition.mail.body}\n\n${notice}` },
  };
}

/** A version as it is exported: its fixed content, with the only things that are added to it later. */
export function signedEdition(
  version: ReportVersion,
  pictures: ReportPicture[],
  signatures: Signature[],
  language: Language,
): Edition {
  const fixed = withPictures(unpackEditions(version.content)[language], pictures);
  return withStanding(withSignatures(fixed, signatures), version);
}
