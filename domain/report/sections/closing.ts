import { hasGroupMean } from '@/domain/audits/scope';
import { isStep, isTrack } from '@/domain/audits/slots';
import { SIGNER_ROLES } from '@/domain/ink/signature';
import { ratingLabel } from '@/domain/scoring/describe';
import { RATINGS } from '@/domain/scoring/ratings';
import {
  GRADE_A_FROM,
  GRADE_B_FROM,
  GRADE_C_BELOW,
  LOWERED_BELOW,
  mostWithin,
  RULE_SETS,
} from '@/domain/scoring/ruleSets';
import { yellowLimit } from '@/domain/scoring/tally';

import type { Section } from '../blocks';
import type { Source } from '../source';
import { paragraphs, section } from './parts';

function pointRules({ t, workbook: { audit, catalogue, result } }: Source): (string | false)[] {
  const rule = `report.rule.${audit.ruleSet}` as const;
  const scopes = [...result.scopes.keys()];
  const code = [...result.groups.keys()].join(', ');
  return [
    t(`${rule}.percent`),
    t('report.rule.grades', { a: GRADE_A_FROM, b: GRADE_B_FROM }),
    catalogue.downgrade
      ? t(`${rule}.downgrade`, { oneGrade: LOWERED_BELOW, gradeC: GRADE_C_BELOW })
      : t('report.rule.noDowngrade'),
    scopes.some(isTrack) && t(`${rule}.tracks`),
    scopes.some(isStep) && t(`${rule}.steps`),
    hasGroupMean(audit) && t('report.rule.groupMean'),
    code !== '' && t(`${rule}.group`, { code }),
  ];
}

function lightRule({ t, workbook: { audit, result } }: Source): string {
  const { overall } = result;
  const { lights, unrated } = RULE_SETS[audit.ruleSet];
  return t(`report.rule.${audit.ruleSet}.lights`, {
    share: mostWithin(lights.greenUpTo, 100),
    green: yellowLimit(overall, 'greenUpTo'),
    yellow: yellowLimit(overall, 'yellowUpTo'),
    unrated: mostWithin(unrated.lights, overall.questions.due),
  });
}

export function rulesSection(source: Source): Section {
  const { t, workbook } = source;
  const { scheme } = workbook.catalogue;
  const ratings = RATINGS[scheme].map(
    (rating) => `${ratingLabel(rating, t)}\u00a0=\u00a0${t(`scoring.ratingMeaning.${rating}`)}`,
  );
  const rules = [
    t('report.rule.ratings', { ratings: ratings.join('; ') }),
    ...(scheme === 'traffic' ? [lightRule(source)] : pointRules(source)),
    t(`report.rule.${workbook.audit.ruleSet}.origin`),
    t('report.rule.disclaimer'),
  ];
  return section(source, 'rules', paragraphs(rules), t(`scoring.ruleSet.${workbook.audit.ruleSet}`));
}

export function closingSection(source: Source): Section {
  const text = source.letterhead.closingText ?? source.t('report.closing');
  return section(source, 'closing', paragraphs([text.trim()]));
}

/** Empty lines. A signed report fills them in. */
export function signaturesSection(source: Source): Section {
  const { t } = source;
  const lines = SIGNER_ROLES.map((role) => ({
    role: t(`ink.role.${role}`),
    picture: null,
    caption: t('report.signHere'),
  }));
  return section(
    source,
    'signatures',
    [{ kind: 'signatures', lines }],
    source.changedAfterSigning ? t('report.changedAfterSigning') : '',
  );
}
