import { blankHead } from './head';
import { nextReportNumber, proposalsFor } from './proposals';

const TODAY = '2027-01-06';
const head = (values) => ({ ...blankHead(TODAY, 'process'), ...values });

test.each([
  [[], '2027-001'],
  [[['2027-009', TODAY]], '2027-010'],
  [[['2026-041', '2026-12-01']], '2027-001'],
  [[['A 7/2027', TODAY]], 'A 8/2027'],
  [[['QA-99', '2026-12-01']], 'QA-100'],
  [[['Audit', TODAY]], 'Audit-2'],
  [
    [
      ['R1', TODAY],
      ['R2', TODAY],
    ],
    'R3',
  ],
])('after %j the report number is %s', (earlier, next) => {
  expect(
    nextReportNumber(
      earlier.map(([reportNumber, date]) => head({ reportNumber, date })),
      TODAY,
    ),
  ).toBe(next);
});

test('a known organisation is proposed once per site, and brings its site and number', () => {
  const earlier = [
    head({ organisation: 'Müller Guss', site: 'Ulm', supplierNumber: '4711' }),
    head({ organisation: 'MÜLLER  GUSS', site: 'ulm' }),
    head({ organisation: 'Müller Guss', site: 'Brno' }),
    head({ organisation: 'Example Tubes' }),
  ];
  expect(proposalsFor('organisation', head({ organisation: 'muel' }), earlier, TODAY)).toEqual([
    { label: 'Müller Guss, Ulm', change: { organisation: 'Müller Guss', site: 'Ulm', supplierNumber: '4711' } },
    { label: 'Müller Guss, Brno', change: { organisation: 'Müller Guss', site: 'Brno' } },
  ]);
  expect(proposalsFor('supplierNumber', head({ organisation: 'Example Tubes' }), earlier, TODAY)).toEqual([]);
});
