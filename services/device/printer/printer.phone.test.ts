import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { phoneDisk } from '@/tests/native/expoFileSystem';

import { fileStore } from '../fileStore';
import { imaging } from '../imaging';
import { PRINT_TIME_LIMIT_MS, printer } from './index';

jest.mock('../imaging', () => ({ imaging: { open: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const pagesWith = (pictures) => ({
  name: 'Audit report',
  language: 'en',
  pages: pictures.map((file) => [{ kind: 'picture', file, x: 48, y: 40, width: 8, height: 6 }]),
  pictures,
});
const paper = pagesWith(['photo.jpg', 'ink.png']);

beforeEach(() => {
  phoneDisk.write('Documents/data/media/photo.jpg', 'photo');
  phoneDisk.write('Documents/data/media/ink.png', 'ink');
  printToFileAsync.mockReset();
});
afterEach(() => jest.useRealTimers());

async function printedOptions(printed = paper) {
  const uri = phoneDisk.write('Caches/Print/7F3A.pdf', '%PDF');
  printToFileAsync.mockResolvedValue({ uri, numberOfPages: 1 });
  expect(await printer.toPdf(printed)).toBe(uri);
  return printToFileAsync.mock.calls[0][0];
}

test('prints the laid-out pages on A4, with no margins of the platform’s own', async () => {
  const { html, ...options } = await printedOptions();
  expect(options).toEqual({ width: 595, height: 842, textZoom: 100 });
  expect(html).toContain('@page{margin:0}');
  expect(html.match(/<svg /g)).toHaveLength(2);
});

test('Cancel does not wait for the web view, and its late PDF is dropped', async () => {
  const stop = new AbortController();
  const uri = phoneDisk.write('Caches/Print/late.pdf', '%PDF');
  const release = jest.spyOn(fileStore, 'release');
  let finish;
  printToFileAsync.mockImplementation(() => {
    setImmediate(() => stop.abort());
    return new Promise((resolve) => (finish = resolve));
  });
  await expect(printer.toPdf(paper, { signal: stop.signal })).rejects.toThrow('transfer.errors.cancelled');
  finish({ uri });
  await new Promise(setImmediate);
  expect(release).toHaveBeenCalledWith(uri);
});

test('hands over the pictures themselves, in a page that can fetch nothing', async () => {
  const { html } = await printedOptions();
  expect(html.match(/(?<= href=")[^"]*/g)).toEqual(['data:image/jpeg;base64,cGhvdG8=', 'data:image/png;base64,aW5r']);
  expect(html).toContain(`content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`);
});

test('passes a failure on', async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
  await expect(printer.toPdf(paper)).rejects.toThrow('writing the PDF data');
});

test('gives up on a web view that never answers', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  printToFileAsync.mockImplementation(
    () => new Promise(() => setImmediate(() => jest.advanceTimersByTime(PRINT_TIME_LIMIT_MS))),
  );
  await expect(printer.toPdf(paper)).rejects.toThrow('report.errors.printerSilent');
});

test('only Android makes the photos smaller, so that its web view takes the page', async () => {
  const pictures = Array.from({ length: 250 }, (_, index) => `${index}.jpg`);
  for (const file of pictures) phoneDisk.write(`Documents/data/media/${file}`, Buffer.alloc(54_000));
  const jpeg = async (side) => ({
    bytes: side * 80,
    uri: phoneDisk.write('Caches/small.jpg', Buffer.alloc(side * 80)),
  });
  imaging.open.mockResolvedValue({ jpeg, close() {} });

  const { html } = await printedOptions(pagesWith(pictures));
  const sizes = [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) => (base64.length * 3) / 4);
  expect(sizes).toEqual(Array(250).fill(Platform.OS === 'ios' ? 54_000 : 480 * 80));
});
