import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Body, Caption, Strong } from '@/components/ui/Type';
import { workOf } from '@/domain/changes/differences';
import { authorsOf, countsLabel, verdictOf } from '@/domain/changes/summary';
import { useTexts } from '@/hooks/useTexts';
import type { AuditPreview, PackagePreview } from '@/services/transfer/preview';
import { formatDay } from '@/utils/dates';

import { Comparison } from './Comparison';

const COUNTED = ['answers', 'points', 'photos', 'documents'] as const;

function WorkOfSides({ preview: { differences, lostByReplace, merge } }: { preview: PackagePreview }): ReactNode {
  const { t } = useTexts();
  const verdict = verdictOf(differences);
  const lines = (['ours', 'theirs'] as const).map((side) => {
    const own = workOf(side, differences);
    const [work, authors] = [t(`changes.${side}`, { counts: countsLabel(own, t) }), authorsOf(side, own).join(', ')];
    return own.length > 0 && (authors ? t('changes.by', { work, authors }) : work);
  });
  const unknown = differences.filter(({ ahead }) => ahead === 'unknown');
  lines.push(unknown.length > 0 && t('changes.unknown', { counts: countsLabel(unknown, t) }));
  return (
    <>
      <Notice message={t(`changes.verdict.${verdict}`)} />
      {lines.map((line) => line && <Body key={line}>{line}</Body>)}
      {merge ? (
        <Caption>{t('merge.about')}</Caption>
      ) : (
        <Notice tone="warning" message={t('merge.errors.otherCatalogue')} />
      )}
      {lostByReplace.length > 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          message={t('changes.lostByReplace', { counts: countsLabel(lostByReplace, t) })}
        />
      )}
      <Caption>{t('changes.undoable')}</Caption>
    </>
  );
}

export function PackageSummary({ preview }: { preview: PackagePreview }): ReactNode {
  const { incoming, present } = preview;
  const { t, language } = useTexts();
  const sides = present ? [incoming, present] : [incoming];
  const row = (what: 'state' | (typeof COUNTED)[number], valueOf: (side: AuditPreview) => string | number) => ({
    label: t(`transfer.holdings.${what}`),
    values: sides.map(valueOf),
  });
  return (
    <>
      <View>
        <Strong numberOfLines={3}>{incoming.audit.title}</Strong>
        <Caption
          numberOfLines={3}
        >{`${incoming.audit.organisation} · ${formatDay(incoming.audit.date, language)}`}</Caption>
      </View>
      {present ? <WorkOfSides preview={preview} /> : <Body>{t('transfer.package.adds')}</Body>}
      <Comparison
        heads={[t('transfer.package.inPackage'), t('transfer.holdings.onDevice')].slice(0, sides.length)}
        rows={[
          row('state', ({ audit }) => t(`audits.state.${audit.state}`)),
          ...COUNTED.map((what) => row(what, ({ holdings }) => holdings[what])),
        ]}
      />
    </>
  );
}
