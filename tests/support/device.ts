import { rate } from '@/domain/audits/answer';
import { blankHead } from '@/domain/audits/head';
import { startingScope } from '@/domain/audits/scope';
import { isLow } from '@/domain/scoring/ratings';
import { changeAnswers } from '@/services/audits/answers';
import { createAudit } from '@/services/audits/createAudit';
import { drafts, flushDrafts } from '@/services/autosave';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';
import { requireWorkbook } from '@/services/db/auditRows';
import { closeDatabase, read } from '@/services/db/database';
import { openStorage } from '@/services/startup';

import { disk } from '../standIns/disk';

/** Starts the app again on the same disk, housekeeping included. Drafts are lost, as in a kill. */
export async function restartApp() {
  drafts.set(new Map());
  const housekeeping = await openStorage();
  await housekeeping();
}

/** A fresh install: the real services on real SQLite, in a temporary folder. */
export async function freshDevice() {
  await closeDatabase();
  disk.create();
  await restartApp();
}

export function addAudit(head = {}) {
  const catalogueId = BUILT_IN_IDS[head.kind === 'potential' ? 'potential' : 'process'];
  return createAudit({
    ...blankHead('2027-01-06', catalogueId),
    title: 'Brake line series audit',
    organisation: 'Example Tubes',
    ...startingScope(head.kind ?? 'process'),
    ...head,
  });
}

export const workbookOf = (auditId) => read((sql) => requireWorkbook(sql, auditId));

/** Rates every slot with `ratingOf(slot, index)`, giving low ratings a finding; `undefined` leaves a slot alone. */
export async function rateAll(auditId, ratingOf = () => 10) {
  const { slots } = await workbookOf(auditId);
  const changes = slots.flatMap((slot, index) => {
    const rating = ratingOf(slot, index);
    if (rating === undefined) return [];
    return [[slot.key, { ...rate(rating), ...(isLow(rating) && { finding: `Gap at ${slot.question.number}` }) }]];
  });
  changeAnswers(auditId, new Map(changes));
  await flushDrafts();
}
