import { pageHtml } from '@/domain/report/html/page';
import type { Paper } from '@/domain/report/paper/paper';
import { fileStore } from '@/services/device/fileStore';

async function dataUri(file: string): Promise<[string, string]> {
  const type = file.endsWith('.png') ? 'png' : 'jpeg';
  return [file, `data:image/${type};base64,${await fileStore.readBase64(await fileStore.uri(file))}`];
}

/** With its pictures inside it, since iOS prints no local files. */
export async function selfContainedHtml(paper: Paper, options?: { ownMargins: boolean }): Promise<string> {
  return pageHtml(paper, new Map(await Promise.all(paper.pictures.map(dataUri))), options);
}
