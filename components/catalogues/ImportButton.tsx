import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormDialog } from '@/components/ui/FormDialog';
import { notify } from '@/components/ui/toasts';
import { Body } from '@/components/ui/Type';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { toneColors } from '@/config/tokens';
import { worded, type CatalogueHead } from '@/domain/catalogues/catalogue';
import { countQuestions, type CatalogueSettings, type ElementContent } from '@/domain/catalogues/draft';
import { settingsRules } from '@/domain/catalogues/draftRules';
import { describeProblem, type CsvProblem, type CsvReading } from '@/domain/catalogues/parseCatalogue';
import { useTexts } from '@/hooks/useTexts';
import { proposeSettings, readCatalogueFile } from '@/services/catalogues/catalogueFiles';
import { pickFiles } from '@/services/device/picker';
import type { Work } from '@/services/unsaved/unsavedWork';
import { splitEnding } from '@/utils/fileNames';

import { SettingsFields } from './SettingsFields';
import { storeImport } from './storeImport';

interface ProblemsProps {
  file: string;
  problems: CsvProblem[];
  onClose: () => void;
}

function ProblemsDialog({ file, problems, onClose }: ProblemsProps): ReactNode {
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

interface ImportProps {
  onImported?: (catalogue: CatalogueHead) => void;
}

interface ImportDialogProps extends ImportProps {
  elements: ElementContent[];
  proposed: CatalogueSettings;
  onClose: () => void;
}

function ImportDialog(props: ImportDialogProps): ReactNode {
  const { elements, proposed, onClose, onImported } = props;
  const { t, language } = useTexts();
  const work: Work = {
    id: `catalogueImport:${proposed.name}`,
    label: 'catalogues.importCsv',
    target: { elements, proposed },
  };
  const form = useKeptForm<CatalogueSettings>(work, {
    resolver: yupResolver(settingsRules([])),
    defaultValues: proposed,
  });

  async function submit(settings: CatalogueSettings): Promise<false | void> {
    const catalogue = await storeImport(elements, { settings, proposed }, t);
    if (!catalogue) return false;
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
  const { t, language } = useTexts();
  const [picked, setPicked] = useState<(CsvReading & { file: string; proposed: CatalogueSettings }) | null>(null);
  const close = (): void => setPicked(null);

  async function pick(): Promise<void> {
    const [file] = await pickFiles();
    if (!file) return;
    const reading = await readCatalogueFile(file);
    setPicked({ ...reading, file: file.name, proposed: await proposeSettings(splitEnding(file.name)[0], language) });
  }

  return (
    <>
      <Button icon="upload" label={t('catalogues.importCsv')} onPress={pick} />
      {picked && 'problems' in picked && <ProblemsDialog {...picked} onClose={close} />}
      {picked && 'elements' in picked && <ImportDialog {...picked} onClose={close} onImported={onImported} />}
      <Reopen<Pick<ImportDialogProps, 'elements' | 'proposed'>> prefix="catalogueImport:">
        {(found, onClose) => <ImportDialog {...found} onClose={onClose} onImported={onImported} />}
      </Reopen>
    </>
  );
}
