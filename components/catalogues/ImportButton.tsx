import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormDialog } from '@/components/ui/FormDialog';
import { ask } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import { Body } from '@/components/ui/Type';
import type { Translate } from '@/config/texts';
import { toneColors } from '@/config/tokens';
import { worded, type CatalogueHead } from '@/domain/catalogues/catalogue';
import { blankSettings, countQuestions, type CatalogueSettings, type ElementContent } from '@/domain/catalogues/draft';
import { settingsRules } from '@/domain/catalogues/draftRules';
import { describeProblem, type CsvProblem, type CsvReading } from '@/domain/catalogues/parseCatalogue';
import { useTexts } from '@/hooks/useTexts';
import { findByName, importCatalogue, readCatalogueFile, replaceCatalogue } from '@/services/catalogues/catalogueFiles';
import { pickFiles } from '@/services/device/picker';
import { splitEnding } from '@/utils/fileNames';

import { SettingsFields } from './SettingsFields';

interface DialogProps {
  file: string;
  onClose: () => void;
}

function ProblemsDialog({ file, problems, onClose }: DialogProps & { problems: CsvProblem[] }): ReactNode {
  const { t } = useTexts();
  return (
    <Dialog title={t('catalogues.import.refusedTitle')} onClose={onClose}>
      <Body>{t('catalogues.import.refused', { file })}</Body>
      {problems.map((problem, index) => (
        <Body key={index} color={toneColors.bad.text}>
          {describeProblem(problem, t)}
        </Body>
      ))}
    </Dialog>
  );
}

/** Null if the name is taken and the user chooses neither way out. */
async function store(
  content: ElementContent[],
  settings: CatalogueSettings,
  t: Translate,
): Promise<CatalogueHead | null> {
  const namesake = await findByName(settings.name);
  if (!namesake) return importCatalogue(content, settings);
  const keepBoth = { label: t('catalogues.import.keepBoth'), value: () => importCatalogue(content, settings) };
  const replace = {
    label: t('catalogues.import.replace'),
    value: () => replaceCatalogue(namesake.familyId, content, settings),
  };
  const chosen = await ask({
    title: t('catalogues.import.takenTitle', { name: settings.name }),
    message: t(namesake.builtIn ? 'catalogues.import.takenByBuiltIn' : 'catalogues.import.taken'),
    choices: namesake.builtIn ? [keepBoth] : [replace, keepBoth],
  });
  return chosen && chosen();
}

interface ImportProps {
  onImported?: (catalogue: CatalogueHead) => void;
}

function ImportDialog(props: DialogProps & ImportProps & { elements: ElementContent[] }): ReactNode {
  const { file, elements, onClose, onImported } = props;
  const { t, language } = useTexts();
  const form = useForm<CatalogueSettings>({
    resolver: yupResolver(settingsRules([])),
    defaultValues: blankSettings(splitEnding(file)[0], language),
  });

  async function submit(settings: CatalogueSettings): Promise<void> {
    const catalogue = await store(elements, settings, t);
    if (!catalogue) return;
    onClose();
    notify(t('catalogues.import.done', worded(catalogue, language)));
    onImported?.(catalogue);
  }

  return (
    <FormDialog
      title={t('catalogues.importCsv')}
      action={t('catalogues.import.run')}
      form={form}
      onSubmit={submit}
      onClose={onClose}
    >
      <Body>{t('catalogues.import.found', { elements: elements.length, questions: countQuestions(elements) })}</Body>
      <SettingsFields control={form.control} />
    </FormDialog>
  );
}

export function ImportButton({ onImported }: ImportProps): ReactNode {
  const { t } = useTexts();
  const [picked, setPicked] = useState<(CsvReading & { file: string }) | null>(null);
  const close = (): void => setPicked(null);

  async function pick(): Promise<void> {
    const [file] = await pickFiles();
    if (file) setPicked({ ...(await readCatalogueFile(file)), file: file.name });
  }

  return (
    <>
      <Button icon="upload" label={t('catalogues.importCsv')} onPress={pick} />
      {picked && 'problems' in picked && <ProblemsDialog {...picked} onClose={close} />}
      {picked && 'elements' in picked && <ImportDialog {...picked} onClose={close} onImported={onImported} />}
    </>
  );
}
