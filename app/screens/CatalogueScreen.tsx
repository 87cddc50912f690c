import { useState, type ReactNode } from 'react';

import { CatalogueFacts } from '@/components/catalogues/CatalogueFacts';
import { NoCatalogue } from '@/components/catalogues/NoCatalogue';
import { QuestionDialog } from '@/components/catalogues/QuestionDialog';
import { QuestionRow } from '@/components/catalogues/QuestionRow';
import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { ReopenedTag } from '@/components/keywords/QuestionTags';
import { Button } from '@/components/ui/Button';
import { LongList } from '@/components/ui/LongList';
import { Caption } from '@/components/ui/Type';
import { worded } from '@/domain/catalogues/catalogue';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { listVersions, readLatest } from '@/services/catalogues/catalogueList';
import type { ScreenProps } from '@/types/routes';

export default function CatalogueScreen({ route, navigation }: ScreenProps<'Catalogue'>): ReactNode {
  const { familyId } = route.params;
  const { t, language } = useTexts();
  const catalogue = useLive(readLatest, familyId);
  const summary = useLive(listVersions)?.find(({ id }) => id === catalogue?.id);
  const [openId, setOpenId] = useState<string | null>(null);
  if (!catalogue) return <NoCatalogue isGone={catalogue === null} />;

  const rows = catalogue.elements.flatMap((element) =>
    element.questions.map((question) => ({ id: question.id, element, question })),
  );
  const open = rows.find(({ id }) => id === openId);
  return (
    <Screen title={t('catalogues.catalogue')} body="fill">
      <LongList
        items={rows}
        renderItem={({ id, ...row }) => <QuestionRow {...row} onPress={() => setOpenId(id)} />}
        head={
          <>
            <PageHead title={worded(catalogue, language).name}>
              {!catalogue.builtIn && (
                <Button
                  icon="edit-2"
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('CatalogueEditor', { familyId })}
                />
              )}
            </PageHead>
            {summary && <CatalogueFacts catalogue={summary} />}
            {catalogue.builtIn && <Caption>{t('catalogues.ownWording')}</Caption>}
          </>
        }
      />
      {open && <QuestionDialog catalogue={catalogue} question={open.question} onClose={() => setOpenId(null)} />}
      <ReopenedTag />
    </Screen>
  );
}
