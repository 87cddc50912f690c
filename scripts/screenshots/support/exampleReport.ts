import sharp from 'sharp';

import { NOT_EVALUATED, rate } from '@/domain/audits/answer';
import { WHOLE_AUDIT, type Placement } from '@/domain/audits/slots';
import type { Score } from '@/domain/scoring/ratings';
import { completeAudit, saveSummary } from '@/services/audits/lifecycle';
import { setCaption, setInReport } from '@/services/photos/arrange';
import { setLogo } from '@/services/report/logo';
import { setPreference } from '@/services/settings';
import { incomingFile } from '@/tests/standIns/picker';
import { addAudit, rateAll } from '@/tests/support/device';
import { addTestPhoto } from '@/tests/support/photos';
import { answerAt, documentAt, pointAt, sign } from '@/tests/support/reports';

import { drawScene, type Scene } from './shopFloorScenes';

interface Example {
  number: string;
  score: Score;
  finding: string;
  photos?: [Scene, string][];
  point?: [description: string, owner: string, dueDate: string, status?: string];
  document?: string;
}

const FINDINGS: Example[] = [
  {
    number: '6.2.4',
    score: 4,
    finding:
      'Clip width is a special characteristic. On press 4 the last four samples lie above the upper control limit, and no action is recorded. The operator did not know the reaction plan. Parts from these four hours were sent to the warehouse.',
    photos: [['chart', 'Control chart at press 4, with no action entered']],
    point: [
      'Block and sort the parts made since 5 January, 22:00. Train all shifts in the reaction plan.',
      'Quality manager',
      '2027-01-08',
      'InProgress',
    ],
    document: 'Control plan door trim, issue F.pdf',
  },
  {
    number: '6.2.5',
    score: 4,
    finding:
      'Rejected trims are collected in an unmarked blue crate beside the crate of good parts, which is of the same type and colour. The red crates that the work instruction calls for were not at the press.',
    photos: [['crates', 'Good parts on the left, unmarked rejects on the right']],
    point: [
      'Provide locked red reject crates at every press, and add them to the shift handover check.',
      'Production manager',
      '2027-01-15',
    ],
  },
  {
    number: '6.4.2',
    score: 6,
    finding:
      'Calliper G-114, used for the clip width, has been overdue for calibration since September. The gauge list shows it as withdrawn. The other eleven gauges sampled were in date.',
    photos: [['gauge', 'Calliper G-114 in use at press 4']],
    point: [
      'Calibrate G-114, assess the results taken with it, and check all gauges against the list.',
      'Metrology lead',
      '2027-01-22',
    ],
    document: 'Gauge list 2026-12.xlsx',
  },
  {
    number: '6.2.2',
    score: 6,
    finding:
      'Two of the last six start-ups on press 4 have no approval. First-off parts are not kept until the end of the run.',
    photos: [['sheet', 'Two shifts without a signature']],
    point: [
      'Release the press only with a signed start-up approval. Keep first-off parts.',
      'Shift leaders',
      '2027-01-29',
    ],
  },
  {
    number: '5.6',
    score: 6,
    finding:
      'Granulate is not used first in, first out: a lot from August stood behind two newer ones, and one opened bag was not resealed.',
    point: ['Introduce flow lanes for granulate, and a rule for opened bags.', 'Logistics manager', '2027-02-26'],
  },
  {
    number: '4.1',
    score: 8,
    finding: 'The process FMEA is current, but two closed actions have not been rated again.',
    document: 'Process FMEA door trim.pdf',
  },
  {
    number: '7.4',
    score: 10,
    finding: 'Every complaint is reviewed at the press with the shift that made the part.',
  },
];

const MOSTLY_MET = {
  '2.4': 'One of nine changes reached the customer a week after it was decided.',
  '3.5': 'The plan for bought-in parts has no date for the clip supplier’s trial run.',
  '5.3': 'Suppliers are rated every quarter, but two have not been told their rating.',
  '6.1.3': 'A pallet of felt stood uncovered beside the loading door.',
  '6.2.1': 'The instruction at press 5 still shows the earlier packaging.',
  '6.4.4': 'Two moulds in the store have no status label.',
  '6.5.2': 'Scrap is recorded per day, so the shifts cannot be compared.',
  '6.5.3': 'One of five actions was closed with no check that it worked.',
  '7.3': 'The contingency plan for a failed dryer has not been tried.',
};

