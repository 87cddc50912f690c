import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { PageHead } from '@/components/frame/PageHead';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { VirtualList } from '@/components/ui/VirtualList';
import { filterDocuments, NO_FILTER, type Place } from '@/domain/documents/listing';
import { useDroppedFiles } from '@/hooks/useDroppedFiles';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { listDocuments } from '@/services/documents/documentRows';

import { ImportButton } from '../ImportButton';
import { receiveFiles } from '../receiveFiles';
import { DocumentFilters } from './DocumentFilters';
import { DocumentRow } from './DocumentRow';
import { SelectionBar } from './SelectionBar';
import { useDocumentActions } from './useDocumentActions';

const COLUMN = 'w-full max-w-content self-center px-4';

/** The documents of one place. `children` follow below them. */
export function DocumentList({ place, children }: { place: Place; children: ReactNode }): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const actions = useDocumentActions();
  const dropping = useDroppedFiles((files) => receiveFiles(files, { place }));
  const [filter, setFilter] = useState(NO_FILTER);
  const [selection, setSelection] = useState<string[] | null>(null);

  const all = useLive(listDocuments, place);
  const shown = filterDocuments(all ?? [], place, filter, language);
  const selecting = selection !== null && shown.length > 0;
  // What a filter hides is not acted on.
  const chosen = shown.filter(({ id }) => selection?.includes(id));
  const allChosen = chosen.length === shown.length;

  function press(id: string): void {
    if (!selecting) navigation.navigate('DocumentViewer', { documentId: id });
    else setSelection(selection.includes(id) ? selection.filter((other) => other !== id) : [...selection, id]);
  }

  const head = (
    <View className={`${COLUMN} gap-4 py-4`}>
      <PageHead title={t('common.places.documents')}>
        <ImportButton destination={{ place }} onPicked={async () => setSelection(null)} />
      </PageHead>
      {Boolean(all?.length) && (
        <DocumentFilters place={place} filter={filter} onChange={setFilter}>
          <Button
            variant={selecting ? 'selected' : 'secondary'}
            icon="check-square"
            label={t(selecting ? 'common.done' : 'documents.select')}
            disabled={shown.length === 0}
            onPress={() => setSelection(selecting ? null : [])}
          />
        </DocumentFilters>
      )}
    </View>
  );
  const empty =
    filter.search || filter.kind ? (
      <EmptyCard icon="search" title={t('documents.noMatch')}>
        <Button label={t('documents.clearFilter')} onPress={() => setFilter({ ...filter, search: '', kind: null })} />
      </EmptyCard>
    ) : (
      <EmptyCard
        icon="folder"
        title={t('documents.empty')}
        message={t(place ? 'documents.emptyAudit' : 'documents.emptyGeneral')}
      />
    );

  return (
    <>
      <VirtualList
        data={shown}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={head}
        ListEmptyComponent={all && <View className={`${COLUMN} pb-2`}>{empty}</View>}
        ListFooterComponent={all && <View className={`${COLUMN} gap-4 pb-4 pt-2`}>{children}</View>}
        renderItem={({ item }) => (
          <View className={`${COLUMN} pb-2`}>
            <DocumentRow
              document={item}
              place={place}
              selected={selecting ? selection.includes(item.id) : undefined}
              onPress={() => press(item.id)}
              onMenu={() => actions.openMenu(item)}
            />
          </View>
        )}
      />
      {selecting && (
        <SelectionBar
          chosen={chosen}
          allChosen={allChosen}
          actions={actions}
          onToggleAll={() => setSelection(allChosen ? [] : shown.map(({ id }) => id))}
        />
      )}
      {dropping && (
        <View
          pointerEvents="none"
          className="absolute inset-2 justify-center rounded-card border-2 border-dashed border-brand bg-page p-4"
        >
          <EmptyCard icon="download" title={t('documents.dropHere')} />
        </View>
      )}
      {actions.dialog}
    </>
  );
}
