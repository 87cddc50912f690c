/** They hold none of the app's state, and loading them for each start would take most of the time. */
const KEPT_LIBRARIES = [
  'better-sqlite3',
  'hucre/xlsx',
  'sharp',
  'yup',
  'date-fns/format',
  'date-fns/locale/de',
  'date-fns/locale/en-GB',
];

for (const name of KEPT_LIBRARIES) {
  const library = jest.requireActual(name);
  jest.doMock(name, () => library);
}

const SERVICES = `startup autosave problems db/database db/auditRows db/tables
  audits/answers audits/createAudit audits/editHead audits/lifecycle audits/milestones audits/followUps points/verify auditPlan/auditPlan
  points/points notes/notes notes/noteToFinding ink/inks ink/signatures photos/shots photos/arrange editor/saveEdits
  points/deletePoint points/evidence points/drafts points/agree settings report/logo keywords/tags
  actionPlan/exportPlan actionPlan/openPlan actionPlan/applyPlan
  documents/manageDocuments documents/links catalogues/customCatalogues steps/productGroups
  report/exportReport transfer/auditUndo transfer/transfers transfer/undoExpiry unsaved/unsavedWork`.split(/\s+/);

const SUPPORT = ['standIns/disk', 'standIns/picker', 'support/archives', 'support/documents'];

/** The services, loaded afresh as in a new process, on the storage in `root`. */
export function loadApp(root) {
  jest.resetModules();
  const paths = [...SERVICES.map((name) => `@/services/${name}`), ...SUPPORT.map((name) => `@/tests/${name}`)];
  const app = Object.assign({}, ...paths.map((path) => jest.requireActual(path)));
  app.disk.root = root;
  return app;
}
