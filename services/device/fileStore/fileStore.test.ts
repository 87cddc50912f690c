import { disk } from '@/tests/standIns/disk';
import { fileStore } from '@/tests/standIns/fileStore';
import { fileStoreContract } from '@/tests/support/fileStoreContract';

describe('the stand-in', () => {
  beforeEach(() => disk.create());
  fileStoreContract(fileStore, (full) => (disk.full = full));
});
