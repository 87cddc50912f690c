/** What the user picks next, and what Android kept for an app that it ended behind the picker. */
export const library = { next: [], pending: [] };

export const photoLibrary = {
  pick: async () => library.next.splice(0),
  interrupted: { take: async () => library.pending.splice(0), onReturn() {} },
};
