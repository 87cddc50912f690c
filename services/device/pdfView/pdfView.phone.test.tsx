import { act, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { PdfView } from './index';

const mockPdf = { props: null, mountedWith: 0, told: 0, shown: 0 };

/** Follows RNPDFPdfView.mm: `told` is its `_page`, which scrolling leaves as it is. */
jest.mock('react-native-pdf', () => {
  const { useEffect, useImperativeHandle } = require('react');
  return function Pdf({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ setPage: mockGoTo }));
    useEffect(() => void Object.assign(mockPdf, { props }));
    return null;
  };
});

function show(page) {
  mockPdf.shown = page;
  mockPdf.props.onPageChanged(page);
}

function mockGoTo(page) {
  mockPdf.told = page;
  show(page);
}

function load() {
  mockPdf.mountedWith ||= mockPdf.props.page;
  act(() => mockGoTo(mockPdf.props.page));
  act(() => mockPdf.props.onLoadComplete(20));
}

/** iOS applies again each property that was not the default when the view was mounted. */
const resize = () => act(() => void (Platform.OS === 'ios' && mockPdf.mountedWith !== 1 && show(mockPdf.told)));

const onPage = jest.fn();
const view = (zoom) => <PdfView uri="file:///plan.pdf" startPage={7} zoom={zoom} onOpened={() => {}} onPage={onPage} />;

beforeEach(() => {
  mockPdf.mountedWith = 0;
  onPage.mockClear();
  render(view(1));
  load();
});

test('a PDF opens where it was left, and reports no other page on the way', () => {
  expect([mockPdf.shown, onPage.mock.calls]).toEqual([7, [[7]]]);
});

test('it stays on the page that was scrolled to when the keyboard shows, and when it is zoomed', () => {
  act(() => show(12));
  resize();
  expect(mockPdf.shown).toBe(12);
  screen.rerender(view(2));
  load();
  act(() => show(15));
  resize();
  expect(onPage.mock.calls.flat()).toEqual([7, 12, 12, 15]);
});
