import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { picture } from '@/domain/report/paper/boxes';
import { phoneDisk } from '@/tests/native/expoFileSystem';

import { imaging } from '../imaging';
import { PRINT_TIME_LIMIT_MS, printer } from './index';

jest.mock('../imaging', () => ({ imaging: { open: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

const paper = {
  name: 'Audit report',
  language: 'en',
  pageLabel: (page, pages) => `Page ${page} of ${pages}`,
  content: ['photo.jpg', 'ink.png'].map((file) => picture({ file, width: 4, height: 3 }, '', { width: 8, height: 8 })),
  pictures: ['photo.jpg', 'ink.png'],
};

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

test('prints A4, with the margins given once and in the way that the platform takes them', async () => {
  const { html, ...options } = await printedOptions();
  const isIos = Platform.OS === 'ios';
  const own = isIos ? { margins: { top: 40, right: 40, bottom: 50, left: 48 } } : { textZoom: 100 };
  expect(options).toEqual({ width: 595, height: 842, ...own });
  expect(html.includes('@page{size:A4;margin:40pt 40pt 50pt 48pt')).toBe(!isIos);
});

test('hands over the pictures themselves, in a page that can fetch nothing', async () => {
  const { html } = await printedOptions();
  expect(html.match(/(?<=<img src=")[^"]*/g)).toEqual([
    'data:image/jpeg;base64,cGhvdG8=',
    'data:image/png;base64,aW5r',
  ]);
  expect(html).toContain(`content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"`);
});

test('passes a failure on', async () => {
  printToFileAsync.mockRejectedValue(new Error('An error occured while writing the PDF data'));
  await expect(printer.toPdf(paper)).rejects.toThrow('writing the PDF data');
});

test('gives up on a web view that never answers', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  printToFileAsync.mockImplementation(() => new Promise(() => jest.advanceTimersByTime(PRINT_TIME_LIMIT_MS)));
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
  const content = pictures.map((file) => picture({ file, width: 4, height: 3 }, '', { width: 8, height: 8 }));

  const { html } = await printedOptions({ ...paper, content, pictures });
  const sizes = [...html.matchAll(/base64,([^"]+)/g)].map(([, base64]) => (base64.length * 3) / 4);
  expect(sizes).toEqual(Array(250).fill(Platform.OS === 'ios' ? 54_000 : 480 * 80));
});
