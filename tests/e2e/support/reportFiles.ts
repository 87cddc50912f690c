import { execFileSync } from 'node:child_process';

const poppler = (tool, options, pdf) => execFileSync(tool, options, { input: pdf, encoding: 'utf8' });

/** Each page's text, with single plain spaces. */
export const pdfPages = (pdf: Buffer) =>
  poppler('pdftotext', ['-raw', '-', '-'], pdf)
    .split('\f')
    .slice(0, -1)
    .map((text) => text.replace(/\s+/g, ' ').trim());

/** In points. */
export const pdfPageSize = (pdf: Buffer) =>
  /Page size:\s+([\d.]+) x ([\d.]+)/
    .exec(poppler('pdfinfo', ['-'], pdf))
    .slice(1)
    .map(Number)
    .map(Math.round);

/** How far any word reaches to the right, in points. */
export const pdfRightEdge = (pdf: Buffer) =>
  Math.max(
    ...[...poppler('pdftotext', ['-bbox', '-', '-'], pdf).matchAll(/xMax="([\d.]+)"/g)].map(([, x]) => Number(x)),
  );

/** Each picture's pixels, and the pixels per inch at which it is drawn across and down. */
export const pdfPictures = (pdf: Buffer) =>
  poppler('pdfimages', ['-list', '-'], pdf)
    .split('\n')
    .map((row) => row.trim().split(/\s+/))
    .filter((cells) => cells[2] === 'image')
    .map((cells) => ({
      width: Number(cells[3]),
      height: Number(cells[4]),
      ppi: [Number(cells[12]), Number(cells[13])],
    }));

/** Each page's words with their frames, in points. */
export const pdfWords = (pdf: Buffer) =>
  poppler('pdftotext', ['-bbox', '-', '-'], pdf)
    .split('<page ')
    .slice(1)
    .map((page) =>
      [...page.matchAll(/xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g)].map(([, ...found]) => {
        const [left, top, right, bottom] = found.slice(0, 4).map(Number);
        return { left, top, right, bottom, text: found[4] };
      }),
    );

/** All of the text as a reader searches it: in reading order, without blanks and marks of direction. */
export const pdfSearchText = (pdf: Buffer) => searchForm(poppler('pdftotext', ['-', '-'], pdf));

export const searchForm = (text: string) => text.normalize('NFKC').replace(/[\s\u202a-\u202e]/g, '');
