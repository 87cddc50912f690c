import { FILES_AT_ONCE, forEachFile } from './promises';

test('after a failure no more files are begun, and those under way end first', async () => {
  const ended = [];
  const working = forEachFile([...Array(100).keys()], async (file) => {
    if (file === 0) throw new Error('ENOSPC');
    await new Promise(setImmediate);
    ended.push(file);
  });
  await expect(working).rejects.toThrow('ENOSPC');
  expect(ended).toHaveLength(FILES_AT_ONCE - 1);
});
