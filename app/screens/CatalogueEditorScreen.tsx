import type { ReactNode } from 'react';

import { CatalogueEditor } from '@/components/catalogues/editor/CatalogueEditor';
import { NoCatalogue } from '@/components/catalogues/NoCatalogue';
import { blankSettings, draftOf } from '@/domain/catalogues/draft';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { listVersions, readLatest } from '@/services/catalogues/catalogueList';
import type { ScreenProps } from '@/types/routes';

export default function CatalogueEditorScreen({ route }: ScreenProps<'CatalogueEditor'>): ReactNode {
  const familyId = route.params?.familyId;
  const { t, language } = useTexts();
  const catalogue = useLive(readLatest, familyId ?? '');
  const versions = useLive(listVersions);
  if (!versions || (familyId && !catalogue)) return <NoCatalogue isGone={Boolean(familyId) && catalogue === null} />;
  const draft = catalogue ? draftOf(catalogue, language, t) : { ...blankSettings('', language), elements: [] };
  return <CatalogueEditor key={familyId} familyId={familyId} draft={draft} versions={versions} />;
}
