import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { useTexts } from '@/hooks/useTexts';
import type { CatalogueSummary } from '@/services/catalogues/catalogueList';

export function CatalogueFacts({ catalogue }: { catalogue: CatalogueSummary }): ReactNode {
  const { t } = useTexts();
  const { builtIn, status, scheme, downgrade, language, version, questionCount, auditCount } = catalogue;
  return (
    <View className="flex-row flex-wrap gap-2">
      {builtIn && <Badge tone="active" icon="lock" label={t('catalogues.builtIn')} />}
      {status === 'archived' && <Badge tone="warning" icon="archive" label={t('catalogues.archived')} />}
      <Badge label={t('catalogues.questionCount', { count: questionCount })} />
      <Badge label={t(`scoring.scheme.${scheme}`)} />
      {scheme === 'score0to10' && !downgrade && <Badge label={t('catalogues.noDowngrade')} />}
      {!builtIn && <Badge label={t(`catalogues.languages.${language}`)} />}
      {version > 1 && <Badge label={t('catalogues.version', { version })} />}
      {auditCount > 0 && <Badge label={t('catalogues.auditCount', { count: auditCount })} />}
    </View>
  );
}
