import type { LabelledFile } from '../files/types';

export interface MailText {
  subject: string;
  body?: string;
}

export interface Mailer {
  hasAccount(): Promise<boolean>;
  /** Opens the mail app. False if it is known that the user cancelled; true does not mean that mail was sent. */
  compose(text: MailText, attachments: LabelledFile[]): Promise<boolean>;
}
