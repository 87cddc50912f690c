import { laidOut, navigation, startApp, tap, until, WINDOWS } from './phoneApp';

import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Dimensions, Platform } from 'react-native';

import { screens } from '@/app/screenTable';
import { toasts } from '@/components/ui/toasts';
import { translator } from '@/config/texts';
import { supplierKey } from '@/domain/suppliers/names';
import { ARCHIVE_FORMAT } from '@/domain/transfer/manifest';
import { startFollowUp } from '@/services/audits/followUps';
import { completeAudit } from '@/services/audits/lifecycle';
import { read } from '@/services/db/database';
import { SCHEMA_VERSION } from '@/services/db/migrations';
import { importFiles } from '@/services/documents/importFiles';
import { finishShots } from '@/services/photos/shots';
import { openArchive, restoreBackup } from '@/services/transfer/transfers';
import { addAudit, rateAll } from '@/tests/support/device';
import { withOthersWork } from '@/tests/support/zips';
import { pointAt } from '@/tests/support/reports';
import { customerChecklist } from '@/tests/support/spreadsheets';

import { phoneDisk } from './expoFileSystem';
import { layoutFaults } from './layoutFaults';

const SLOW = 600_000;
const SAMPLE = path.join(__dirname, `../samples/format-${ARCHIVE_FORMAT}-schema-${SCHEMA_VERSION}/backup.zip`);

// Yoga is the same on both platforms, so they share the shapes of window.
const { lying, standing, phone } = WINDOWS;
const [EMPTY_IN, FULL_IN] = Platform.OS === 'ios' ? [{ ...phone, fontScale: 1.6 }, lying] : [standing, phone];

let faults, complaints;

beforeEach(() => {
  faults = [];
  complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level).mockImplementation(() => {}));
});

afterEach(() => {
  expect(faults).toEqual([]);
  expect(toasts.get().filter(({ error }) => error)).toEqual([]);
  // The app's timers run freely here.
  expect(complaints.flatMap(({ mock }) => mock.calls).filter(([text]) => !/not wrapped in act/.test(text))).toEqual([]);
});

const idOf = async (query) => (await read((sql) => sql.first(query))).id;

async function addFollowUp() {
  const id = await addAudit({ date: '2020-01-06' });
  await rateAll(id, ({ questionId }) => (questionId === '5.1' ? 4 : 10));
  await pointAt(id, { questionId: '5.1', scope: '' }, 'No approval', { correctiveAction: 'Approve each supplier' });
  await completeAudit(id);
  return startFollowUp(id, 'deviations', translator('en'));
}

/** Opens a screen over Home, taps its way to a dialog if asked to, and checks what shows. */
async function visit([route, params, shown, ...buttons]) {
  const routes = [{ name: 'Home' }, ...(route === 'Home' ? [] : [{ name: route, params }])];
  await act(async () => navigation().reset({ index: routes.length - 1, routes }));
  const isShown = () => screen.queryAllByText(shown).length + screen.queryAllByLabelText(shown).length > 0;
  await until(() => expect({ route, shown, isShown: isShown() }).toEqual({ route, shown, isShown: true }));
  for (const button of buttons) await tap(button);
  const [layers, window] = [await laidOut(), Dimensions.get('window')];
  faults.push(...layoutFaults(layers.at(-1), window).map((fault) => `${[route, ...buttons].join(' ')}: ${fault}`));
  if (buttons.length > 0)
    await act(async () => screen.UNSAFE_root.findAllByType('Modal').at(-1).props.onRequestClose());
  await until(() => expect(screen.UNSAFE_root.findAllByType('Modal')).toEqual([]));
}

test(
  'every screen of a new install',
  async () => {
    await startApp(EMPTY_IN);
    await visit(['Home', undefined, 'New audit']);
    const auditId = await act(() => addAudit());
    for (const stop of [
      ['AuditForm', undefined, 'Audited organisation'],
      ['Overview', { auditId }, 'Start'],
      ['Question', { auditId }, 'Next'],
      ['Report', { auditId }, 'Signatures'],
      ['AuditPlan', { auditId }, 'Timetable'],
      ['Meeting', { auditId }, 'Next'],
      ['OpenPoints', { auditId }, 'Add open point'],
      ['EvidenceCamera', { pointId: 'gone' }, /no longer/],
      ['Notes', { auditId }, 'Notes'],
      ['Photos', { auditId }, 'Choose from library'],
      ['Camera', { auditId }, 'Done'],
      ['PhotoViewer', { auditId, photoId: 'gone' }, /no longer/],
      ['PhotoEditor', { auditId, photoId: 'gone' }, /no longer/],
      ['Documents', undefined, 'Import files'],
      ['DocumentViewer', { documentId: 'gone' }, /no longer/],
      ['Suppliers', undefined, 'No final grade yet'],
      ['Supplier', { supplierId: 'gone' }, 'No audit is left under this name'],
      ['AllPoints', undefined, 'No open points yet'],
      ['Catalogues', undefined, 'Import CSV or Excel'],
      ['Catalogue', { familyId: 'gone' }, /no longer/],
      ['CatalogueEditor', undefined, 'Add element'],
      ['ProductGroups', undefined, 'New product group'],
      ['Keywords', undefined, 'Keyword index'],
      ['Settings', undefined, 'Deutsch'],
    ]) {
      await visit(stop);
    }
  },
  SLOW,
);

