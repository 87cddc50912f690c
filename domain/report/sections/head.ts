import type { TextKey } from '@/config/texts';
import { describeScope } from '@/domain/audits/describeScope';
import { milestoneLabel } from '@/domain/audits/labels';
import { worded } from '@/domain/catalogues/catalogue';
import { formatDay } from '@/utils/dates';
import { isBlank, joinFilled } from '@/utils/text';

import type { Block, Fact } from '../blocks';
import type { Source } from '../source';
import { filled } from './parts';

type HeadSource = Pick<Source, 'workbook' | 't' | 'language'>;

type HeadField<Key = TextKey> = Key extends `audits.field.${infer Name}` ? Name : never;

function headFacts({ t }: HeadSource, values: Partial<Record<HeadField, string>>): Fact[] {
  const fields = Object.keys(values) as (keyof typeof values)[];
  return filled(fields.map((field) => ({ label: t(`audits.field.${field}`), value: values[field] ?? '' })));
}

function auditFacts(source: HeadSource): Block {
  const { t, language, workbook } = source;
  const { organisation, site, date, auditors, supplierNumber, product, productGroupName } = workbook.audit;
  const { reason, participants, distribution } = workbook.audit;
  const { audit, catalogue, slots } = workbook;
  const { builtIn, version } = catalogue;
  const { name } = worded(catalogue, language);
  const { reportNumber, lastDay, shifts, certificates } = audit;
  const days = [...new Set([date, lastDay ?? date])].map((day) => formatDay(day, language)).join(' – ');
  const who = { organisation, site, date: days, auditors, reportNumber, supplierNumber, certificates, shifts };
  return {
    kind: 'facts',
    facts: [
      ...headFacts(source, { ...who, product, productGroupName, reason, participants, distribution }),
      ...(builtIn ? [] : [{ label: t('report.catalogue'), value: t('report.catalogueVersion', { name, version }) }]),
      { label: t('scope.name'), value: describeScope(slots, catalogue, audit.onlySlots !== null, t) },
    ],
  };
}

function projectFacts(source: HeadSource): Block[] {
  const { t, language, workbook } = source;
  const { project, partNumber, partName, customer, milestone, productionStart } = workbook.audit;
  const facts = headFacts(source, {
    project,
    partNumber,
    partName,
    customer,
    milestone: milestoneLabel(milestone, t),
    productionStart: productionStart ? formatDay(productionStart, language) : '',
  });
  return facts.length > 0 ? [{ kind: 'facts', facts }] : [];
}

/** Who audits whom, when and over what: the same in every paper of an audit. */
export const headBlocks = (source: HeadSource): Block[] => [auditFacts(source), ...projectFacts(source)];

export function letterheadBlocks({ t, letterhead }: Pick<Source, 't' | 'letterhead'>): Block[] {
  const { companyName, companyAddress, logo } = letterhead;
  if (isBlank(companyName + companyAddress) && !logo) return [];
  const address = joinFilled(
    companyAddress.split('\n').map((line) => line.trim()),
    ' · ',
  );
  const picture = logo && {
    file: logo.file,
    width: logo.width,
    height: logo.height,
    label: t('settings.logo'),
    caption: '',
  };
  return [{ kind: 'letterhead', name: companyName.trim(), address, logo: picture }];
}
