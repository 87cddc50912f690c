import { fireEvent, render, screen } from '@testing-library/react-native';
import { Line, Rect } from 'react-native-svg';

import { BLANK_ANSWER } from '@/domain/audits/answer';
import { blankHead } from '@/domain/audits/head';
import { buildWorkbook } from '@/domain/audits/workbook';
import { previewItems } from '@/domain/report/previewItems';
import { buildReport } from '@/domain/report/report';
import { bundledCatalogues } from '@/services/catalogues/bundled';

import { PreviewRow } from './PreviewRow';

jest.mock('@/components/ui/Icon', () => ({ Icon: () => null }));
jest.mock('./PreviewPicture', () => ({ PreviewPicture: () => null }));

function itemsOfAudit() {
  const [catalogue] = bundledCatalogues({ process: 'process', potential: 'potential' });
  const head = { ...blankHead('2027-01-06', catalogue.id), title: 'Series audit', organisation: 'Example Tubes' };
  const workbook = buildWorkbook({
    audit: { ...head, state: 'InProgress', strengths: '', improvements: '', history: [] },
    catalogue,
    answers: new Map([['2.1@', { ...BLANK_ANSWER, rating: 4, finding: 'No project manager' }]]),
    earlier: new Map(),
    inked: new Set(),
  });
  const photos = [{ id: 'photo', questionId: '2.1', scope: '', reportFile: 'a.jpg', width: 4, height: 3, caption: '' }];
  const letterhead = { companyName: 'Example Motors', companyAddress: '', logo: null, closingText: null };
  const attachments = {
    points: [],
    photos,
    inks: [],
    documents: [],
    links: [],
    pointOfPhoto: new Map(),
    letterhead,
    lastAudit: null,
    version: 1,
  };
  return previewItems(buildReport(workbook, attachments, 'en', '2027-01-06').sections);
}

test('every part of a report draws with native components, the chart too', () => {
  const rows = itemsOfAudit().map((item) => <PreviewRow key={item.key} item={item} />);
  render(<>{rows}</>);
  const [chartFrame] = screen.UNSAFE_root.findAll(({ props }) => props?.onLayout);
  fireEvent(chartFrame, 'layout', { nativeEvent: { layout: { width: 700 } } });

  expect(screen.getByText('40.0\u00a0% · Not capable')).toBeTruthy();
  expect(screen.getByLabelText(/^P2 Project management: 40\.0\s%, 1 of 7 evaluated/)).toBeTruthy();
  expect(screen.getAllByText('No project manager')).toHaveLength(2);
  expect(screen.getByText('Photo 1')).toBeTruthy();
  const dashed = screen.UNSAFE_root.findAll(({ type, props }) => type === Line && props.strokeDasharray === '5 3.5');
  const [at80, at90, ...others] = new Set(dashed.map(({ props }) => Math.round(props.x1)));
  const bar = screen.UNSAFE_root.findAll(({ type, props }) => type === Rect && props.rx === 3)[0].props;
  // That bar is the 40 % of P2.
  expect([at80, at90, others]).toEqual([Math.round(bar.x + bar.width * 2), Math.round(bar.x + bar.width * 2.25), []]);
  // On a phone, text outside a Text is a crash.
  const holdsText = ({ type, children }) => type === 'View' && children.some((child) => typeof child === 'string');
  expect(screen.UNSAFE_root.findAll(holdsText)).toHaveLength(0);
});