test(
  'every screen and the dialogs, after the sample backup is restored',
  async () => {
    await startApp(FULL_IN);
    await act(async () => {
      await restoreBackup(await openArchive(phoneDisk.write('Caches/backup.zip', readFileSync(SAMPLE))));
      await finishShots();
      const files = Object.entries({
        'Plan.pdf': '%PDF-1.4',
        'Sizes.csv': 'Part;Size\nTube;12\n',
        'List.xlsx': await customerChecklist(),
      }).map(([name, text]) => ({ name, mime: '', size: text.length, uri: phoneDisk.write(`Caches/${name}`, text) }));
      await importFiles(files, { place: null }, { onClash: async () => 'keepBoth' });
    });
    const signed = { auditId: await idOf(`SELECT id FROM audits WHERE milestone = 'designFreeze'`) };
    const custom = { auditId: await idOf(`SELECT id FROM audits WHERE kind = 'generic'`) };
    const steps = { auditId: await idOf(`SELECT id FROM audits WHERE kind = 'processStep'`) };
    const followUp = { auditId: await act(addFollowUp) };
    const project = { auditId: await act(() => addAudit({ kind: 'development' })) };
    const stepsOf = ['Pressing', 'Laser welding', 'Painting'].map((name) => ({ id: name, name }));
    const mixed = { auditId: await act(() => addAudit({ ruleSet: 'vda', steps: stepsOf })) };
    const photo = { ...custom, photoId: await idOf(`SELECT id FROM photos WHERE auditId = '${custom.auditId}'`) };
    const family = { familyId: await idOf(`SELECT familyId AS id FROM catalogues WHERE NOT builtIn`) };
    const documentIn = async (name) => ({ documentId: await idOf(`SELECT id FROM documents WHERE name = '${name}'`) });
    const stops = [
      ['Home', undefined, 'Brake line series audit'],
      ['Home', undefined, 'Brake line series audit', /^Date/],
      ['Home', undefined, 'Brake line series audit', /^Delete audit/],
      ['AuditForm', project, 'Part number'],
      ['AuditForm', steps, 'Brake lines'],
      ['AuditForm', mixed, 'Title', /^Scope and rules/, 'New product group'],
      ['Overview', mixed, 'Laser welding'],
      ['Question', { ...mixed, slot: '6.1.1@Painting' }, 'Same for all steps', /^Order/],
      ['Overview', signed, 'Reopen'],
      ['Overview', signed, 'Reopen', 'Start follow-up audit'],
      ['Overview', followUp, 'Audit and follow-ups'],
      ['Question', followUp, 'Did the action work?'],
      ['Overview', steps, 'Start', 'Complete'],
      ['Overview', custom, 'Resume', /^More/],
      ['Question', { ...signed, slot: '2.2@' }, /Maß zu groß|Handwriting 1/],
      ['Question', project, 'Next'],
      ['Question', custom, 'Next', 'Add open point'],
      ['Question', custom, 'Next', /^Write by hand|^Handwrit/],
      ['Question', custom, 'Next', /^Link/],
      ['Report', signed, 'Signatures'],
      ['Report', signed, 'Signatures', /^Hand.over/],
      ['Report', signed, 'Signatures', /^Sign: /],
      ['AuditPlan', signed, 'Timetable'],
      ['Meeting', signed, 'Next'],
      ['OpenPoints', signed, 'Name a project lead'],
      ['OpenPoints', signed, 'Name a project lead', /^Edit open point/],
      ['OpenPoints', signed, 'Name a project lead', 'Reject'],
      ['EvidenceCamera', { pointId: await idOf('SELECT id FROM openPoints') }, 'Done'],
      [
        'DocumentViewer',
        { documentId: await idOf(`SELECT id FROM pointEvidence WHERE name = 'Appointment.txt'`) },
        'Appointment.txt',
      ],
      ['Overview', custom, 'Resume', 'Draft points'],
      ['Overview', custom, 'Resume', 'Complete'],
      ['Notes', signed, /night shift/],
      ['Notes', signed, /night shift/, /^Edit/],
      ['Photos', signed, /^Photo 1/],
      ['Camera', custom, 'Done'],
      ['PhotoViewer', photo, 'Caption'],
      ['PhotoViewer', photo, 'Caption', /^Assign/],
      ['PhotoEditor', photo, 'Arrow'],
      ['Documents', signed, 'Prüfplan.txt'],
      ['DocumentViewer', await documentIn('Plan.pdf'), /of 3/],
      ['DocumentViewer', await documentIn('Sizes.csv'), 'Tube'],
      ['Suppliers', undefined, /^Example Plastics/, 'Sort'],
      ['Supplier', { supplierId: supplierKey({ organisation: 'Example Plastics', site: '' }) }, /^Door module/],
      ['AllPoints', undefined, 'Name a project lead'],
      ['DocumentViewer', await documentIn('List.xlsx'), 'Prozessbegehung'],
      ['Catalogues', undefined, /^Workplace check/],
      ['Catalogue', family, /^Is workstation 1 /],
      ['CatalogueEditor', family, /^E1 Area 1/],
      ['ProductGroups', undefined, 'Bending'],
      ['ProductGroups', undefined, 'Bending', 'New product group'],
      ['Keywords', custom, 'Keyword index'],
      ['Settings', undefined, /^Undo/],
    ];
    expect(new Set(stops.map(([route]) => route))).toEqual(new Set(Object.keys(screens)));
    for (const stop of stops) await visit(stop);

    const returned = await withOthersWork(readFileSync(SAMPLE.replace('backup.zip', 'package.zip')));
    const uri =
      Platform.OS === 'ios' ? phoneDisk.write('Caches/a.zip', returned) : phoneDisk.provide('a.zip', returned);
    getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.zip' }] });
    await visit(['Settings', undefined, 'Restore', 'Restore', 'Merge']);
  },
  SLOW,
);
