import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { pagesHtml } from '@/domain/report/html/pagesHtml';

/** Call it before the app loads. The function that it returns gives the phone's HTML for the last PDF that the app made. */
export async function watchPrinting(page: Page) {
  await page.addInitScript(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = function (order, ...rest) {
      if (order?.input?.pages) window.printedPages = order.input;
      postMessage.call(this, order, ...rest);
    };
  });
  return async () => {
    const { pages, dataUris } = await page.evaluate(async () => {
      const media = await (await navigator.storage.getDirectory()).getDirectoryHandle('media', { create: true });
      const inlined = async (name) => {
        const reader = new FileReader();
        reader.readAsDataURL(await (await media.getFileHandle(name)).getFile());
        await new Promise((loaded) => (reader.onload = loaded));
        return [name, reader.result];
      };
      return { pages: window.printedPages, dataUris: await Promise.all(window.printedPages.pictures.map(inlined)) };
    });
    return pagesHtml(pages, new Map(dataUris));
  };
}

/** As Android does: on a sheet of the size that the app asks for. */
export async function printInChromium(page: Page, html: string) {
  const webView = await page.context().newPage();
  await webView.setContent(html);
  return webView.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in` }).finally(() => webView.close());
}

/** With the layout engine of iOS. */
export function printInWebKit(html: string, file: string) {
  const script = path.join(__dirname, 'printInWebKit.py');
  // The file printer's name is translated.
  const env = { ...process.env, LC_ALL: 'C.UTF-8', LANGUAGE: 'en' };
  execFileSync('xvfb-run', ['--auto-servernum', '/usr/bin/python3', script, file], { input: html, env, stdio: 'pipe' });
  return readFileSync(file);
}
