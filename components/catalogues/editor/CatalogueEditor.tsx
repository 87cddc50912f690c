import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { SettingsFields } from '@/components/catalogues/SettingsFields';
import { FormButtons } from '@/components/frame/FormButtons';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { notify } from '@/components/ui/toasts';
import { confirmDiscard, useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { useKeptState } from '@/components/unsaved/useKeptWork';
import type { CatalogueDraft, CatalogueSettings, DraftElement } from '@/domain/catalogues/draft';
import { settingsRules } from '@/domain/catalogues/draftRules';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { takenNames, type CatalogueSummary } from '@/services/catalogues/catalogueList';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';
import { catalogues } from '@/services/db/tables';
import type { Work } from '@/services/unsaved/unsavedWork';

import { ElementList } from './ElementList';
import { PartDialog, type Part } from './PartDialog';
import { QuestionList } from './QuestionList';
import { ScrollerContext } from './SortableRows';

interface CatalogueEditorProps {
  /** Undefined for a new catalogue. */
  familyId: string | undefined;
  draft: CatalogueDraft;
  versions: CatalogueSummary[];
}

const workOn = (familyId?: string): Work =>
  familyId
    ? {
        id: `catalogue:${familyId}`,
        label: 'catalogues.editor.title',
        row: { table: catalogues.name, column: 'familyId', id: familyId },
      }
    : { id: 'catalogue:new', label: 'catalogues.new' };

/** Elements and the chosen one's questions are side by side; a phone shows one or the other. */
export function CatalogueEditor({ familyId, draft, versions }: CatalogueEditorProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const isPhone = useLayout() === 'phone';
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [{ elements: original, ...defaultValues }] = useState(draft);
  const work = workOn(familyId);
  const partWork = { ...work, id: `${work.id}/part` };
  const [elements, setElements] = useKeptState({ ...work, id: `${work.id}/elements` }, original);
  const [edited, setEdited] = useState<Part | null>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [listsTop, setListsTop] = useState(0);
  const form = useKeptForm<CatalogueSettings>(work, {
    resolver: yupResolver(settingsRules(takenNames(versions, familyId))),
    defaultValues,
  });
  const { control, handleSubmit } = form;
  const hasChanges = form.hasChanges || elements !== original;
  const selected = elements.find(({ id }) => id === selectedId) ?? (isPhone ? undefined : elements[0]);
  const showsQuestionsOnly = isPhone && selected !== undefined;
  const isUsed = versions.some((version) => version.familyId === familyId && version.auditCount > 0);

  function show(elementId: string | null): void {
    setSelectedId(elementId);
    scroller.current?.scrollTo({ y: isPhone || elementId === null ? 0 : listsTop, animated: !isPhone });
  }

  const allowLeaving = useDiscardGuard(hasChanges, form, showsQuestionsOnly ? () => show(null) : undefined);

  async function leave(): Promise<void> {
    await allowLeaving();
    navigation.goBack();
  }

  async function save(settings: CatalogueSettings): Promise<void> {
    if (hasChanges) {
      await saveCatalogue({ ...settings, elements }, familyId);
      notify(t('common.saved'));
    }
    await leave();
  }

  async function cancel(): Promise<void> {
    if (!hasChanges || (await confirmDiscard(t))) leave();
  }

  function takePart(changed: DraftElement[], elementId: string): void {
    setElements(changed);
    if (elementId !== selected?.id) show(elementId);
  }

  const partDialog = (part: Part, close: () => void): ReactNode => (
    <PartDialog work={partWork} part={part} elements={elements} onDone={takePart} onClose={close} />
  );

  return (
    <Screen
      title={t(familyId ? 'catalogues.editor.title' : 'catalogues.new')}
      body="fill"
      footer={<FormButtons onCancel={cancel} onSave={() => handleSubmit(save, () => show(null))()} />}
    >
      <Animated.ScrollView ref={scroller} keyboardShouldPersistTaps="handled">
        <ScrollerContext value={scroller}>
          <View className="w-full max-w-content gap-4 self-center p-4">
            {isUsed && <Notice message={t('catalogues.editor.versionNote')} />}
            {showsQuestionsOnly ? (
              <Button icon="chevron-left" label={t('catalogues.editor.allElements')} onPress={() => show(null)} />
            ) : (
              <Card>
                <SettingsFields withDowngrade control={control} />
              </Card>
            )}
            <View
              className="flex-row items-start gap-4"
              onLayout={({ nativeEvent }) => setListsTop(nativeEvent.layout.y - 16)}
            >
              {!showsQuestionsOnly && (
                <View className="flex-[2]">
                  <ElementList
                    elements={elements}
                    selectedId={selected?.id}
                    onSelect={show}
                    onEdit={(element) => setEdited({ element })}
                    onChange={setElements}
                  />
                </View>
              )}
              {selected && (
                <View className="flex-[3]">
                  <QuestionList
                    key={selected.id}
                    element={selected}
                    elements={elements}
                    onEdit={(question) => setEdited({ element: selected, question })}
                    onChange={setElements}
                  />
                </View>
              )}
            </View>
          </View>
        </ScrollerContext>
      </Animated.ScrollView>
      {edited && partDialog(edited, () => setEdited(null))}
      <Reopen prefix={partWork.id}>{partDialog}</Reopen>
    </Screen>
  );
}
