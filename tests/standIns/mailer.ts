/** Reports no account or success, and records the mails. */
export const mailer = {
  account: true,
  mails: [],
  hasAccount: async () => mailer.account,
  compose: async (text, attachments) => mailer.mails.push({ ...text, attachments }) > 0,
};

beforeEach(() => void Object.assign(mailer, { account: true, mails: [] }));
