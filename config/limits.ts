export const MEGABYTE = 1024 * 1024;

export const limits = {
  actionPlanBytes: 5 * MEGABYTE,
  actionPlanRows: 2000,
  catalogueBytes: 5 * MEGABYTE,
  catalogueQuestions: 500,
  checklistCells: 60_000,
  spreadsheetUnpackedBytes: 100 * MEGABYTE,
  importedSheetCells: 200_000,
  documentBytes: 250 * MEGABYTE,
  imageBytes: 100 * MEGABYTE,
  imageMegapixels: 210,
  textLength: 20_000,
  stepsPerAudit: 50,
  archiveEntries: 100_000,
  archiveDatabaseBytes: 512 * MEGABYTE,
  photoLongSide: 2048,
  reportPhotosPerSlot: 4,
  marksPerPhoto: 1000,
  pointsPerMark: 2000,
  labelLength: 200,
} as const;
