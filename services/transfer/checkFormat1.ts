import { storedResult } from '@/domain/audits/workbook';
import { AppError } from '@/domain/errors';
import { MEDIA_PATH } from '@/domain/transfer/layout';
import { requireWorkbook } from '@/services/db/auditRows';
import type { Sql } from '@/services/db/sql';
import type { ArchiveEntry, Unpacked } from '@/services/device/archive/types';

const JPEG_AND_PNG = ['\xff\xd8\xff', '\x89PN'];

async function checkFiles(copy: Sql, entries: Map<string, ArchiveEntry>, unpacked: Unpacked): Promise<void> {
  // A shot is whatever the camera or library delivered, and its row has no size.
  const others = await copy.all<{ file: string; size: number | null }>(
    'SELECT file, sizeBytes AS size FROM documents UNION ALL SELECT file, NULL FROM shots',
  );
  const sizes = new Map(others.map(({ file, size }) => [file, size]));
  for (const [file, { size }] of entries) {
    const fits = sizes.has(file)
      ? size > 0 && size === (sizes.get(file) ?? size)
      : JPEG_AND_PNG.includes(String.fromCharCode(...(await unpacked.readStart(file, 3))));
    if (!fits) throw new AppError('transfer.errors.changed', { file: MEDIA_PATH + file });
  }
}

async function checkResults(copy: Sql): Promise<void> {
  for (const { id } of await copy.all<{ id: string }>('SELECT id FROM audits')) {
    const { audit, result } = await requireWorkbook(copy, id);
    const { percent, band } = storedResult(result);
    if (percent !== audit.percent || band !== audit.band) {
      throw new AppError('transfer.errors.scoresChanged', { title: audit.title });
    }
  }
}

/**
 * Format 1 has no checksums. Its rows do tell each document's size, which files are pictures, and the result that each
 * audit's answers gave. `entries` are those of the media files, by name.
 */
export async function checkFormat1(copy: Sql, entries: Map<string, ArchiveEntry>, unpacked: Unpacked): Promise<void> {
  await checkFiles(copy, entries, unpacked);
  await checkResults(copy);
}
