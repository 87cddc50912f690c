import type { PDFDocumentProxy } from 'pdfjs-dist';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';

import { colors } from '@/config/tokens';
import { offsetOf, PAGE_GAP, pagesBetween, pageTops, placeAt } from '@/domain/documents/pageLayout';
import { reportProblem } from '@/services/problems';
import { ignoreFailure } from '@/utils/promises';

import { openPdf, shapeOf } from './web/pdfDocument';
import { PdfPage } from './web/PdfPage';
import type { PdfViewProps } from './types';

/** On a wide screen, a page that fitted the width would be far larger than on paper. */
const WIDEST_FIT = 1000;

interface Opened {
  pdf: PDFDocumentProxy;
  /** Stands for every page until it has come into view. */
  firstShape: number;
}

function useOpenedPdf({ uri, password, onOpened, onFailure }: PdfViewProps): Opened | undefined {
  const [opened, setOpened] = useState<Opened>();
  const succeed = useEffectEvent((result: Opened) => {
    setOpened(result);
    onOpened(result.pdf.numPages);
  });
  const fail = useEffectEvent((error: Error) => onFailure(error.name === 'PasswordException' ? 'password' : 'damaged'));
  useEffect(() => {
    let wanted = true;
    const opening = openPdf(uri, password);
    opening.then(
      (task) =>
        task.promise
          .then(async (pdf) => ({ pdf, firstShape: shapeOf(await pdf.getPage(1)) }))
          .then(
            (result) => wanted && succeed(result),
            (error: Error) => wanted && fail(error),
          ),
      reportProblem,
    );
    return () => {
      wanted = false;
      void ignoreFailure(opening.then((task) => task.destroy()));
    };
  }, [uri, password]);
  return opened;
}

function Pages({ ref, pdf, firstShape, zoom, startPage, ...props }: Omit<PdfViewProps, 'uri'> & Opened): ReactNode {
  const scroller = useRef<HTMLDivElement>(null);
  /** Where this view put the scroll bar itself, as opposed to the user. */
  const placedAt = useRef(0);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [shapes, setShapes] = useState(() => Array<number>(pdf.numPages).fill(firstShape));
  const [place, setPlace] = useState(Math.min(startPage, pdf.numPages) - 1);

  const width = Math.max(1, Math.round(Math.min(room.width - 2 * PAGE_GAP, WIDEST_FIT) * zoom));
  const tops = pageTops(shapes, width);
  const height = (tops.at(-1) ?? 0) + PAGE_GAP;
  const offset = Math.min(offsetOf(tops, place), Math.max(0, height - room.height));

  useImperativeHandle(ref, () => ({ goTo: (page) => setPlace(page - 1) }));

  useLayoutEffect(() => {
    const element = scroller.current as HTMLDivElement;
    // A screen that is covered by another has no size, and keeps the one that it had.
    const measure = (): unknown =>
      element.clientWidth > 0 && setRoom({ width: element.clientWidth, height: element.clientHeight });
    const observer = new ResizeObserver(measure);
    observer.observe(element);
    return () => observer.disconnect();
  }, []);

  // The place stays when the zoom, the window or a page's shape changes.
  useLayoutEffect(() => {
    const element = scroller.current as HTMLDivElement;
    if (Math.abs(offset - placedAt.current) < 1) return;
    element.scrollTop = offset;
    placedAt.current = element.scrollTop;
  }, [offset]);

  function follow({ scrollTop }: HTMLDivElement): void {
    if (Math.abs(scrollTop - placedAt.current) < 1) return;
    placedAt.current = scrollTop;
    setPlace(placeAt(tops, scrollTop));
    // The line that decides the page moves down the window as the document goes by, so that both ends are reached.
    const reading = scrollTop + room.height * (scrollTop / Math.max(1, height - room.height));
    props.onPage(Math.floor(placeAt(tops, reading)) + 1);
  }

  const learnShape = (index: number, shape: number): void =>
    setShapes((known) => (known[index] === shape ? known : known.map((old, at) => (at === index ? shape : old))));

  return (
    <div
      ref={scroller}
      role="region"
      aria-label={props.label}
      tabIndex={0}
      onScroll={({ currentTarget }) => follow(currentTarget)}
      style={{ position: 'absolute', inset: 0, overflow: 'auto', overflowAnchor: 'none', scrollbarGutter: 'stable' }}
    >
      <div style={{ position: 'relative', margin: '0 auto', width: width + 2 * PAGE_GAP, height }}>
        {room.width > 0 &&
          pagesBetween(tops, offset - room.height / 2, offset + room.height * 1.5).map((index) => (
            <PdfPage
              key={index}
              pdf={pdf}
              number={index + 1}
              label={props.pageLabel(index + 1)}
              frame={{
                top: (tops[index] ?? 0) + PAGE_GAP,
                left: PAGE_GAP,
                width,
                height: (shapes[index] ?? 1) * width,
              }}
              onShape={(shape) => learnShape(index, shape)}
              failedText={props.damagedPageText}
            />
          ))}
      </div>
    </div>
  );
}

/** Draws only the pages in and near the window. */
export function PdfView(props: PdfViewProps): ReactNode {
  const opened = useOpenedPdf(props);
  return (
    <div style={{ position: 'relative', flex: 1, background: colors.line }}>
      {opened && <Pages {...props} {...opened} />}
    </div>
  );
}
