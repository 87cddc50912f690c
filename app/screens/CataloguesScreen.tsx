import type { ReactNode } from 'react';

import { CatalogueCard } from '@/components/catalogues/CatalogueCard';
import { ImportButton } from '@/components/catalogues/ImportButton';
import { useSendFiles } from '@/components/documents/useSendFiles';
import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { LongList } from '@/components/ui/LongList';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { makeSpreadsheetTemplate, makeTemplate } from '@/services/catalogues/catalogueFiles';
import { inListOrder, isCurrent, listVersions } from '@/services/catalogues/catalogueList';
import type { ScreenProps } from '@/types/routes';

export default function CataloguesScreen({ navigation }: ScreenProps<'Catalogues'>): ReactNode {
  const { t, language } = useTexts();
  const send = useSendFiles();
  const versions = useLive(listVersions);
  return (
    <Screen body="fill">
      <LongList
        items={versions && inListOrder(versions.filter(isCurrent), language)}
        renderItem={(catalogue) => <CatalogueCard catalogue={catalogue} />}
        head={
          <>
            <PageHead title={t('common.places.catalogues')}>
              <ImportButton />
              <Button
                variant="primary"
                icon="plus"
                label={t('catalogues.new')}
                onPress={() => navigation.navigate('CatalogueEditor')}
              />
            </PageHead>
            <ButtonRow>
              <Button
                variant="quiet"
                icon="download"
                label={t('catalogues.template')}
                onPress={async () => send(await makeTemplate(language))}
              />
              <Button
                variant="quiet"
                icon="download"
                label={t('catalogues.excelTemplate')}
                onPress={async () => send(await makeSpreadsheetTemplate(language))}
              />
            </ButtonRow>
          </>
        }
      />
    </Screen>
  );
}