const SIGNATURES = {
  leadAuditor: [
    'Supplier quality engineer',
    'M15 80c25-90 45-75 25-5 30-50 40-40 40-10 20-30 30-20 35 0s25-35 40-10 40 5 110-12',
  ],
  auditee: ['Plant manager', 'M20 30c60-30 60 40 0 30l15-40-10 70c50-60 50-20 70-25s15-30 30-5 30-25 45-5 50 0 90-15'],
};

const LOGO = `<svg width="420" height="160" fill="none" stroke="#1e3a8a" stroke-width="22">
  <path d="M150 20H30v120h120M30 80h100M200 150V30l95 100 95-100v120" stroke-linejoin="round"/></svg>`;

async function addPhoto(auditId: string, placement: Placement, scene: Scene, caption: string): Promise<string> {
  const { id } = await addTestPhoto(auditId, placement, await drawScene(scene));
  await setCaption(auditId, id, caption);
  return id;
}

/** A process audit of an invented supplier, completed and signed. */
export async function addExampleAudit(): Promise<string> {
  await setPreference('companyName', 'Example Motors, Supplier Quality');
  await setPreference('companyAddress', '1 Example Road\n12345 Example Town');
  await setLogo(await incomingFile('Logo.png', await sharp(Buffer.from(LOGO)).png().toBuffer()));
  const lastYear = await addAudit({ organisation: 'Example Plastics', site: 'Plant 2', date: '2026-01-14' });
  await rateAll(lastYear, (_slot, index) => (index % 4 === 0 ? 8 : 10));
  await completeAudit(lastYear);

  const auditId = await addAudit({
    reportNumber: '2027-001',
    shifts: 'Early and late',
    certificates: 'IATF 16949, valid until May 2028',
    actionPlanDue: '2027-01-20',
    title: 'Door trim series audit',
    organisation: 'Example Plastics',
    site: 'Plant 2',
    auditors: 'Supplier quality engineer (lead), process engineer',
    supplierNumber: '40 217',
    product: 'Door trim, front left and right',
    reason: 'Yearly audit, after two complaints about loose clips',
    participants: 'Plant manager, quality manager, production manager',
    distribution: 'Participants, purchasing',
  });
  await rateAll(auditId);
  for (const [number, finding] of Object.entries(MOSTLY_MET)) await answerAt(auditId, number, { ...rate(8), finding });
  for (const number of ['2.2', '4.5', '6.3.2']) await answerAt(auditId, number, { evidence: { 0: 'seen', 1: 'seen' } });
  await answerAt(auditId, '7.5', { ...NOT_EVALUATED, reason: 'No parts have come back from the field so far.' });
  for (const { number, score, finding, photos = [], point, document } of FINDINGS) {
    const slot = await answerAt(auditId, number, { ...rate(score), finding });
    for (const [scene, caption] of photos) await addPhoto(auditId, slot, scene, caption);
    if (point)
      await pointAt(auditId, slot, point[0], { owner: point[1], dueDate: point[2], status: point[3] ?? 'Open' });
    if (document) await documentAt(auditId, document, [slot]);
  }
  await documentAt(auditId, 'Organisation chart.pdf');
  await setInReport(auditId, await addPhoto(auditId, WHOLE_AUDIT, 'hall', 'The moulding shop, presses 3 to 5'), true);
  await saveSummary(
    auditId,
    'strengths',
    'Projects are well planned and staffed, and changes reach the customer in good time. Tool maintenance is preventive and fully recorded. Complaints are worked through with the operators.',
  );
  await saveSummary(
    auditId,
    'improvements',
    'Discipline at the presses: react to control charts, approve every start-up, and keep rejects apart from good parts. These gaps can explain the loose clips. We will check them again in March.',
  );
  await completeAudit(auditId);
  for (const [role, [name, path]] of Object.entries(SIGNATURES)) {
    await sign(
      auditId,
      role,
      name,
      `<path d="${path}" fill="none" stroke="#000" stroke-width="2.5" stroke-linecap="round"/>`,
    );
  }
  return auditId;
}
