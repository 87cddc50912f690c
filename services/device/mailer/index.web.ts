import type { Mailer } from './types';

/** A `mailto:` link cannot attach a file. */
export const mailer: Mailer = {
  hasAccount: async () => false,
  compose: () => Promise.reject(new Error('The browser cannot attach files to a mail')),
};
