import { useState, type ReactNode } from 'react';

import { useJobDialog } from '@/components/transfer/useJobDialog';
import { confirmAction, showMenu, type MenuAction } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import type { ListedDocument, Place } from '@/domain/documents/listing';
import { useTexts } from '@/hooks/useTexts';
import { documentFile } from '@/services/documents/documentFile';
import { deleteDocuments, moveDocuments, setDocumentInReport } from '@/services/documents/manageDocuments';
import { zipDocuments } from '@/services/documents/zipDocuments';
import { reportProblem } from '@/services/problems';
import { today } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

import { PlaceDialog } from '../PlaceDialog';
import { useSendFiles } from '../useSendFiles';
import { RenameDialog } from './RenameDialog';

export interface DocumentActions {
  /** To be drawn by the caller. */
  dialog: ReactNode;
  openMenu: (document: ListedDocument) => Promise<void>;
  /** One as it is, several as a zip. */
  send: (chosen: ListedDocument[]) => Promise<unknown>;
  move: (chosen: ListedDocument[]) => void;
  remove: (chosen: ListedDocument[]) => Promise<void>;
}

const idsOf = (chosen: ListedDocument[]): string[] => chosen.map(({ id }) => id);
/** For a text that names one document and counts several. */
const wordsFor = (chosen: ListedDocument[]) => ({ count: chosen.length, name: chosen[0]?.name });

export function useDocumentActions(): DocumentActions {
  const { t } = useTexts();
  const sendFiles = useSendFiles();
  const [dialog, setDialog] = useState<ReactNode>(null);
  const [runJob, progress] = useJobDialog();
  const close = (): void => setDialog(null);

  async function send(chosen: ListedDocument[]): Promise<unknown> {
    if (chosen.length < 2) return sendFiles(await Promise.all(chosen.map(documentFile)));
    const title = `${t('common.places.documents')} ${today()}`;
    const wording = { title: t('documents.exportZip'), label: t('documents.zipping') };
    const zip = await runJob(wording, (job) => zipDocuments(chosen, title, job));
    return zip && sendFiles(zip);
  }

  function move(chosen: ListedDocument[]): void {
    async function moveTo(place: Place): Promise<void> {
      const names = (await moveDocuments(idsOf(chosen), place)).join(', ');
      close();
      notify(joinFilled([t('documents.moved', wordsFor(chosen)), names && t('documents.numbered', { names })], ' '));
    }
    const onChoose = (place: Place): unknown => moveTo(place).catch(reportProblem);
    setDialog(<PlaceDialog purpose="move" files={chosen} onChoose={onChoose} onClose={close} />);
  }

  async function remove(chosen: ListedDocument[]): Promise<void> {
    const links = chosen.reduce((sum, { linkCount }) => sum + linkCount, 0);
    const warning = {
      title: t('documents.deleteTitle', wordsFor(chosen)),
      message: t('documents.deleteLinks', { count: links }),
      action: t('common.delete'),
      destructive: true,
    };
    if (links > 0 && !(await confirmAction(warning))) return;
    notify(t('documents.deleted', wordsFor(chosen)), await deleteDocuments(idsOf(chosen)));
  }

  const reportMark = ({ id, inReport }: ListedDocument): MenuAction => ({
    label: t(inReport ? 'documents.report.unmark' : 'documents.report.mark'),
    caption: t(inReport ? 'documents.report.unmarkHint' : 'documents.report.markHint'),
    icon: inReport ? 'eye-off' : 'eye',
    run: () => setDocumentInReport(id, !inReport),
  });

  const openMenu = (document: ListedDocument): Promise<void> =>
    showMenu(document.name, [
      {
        label: t('documents.rename'),
        icon: 'edit-2',
        run: () => setDialog(<RenameDialog document={document} onClose={close} />),
      },
      { label: t('documents.move'), icon: 'corner-up-right', run: () => move([document]) },
      document.auditId !== null && (document.inReport || document.linkCount === 0) && reportMark(document),
      { label: t('common.delete'), icon: 'trash-2', destructive: true, run: () => remove([document]) },
    ]);

  return { dialog: progress ?? dialog, openMenu, send, move, remove };
}
