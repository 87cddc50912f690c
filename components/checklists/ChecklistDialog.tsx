import { yupResolver } from '@hookform/resolvers/yup';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { SettingsFields } from '@/components/catalogues/SettingsFields';
import { useImport, type ImportProps } from '@/components/catalogues/useImport';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { GuardedDialog } from '@/components/ui/GuardedDialog';
import { VirtualList, type VirtualListRef } from '@/components/ui/VirtualList';
import type { CatalogueSettings } from '@/domain/catalogues/draft';
import { settingsRules } from '@/domain/catalogues/draftRules';
import { proposeLayout } from '@/domain/checklists/proposeLayout';
import { readChecklist, type ChecklistRow } from '@/domain/checklists/readChecklist';
import type { Sheet } from '@/domain/spreadsheets/sheet';
import { useTexts } from '@/hooks/useTexts';

import { LayoutChoices } from './LayoutChoices';
import { Outcome } from './Outcome';
import { PreviewRow } from './PreviewRow';

/** Shows what would become of a checklist that is not in the template's form, and lets the user correct it. */
export function ChecklistDialog(props: ImportProps & { file: string; sheets: Sheet[] }): ReactNode {
  const { file, sheets, proposed, onClose } = props;
  const { t } = useTexts();
  const store = useImport(props);
  const list = useRef<VirtualListRef<ChecklistRow>>(null);
  const [proposal] = useState(() => proposeLayout(sheets));
  const [layout, setLayout] = useState(proposal);
  const [showsSettings, setShowsSettings] = useState(false);
  const [wantsLeftOut, setWantsLeftOut] = useState(false);
  const { control, handleSubmit, formState } = useForm<CatalogueSettings>({
    resolver: yupResolver(settingsRules([])),
    defaultValues: proposed,
  });
  const name = useWatch({ control, name: 'name' });
  const checklist = useMemo(() => readChecklist(sheets, layout), [sheets, layout]);
  const { rows, elements, problems } = checklist;
  const leftOut = rows.filter(({ kind }) => kind === 'leftOut');
  const onlyLeftOut = wantsLeftOut && leftOut.length > 0;

  function revealSettings(): void {
    setShowsSettings(true);
    list.current?.scrollToOffset({ offset: 0 });
  }

  return (
    <GuardedDialog
      size="tall"
      title={t('checklists.title', { file })}
      hasChanges={formState.isDirty || layout !== proposal}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('catalogues.import.run')}
          disabled={problems.length > 0}
          onPress={() => handleSubmit((settings) => store(elements, settings), revealSettings)()}
        />
      }
    >
      <VirtualList
        ref={list}
        data={onlyLeftOut ? leftOut : rows}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View className="gap-3 p-1 pb-3">
            <Disclosure label={t('checklists.settings')} note={name} open={showsSettings} onToggle={setShowsSettings}>
              <SettingsFields control={control} />
            </Disclosure>
            <LayoutChoices sheets={sheets} layout={layout} onChange={setLayout} />
            <Outcome {...{ checklist, onlyLeftOut }} leftOutCount={leftOut.length} onFilter={setWantsLeftOut} />
          </View>
        }
        renderItem={({ item }) => (
          <PreviewRow
            entry={item}
            problem={problems.find(({ line, sheet }) => line === item.row.line && sheet === item.sheet)}
            onChange={(kind) => setLayout({ ...layout, kinds: { ...layout.kinds, [item.id]: kind } })}
          />
        )}
      />
    </GuardedDialog>
  );
}
