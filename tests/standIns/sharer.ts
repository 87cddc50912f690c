/** Records what left the app. With `cancelsFolder`, the user backs out of "Save to folder". */
export const sharer = {
  hasShareSheet: true,
  cancelsFolder: false,
  shared: [],
  saved: [],
  share: async (file) => void sharer.shared.push(file),
  async saveToFolder(files) {
    if (sharer.cancelsFolder) return null;
    sharer.saved.push(...files);
    return files.map(({ name }) => name);
  },
};

beforeEach(() => void Object.assign(sharer, { cancelsFolder: false, shared: [], saved: [] }));
