import { SIGNER_ROLES } from '@/domain/ink/signature';
import { ratingLabel } from '@/domain/scoring/describe';
import { GRADE_C_BELOW, ONE_GRADE_BELOW } from '@/domain/scoring/evaluate';
import { RATINGS } from '@/domain/scoring/ratings';
import { GRADE_A_FROM, GRADE_B_FROM, YELLOW_SHARE_LIMIT } from '@/domain/scoring/tally';
import { formatInstant } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import type { Section, SignatureLine } from '../blocks';
import type { Source } from '../source';
import { paragraphs, section } from './parts';

function pointRules({ t, workbook: { audit, catalogue, result } }: Source): (string | false)[] {
  return [
    t('report.rule.percent'),
    t('report.rule.grades', { a: GRADE_A_FROM, b: GRADE_B_FROM }),
    catalogue.downgrade
      ? t('report.rule.downgrade', { oneGrade: ONE_GRADE_BELOW, gradeC: GRADE_C_BELOW })
      : t('report.rule.noDowngrade'),
    audit.kind === 'development' && t('report.rule.tracks'),
    ...(audit.kind === 'processStep'
      ? [t('report.rule.steps')]
      : [...result.groups.keys()].map((code) => t('report.rule.group', { code }))),
  ];
}

export function rulesSection(source: Source): Section {
  const { t, workbook } = source;
  const { scheme } = workbook.catalogue;
  const ratings = RATINGS[scheme].map(
    (rating) => `${ratingLabel(rating, t)}\u00a0=\u00a0${t(`scoring.ratingMeaning.${rating}`)}`,
  );
  const rules = [
    t('report.rule.ratings', { ratings: ratings.join('; ') }),
    ...(scheme === 'traffic' ? [t('report.rule.lights', { share: YELLOW_SHARE_LIMIT })] : pointRules(source)),
    t('report.rule.disclaimer'),
  ];
  return section(source, 'rules', paragraphs(rules));
}

export function signaturesSection(source: Source): Section {
  const { t, language, signatures, workbook } = source;
  const lines = SIGNER_ROLES.map((signer): SignatureLine => {
    const role = t(`ink.role.${signer}`);
    const given = signatures.find((signature) => signature.role === signer);
    if (!given) return { role, picture: null, caption: t('report.signHere') };
    const { file, width, height, name, signedAt } = given;
    return {
      role,
      picture: { file, width, height },
      caption: joinFilled([name, formatInstant(signedAt, language)], '\n'),
    };
  });
  const intro = workbook.audit.changedAfterSigning ? t('report.changedAfterSigning') : '';
  return section(source, 'signatures', [{ kind: 'signatures', lines }], intro);
}
