import { format } from 'date-fns/format';
import fc from 'fast-check';

import { toDay } from '@/utils/dates';

import { daysMeant } from './typedDay';

const meant = (text) => daysMeant(text, '2027-01-06');

test.each([
  ...[
    '2027-03-15',
    '2027/3/15',
    '2027.03.15',
    '20270315',
    '46461',
    '2027年3月15日',
    '2027-03-15T00:00:00Z',
    '2027-03-15 00:00',
  ],
  ...['15.03.2027', '15.3.27', '15. 3. 2027', 'bis 15.03.2027', 'Mo, 15.03.2027', ' 15.03.2027\u00a0'],
  ...['15/03/2027', '3/15/2027', '15/03/27', '3/15/27', '15-03-2027', '3/15/2027 12:00 AM'],
  ...['15 Mar 2027', '15-Mar-27', 'March 15, 2027', 'Monday, March 15th 2027', '15th of March 2027'],
  ...['15. März 2027', '15. Mrz. 27', 'Montag, den 15. Maerz 2027'],
])('%j is 15 March 2027', (text) => expect(meant(text)).toEqual(['2027-03-15']));

test.each([
  ...['CW 14', 'KW 14/2027', 'CW 12 2027', '2027-W14', 'Q2 2027', 'asap', 'end of March 2027', 'March 2027'],
  ...[
    '15.03.',
    '03/2027',
    '31.02.2027',
    '15.03.207',
    '1.-3.12',
    '15.03.2027?',
    '15.03.2027 or 01.04.2027',
    '14',
    '40327',
    '-',
  ],
])('%j is no day', (text) => expect(meant(text)).toEqual([]));

test('a day that can be read in two ways gives both', () => {
  expect(meant('03/04/2027')).toEqual(['2027-03-04', '2027-04-03']);
  expect(meant('28/03/27')).toEqual(['2027-03-28', '2028-03-27']);
  expect(meant('04/04/2027')).toEqual(['2027-04-04']);
  expect(meant('03.04.2027')).toEqual(['2027-04-03']);
});

test('the day that was meant is always among the readings', () => {
  const patterns = fc.constantFrom('d.M.yy', 'dd/MM/yyyy', 'M/d/yy', 'yy-MM-dd', 'd MMM yyyy', 'EEEE, MMMM do yyyy');
  const dates = fc.date({ min: new Date(2026, 0, 1), max: new Date(2030, 11, 31), noInvalidDate: true });
  fc.assert(
    fc.property(dates, patterns, (date, pattern) => meant(format(date, pattern)).includes(toDay(date))),
    { seed: 15, numRuns: 500 },
  );
});
