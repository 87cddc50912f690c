import type { Audit } from '@/domain/audits/audit';
import { comparisonKey } from '@/domain/audits/comparison';
import type { Attachments, Circumstances, LastAudit, Letterhead } from '@/domain/report/source';
import { supplierKey } from '@/domain/suppliers/names';
import { readExhibits, versionsOfAudit } from '@/services/db/reportRows';
import type { Sql } from '@/services/db/sql';
import { audits, catalogues, logos } from '@/services/db/tables';
import { readPreferences } from '@/services/settings';

export async function readLetterhead(sql: Sql): Promise<Letterhead> {
  const { companyName, companyAddress, closingText } = await readPreferences(sql);
  const [logo] = await logos.select(sql);
  return { companyName, companyAddress, closingText, logo: logo ?? null };
}

const keyOf = async (sql: Sql, audit: Audit): Promise<string> =>
  comparisonKey(audit, await catalogues.get(sql, audit.catalogueId));

/** The latest completed audit of the same organisation and site before this one. A series has its own history. */
async function readLastAudit(sql: Sql, audit: Audit): Promise<LastAudit | null> {
  if (audit.history.length > 0) return null;
  const earlier = await sql.all<Pick<Audit, 'id' | 'organisation' | 'site'>>(
    `SELECT id, organisation, site FROM audits
     WHERE state = 'Completed' AND grade IS NOT NULL AND onlySlots IS NULL AND (date, createdAt) < (?, ?)
     ORDER BY date DESC, createdAt DESC`,
    audit.date,
    audit.createdAt,
  );
  const supplier = supplierKey(audit);
  const found = earlier.find((other) => supplierKey(other) === supplier);
  if (!found) return null;
  const last = await audits.get(sql, found.id);
  const { kind, date, ruleSet, grade, percent, evaluated, total } = last;
  const isAlike = (await keyOf(sql, last)) === (await keyOf(sql, audit));
  return { kind, date, ruleSet, grade, percent, evaluated, total, isAlike };
}

export async function readCircumstances(sql: Sql, auditId: string): Promise<Circumstances> {
  const audit = await audits.find(sql, auditId);
  const [latest] = await versionsOfAudit(sql, auditId);
  return {
    letterhead: await readLetterhead(sql),
    lastAudit: audit && (await readLastAudit(sql, audit)),
    version: (latest?.number ?? 0) + 1,
  };
}

export const readAttachments = async (sql: Sql, auditId: string): Promise<Attachments> => ({
  ...(await readExhibits(sql, auditId)),
  ...(await readCircumstances(sql, auditId)),
});
