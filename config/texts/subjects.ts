import { auditPlan } from './auditPlan';
import { actionPlan } from './actionPlan';
import { audits } from './audits';
import { auditUndo } from './auditUndo';
import { catalogues } from './catalogues';
import { changes } from './changes';
import { checklists } from './checklists';
import { common } from './common';
import { crashes } from './crashes';
import { development } from './development';
import { documents } from './documents';
import { editor } from './editor';
import { followUps } from './followUps';
import { home } from './home';
import { ink } from './ink';
import { keywords } from './keywords';
import { meeting } from './meeting';
import { merge } from './merge';
import { notes } from './notes';
import { photos } from './photos';
import { points } from './points';
import { question } from './question';
import { report } from './report';
import { scope } from './scope';
import { scoring } from './scoring';
import { settings } from './settings';
import { spreadsheets } from './spreadsheets';
import { steps } from './steps';
import { suppliers } from './suppliers';
import { transfer } from './transfer';
import { unsaved } from './unsaved';

export const subjects = {
  auditPlan,
  actionPlan,
  audits,
  auditUndo,
  catalogues,
  changes,
  checklists,
  common,
  crashes,
  development,
  documents,
  editor,
  followUps,
  home,
  ink,
  keywords,
  meeting,
  merge,
  notes,
  photos,
  points,
  question,
  report,
  scope,
  scoring,
  settings,
  spreadsheets,
  steps,
  suppliers,
  transfer,
  unsaved,
};
