import type { AuditDocument } from '@/domain/documents/document';
import type { LabelledFile } from '@/services/device/files/types';
import { fileStore } from '@/services/device/fileStore';

/** The stored file as it came in, under the document's name. */
export async function documentFile({ file, name, mime }: AuditDocument): Promise<LabelledFile> {
  return { uri: await fileStore.uri(file), name, mime };
}
