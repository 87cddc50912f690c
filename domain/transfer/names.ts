import type { Translate } from '@/config/texts';
import type { Audit } from '@/domain/audits/audit';
import { scopeLabel } from '@/domain/audits/labels';
import type { ReleasedPhoto } from '@/domain/report/source';
import { safeFileName } from '@/utils/fileNames';
import { joinFilled, shorten } from '@/utils/text';

/** Keeps a whole path within what Windows unpacks. */
const MOST_NAME_PART = 50;

export const zipNameOf = (what: string, { date, organisation }: Pick<Audit, 'date' | 'organisation'>): string =>
  safeFileName(`${what} ${date} ${shorten(organisation, MOST_NAME_PART)}.zip`);

/** "P6.2 6.2.3 Welding - Photo 4.jpg": element, question, track or step, and the number that the report prints. */
export function photoName(audit: Pick<Audit, 'steps'>, { slot, number }: ReleasedPhoto, t: Translate): string {
  const parts = slot
    ? [slot.element.code, slot.question.number, scopeLabel(audit, slot.scope, t)]
    : [t('transfer.names.wholeAudit')];
  const place = joinFilled(
    parts.map((part) => shorten(part, MOST_NAME_PART)),
    ' ',
  );
  return safeFileName(
    `${place} - ${t(number === null ? 'transfer.names.furtherPhoto' : 'transfer.names.photo', { number })}.jpg`,
  );
}
