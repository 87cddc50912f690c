import { ask, confirmAction, type Choice } from '@/components/ui/questions';
import { notify } from '@/components/ui/toasts';
import type { Translate } from '@/config/texts';
import { useTexts } from '@/hooks/useTexts';
import type { LabelledFile } from '@/services/device/files/types';
import { mailer } from '@/services/device/mailer';
import type { MailText } from '@/services/device/mailer/types';
import { sharer } from '@/services/device/sharer';
import { noteExportCopy } from '@/services/media/exportCopies';

/** `handedOn`: a share sheet, mail app or download got the files, and what became of them is not known. */
export type SendOutcome = 'saved' | 'handedOn' | 'cancelled';

export interface SendOptions {
  /** Skips the question of how the files leave. */
  via?: 'share' | 'mail' | 'folder';
  /** By default the subject is the files' names. */
  mail?: MailText;
}

type Route = (files: LabelledFile[], options: SendOptions, t: Translate) => Promise<SendOutcome>;

const namesOf = (files: LabelledFile[]): string => files.map(({ name }) => name).join(', ');

const toFolder: Route = async (files, _options, t) => {
  const names = await sharer.saveToFolder(files);
  if (!names) return 'cancelled';
  notify(t('documents.send.saved', { names: names.join(', ') }));
  return 'saved';
};

const download: Route = async (files, _options, t) => {
  for (const file of files) await sharer.share(file);
  notify(t('documents.send.downloadStarted', { names: namesOf(files) }));
  return 'handedOn';
};

/** The share sheet takes one file, so several get a button each. Returns whether any was offered. */
async function shareEach(files: LabelledFile[], t: Translate): Promise<boolean> {
  const choices = files.map((file): Choice<LabelledFile> => ({ value: file, label: file.name, icon: 'share-2' }));
  const chosen = files.length > 1 ? await ask({ title: t('common.share'), choices, layout: 'list' }) : files[0];
  if (!chosen) return false;
  await sharer.share(chosen);
  const rest = files.filter((file) => file !== chosen);
  if (rest.length === 0) return true;
  const goOn = { title: t('common.share'), message: namesOf(rest), cancelLabel: t('common.done') };
  if (await confirmAction({ ...goOn, action: t('common.share') })) await shareEach(rest, t);
  return true;
}

const viaShare: Route = async (files, options, t) => {
  if (!sharer.hasShareSheet) return download(files, options, t);
  return (await shareEach(files, t)) ? 'handedOn' : 'cancelled';
};

const viaMail: Route = async (files, options, t) => {
  if (await mailer.hasAccount()) {
    return (await mailer.compose(options.mail ?? { subject: namesOf(files) }, files)) ? 'handedOn' : 'cancelled';
  }
  const shareInstead = await confirmAction({
    title: t('documents.send.noAccount'),
    message: t(sharer.hasShareSheet ? 'documents.send.shareInstead' : 'documents.send.downloadInstead'),
    action: t('common.share'),
  });
  return shareInstead ? viaShare(files, options, t) : 'cancelled';
};

const ROUTES = { share: viaShare, mail: viaMail, folder: sharer.hasShareSheet ? toFolder : download };

const askForRoute: Route = async (files, options, t) => {
  if (!sharer.hasShareSheet) return download(files, options, t);
  const choices: Choice<Route>[] = [
    { value: viaShare, label: t('common.share'), icon: 'share-2' },
    { value: viaMail, label: t('documents.send.byMail'), icon: 'mail' },
    { value: toFolder, label: t('documents.send.toFolder'), icon: 'folder' },
  ];
  const route = await ask({ title: namesOf(files), choices, layout: 'list' });
  return route ? route(files, options, t) : 'cancelled';
};

export type SendFiles = (files: LabelledFile | LabelledFile[], options?: SendOptions) => Promise<SendOutcome>;

/** The one way that files leave the app. Leave them in place afterwards: the receiver may still be reading. */
export function useSendFiles(): SendFiles {
  const { t } = useTexts();
  return (given, options = {}) => {
    const files = [given].flat();
    const route = options.via ? ROUTES[options.via] : askForRoute;
    return route(files, options, t).finally(() => files.forEach(({ uri }) => noteExportCopy(uri)));
  };
}
