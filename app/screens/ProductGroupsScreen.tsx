import { useState, type ReactNode } from 'react';

import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { GroupCard } from '@/components/steps/GroupCard';
import { GroupDialog, newGroup, ReopenedGroup } from '@/components/steps/GroupDialog';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { LongList } from '@/components/ui/LongList';
import type { ProductGroup } from '@/domain/steps/productGroup';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { lastStepResults, listGroups } from '@/services/steps/productGroups';
import type { ScreenProps } from '@/types/routes';

export default function ProductGroupsScreen(_props: ScreenProps<'ProductGroups'>): ReactNode {
  const { t, language } = useTexts();
  const groups = useLive(listGroups, language);
  const results = useLive(lastStepResults);
  const [edited, setEdited] = useState<ProductGroup | null>(null);
  if (!groups || !results) return <Screen />;
  return (
    <Screen body="fill">
      <LongList
        items={groups}
        renderItem={(group) => <GroupCard group={group} results={results} onEdit={() => setEdited(group)} />}
        head={
          <PageHead title={t('common.places.productGroups')}>
            <Button variant="primary" icon="plus" label={t('steps.newGroup')} onPress={() => setEdited(newGroup())} />
          </PageHead>
        }
        empty={<EmptyCard icon="layers" title={t('steps.emptyTitle')} message={t('steps.empty')} />}
      />
      {edited && <GroupDialog group={edited} groups={groups} onClose={() => setEdited(null)} />}
      <ReopenedGroup groups={groups} />
    </Screen>
  );
}
