import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useSendFiles } from '@/components/documents/useSendFiles';
import { CARD } from '@/components/ui/Card';
import { confirmAction, showMenu } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { Touch } from '@/components/ui/Touch';
import { Strong } from '@/components/ui/Type';
import { worded } from '@/domain/catalogues/catalogue';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { exportCatalogue } from '@/services/catalogues/catalogueFiles';
import type { CatalogueSummary } from '@/services/catalogues/catalogueList';
import { deleteCatalogue, duplicateCatalogue, setCatalogueArchived } from '@/services/catalogues/customCatalogues';

import { ActionsButton } from './ActionsButton';
import { CatalogueFacts } from './CatalogueFacts';

export function CatalogueCard({ catalogue }: { catalogue: CatalogueSummary }): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const send = useSendFiles();
  const { id, familyId, builtIn, status, auditCount } = catalogue;
  const { name } = worded(catalogue, language);
  const isArchived = status === 'archived';

  async function duplicate(): Promise<void> {
    notify(t('catalogues.created', worded(await duplicateCatalogue(id, language), language)));
  }

  async function remove(): Promise<void> {
    const question = { title: t('catalogues.deleteTitle', { name }), message: t('catalogues.deleteMessage') };
    if (await confirmAction({ ...question, action: t('common.delete'), destructive: true }))
      await deleteCatalogue(familyId);
  }

  async function archiveInstead(): Promise<void> {
    const question = { title: t('catalogues.inUseTitle'), message: t('catalogues.inUseMessage') };
    if (await confirmAction({ ...question, action: t('catalogues.archive') }))
      await setCatalogueArchived(familyId, true);
  }

  const offerActions = (): Promise<void> =>
    showMenu(name, [
      !builtIn && {
        label: t('common.edit'),
        icon: 'edit-2',
        run: () => navigation.navigate('CatalogueEditor', { familyId }),
      },
      { label: t('catalogues.duplicate'), icon: 'copy', run: duplicate },
      !builtIn && {
        label: t('catalogues.export'),
        icon: 'download',
        run: async () => send(await exportCatalogue(familyId)),
      },
      !builtIn && {
        label: t(isArchived ? 'catalogues.unarchive' : 'catalogues.archive'),
        icon: 'archive',
        run: () => setCatalogueArchived(familyId, !isArchived),
      },
      !builtIn &&
        !(isArchived && auditCount > 0) && {
          label: t('common.delete'),
          icon: 'trash-2',
          destructive: true,
          run: auditCount > 0 ? archiveInstead : remove,
        },
    ]);

  return (
    <View className={`${CARD} flex-row items-center pr-2`}>
      <Touch className="flex-1 gap-2 p-4" onPress={() => navigation.navigate('Catalogue', { familyId })}>
        <Strong>{name}</Strong>
        <CatalogueFacts catalogue={catalogue} />
      </Touch>
      <ActionsButton name={name} onPress={offerActions} />
    </View>
  );
}
