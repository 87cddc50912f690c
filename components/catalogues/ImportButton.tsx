import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactNode } from 'react';

import { ChecklistDialog } from '@/components/checklists/ChecklistDialog';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { FormDialog } from '@/components/ui/FormDialog';
import { Body } from '@/components/ui/Type';
import { Reopen } from '@/components/unsaved/Reopen';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import { toneColors } from '@/config/tokens';
import { countQuestions, type CatalogueSettings, type ElementContent } from '@/domain/catalogues/draft';
import { settingsRules } from '@/domain/catalogues/draftRules';
import type { CatalogueFile } from '@/domain/catalogues/openCatalogueFile';
import { describeProblem, type FileProblem } from '@/domain/catalogues/problems';
import { useTexts } from '@/hooks/useTexts';
import { proposeSettings, readCatalogueFile } from '@/services/catalogues/catalogueFiles';
import { pickFiles } from '@/services/device/picker';
import type { Work } from '@/services/unsaved/unsavedWork';
import { splitEnding } from '@/utils/fileNames';

import { SettingsFields } from './SettingsFields';
import { useImport, type ImportProps } from './useImport';

interface ProblemsProps {
  file: string;
  problems: FileProblem[];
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

type ImportDialogProps = ImportProps & { elements: ElementContent[] };

function ImportDialog(props: ImportDialogProps): ReactNode {
  const { elements, proposed, onClose } = props;
  const { t } = useTexts();
  const store = useImport(props);
  const work: Work = {
    id: `catalogueImport:${proposed.name}`,
    label: 'catalogues.importCsv',
    target: { elements, proposed },
  };
  const form = useKeptForm<CatalogueSettings>(work, {
    resolver: yupResolver(settingsRules([])),
    defaultValues: proposed,
  });

  return (
    <FormDialog
      title={t('catalogues.importCsv')}
      action={t('catalogues.import.run')}
      form={form}
      onSubmit={(settings) => store(elements, settings)}
      onClose={onClose}
    >
      <Body>{t('catalogues.import.found', { elements: elements.length, questions: countQuestions(elements) })}</Body>
      <SettingsFields control={form.control} />
    </FormDialog>
  );
}

export function ImportButton({ onImported }: Pick<ImportProps, 'onImported'>): ReactNode {
  const { t, language } = useTexts();
  const [picked, setPicked] = useState<(CatalogueFile & { file: string; proposed: CatalogueSettings }) | null>(null);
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
      {picked && 'sheets' in picked && <ChecklistDialog {...picked} onClose={close} onImported={onImported} />}
      <Reopen<Pick<ImportDialogProps, 'elements' | 'proposed'>> prefix="catalogueImport:">
        {(found, onClose) => <ImportDialog {...found} onClose={onClose} onImported={onImported} />}
      </Reopen>
    </>
  );
}
