import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { SettingsFields } from '@/components/catalogues/SettingsFields';
import { FormButtons } from '@/components/frame/FormButtons';
import { Screen } from '@/components/frame/Screen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { notify } from '@/components/ui/toasts';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import type { CatalogueDraft, CatalogueSettings } from '@/domain/catalogues/draft';
import { settingsRules } from '@/domain/catalogues/draftRules';
import { useLayout } from '@/hooks/useLayout';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { takenNames, type CatalogueSummary } from '@/services/catalogues/catalogueList';
import { saveCatalogue } from '@/services/catalogues/customCatalogues';

import { ElementList } from './ElementList';
import { QuestionList } from './QuestionList';
import { ScrollerContext } from './SortableRows';

interface CatalogueEditorProps {
  /** Undefined for a new catalogue. */
  familyId: string | undefined;
  draft: CatalogueDraft;
  versions: CatalogueSummary[];
}

/** Elements and the chosen one's questions are side by side; a phone shows one or the other. */
export function CatalogueEditor({ familyId, draft, versions }: CatalogueEditorProps): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const isPhone = useLayout() === 'phone';
  const scroller = useAnimatedRef<Animated.ScrollView>();
  const [{ elements: original, ...defaultValues }] = useState(draft);
  const [elements, setElements] = useState(original);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [listsTop, setListsTop] = useState(0);
  const { control, handleSubmit } = useForm<CatalogueSettings>({
    resolver: yupResolver(settingsRules(takenNames(versions, familyId))),
    defaultValues,
  });
  const hasChanges = useFormState({ control }).isDirty || elements !== original;
  const allowLeaving = useDiscardGuard(hasChanges);
  const selected = elements.find(({ id }) => id === selectedId) ?? (isPhone ? undefined : elements[0]);
  const showsQuestionsOnly = isPhone && selected !== undefined;
  const isUsed = versions.some((version) => version.familyId === familyId && version.auditCount > 0);

  async function save(settings: CatalogueSettings): Promise<void> {
    if (hasChanges) {
      await saveCatalogue({ ...settings, elements }, familyId);
      notify(t('common.saved'));
    }
    allowLeaving();
    navigation.goBack();
  }

  function show(elementId: string | null): void {
    setSelectedId(elementId);
    scroller.current?.scrollTo({ y: isPhone || elementId === null ? 0 : listsTop, animated: !isPhone });
  }

  return (
    <Screen
      title={t(familyId ? 'catalogues.editor.title' : 'catalogues.new')}
      body="fill"
      footer={<FormButtons onSave={() => handleSubmit(save, () => show(null))()} />}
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
                  <ElementList elements={elements} selectedId={selected?.id} onSelect={show} onChange={setElements} />
                </View>
              )}
              {selected && (
                <View className="flex-[3]">
                  <QuestionList key={selected.id} element={selected} elements={elements} onChange={setElements} />
                </View>
              )}
            </View>
          </View>
        </ScrollerContext>
      </Animated.ScrollView>
    </Screen>
  );
}
