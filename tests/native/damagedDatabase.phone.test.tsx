import { find, findText, tap } from './phoneApp';

import { render } from '@testing-library/react-native';

import { AuditApp } from '@/app/AuditApp';
import { startApp } from '@/hooks/useStartup';
import { closeDatabase } from '@/services/db/database';
import { dataDirectory } from '@/services/device/files/folders';
import { sweepMedia } from '@/services/media/sweep';

import { phoneDisk } from './expoFileSystem';

jest.mock('@/services/housekeeping', () => ({ keepHouse: async () => {} }));

test('a damaged database is set aside after a question, and its files stay', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const damaged = 'x'.repeat(9000);
  phoneDisk.write('Documents/data/audits.db', damaged);
  const photo = phoneDisk.write('Documents/data/media/photo.jpg', 'only copy');
  startApp();
  render(<AuditApp />);
  await tap('Set damaged data aside');
  await findText('Set the damaged data aside?');
  await tap('Set aside');
  await find('button', 'I have a backup');

  await sweepMedia();
  await closeDatabase();
  const kept = dataDirectory()
    .list()
    .find(({ name }) => name.startsWith('damaged-'));
  expect([kept.uri, photo].map((uri) => String(phoneDisk.read(uri)))).toEqual([damaged, 'only copy']);
});
