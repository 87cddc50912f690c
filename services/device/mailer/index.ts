import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import type { Mailer } from './types';
import { underItsName } from '../files/namedCopy';

export const mailer: Mailer = {
  hasAccount: () => isAvailableAsync(),
  async compose({ subject, body }, files) {
    const attachments = (await Promise.all(files.map(underItsName))).map(({ uri }) => uri);
    // A line break would end the subject's header.
    const oneLine = subject.replace(/\s+/g, ' ').trim();
    const { status } = await composeAsync({ subject: oneLine, body, isHtml: false, attachments });
    return status !== MailComposerStatus.CANCELLED;
  },
};
