export { makeBackup } from './backup';
export { makeHandOver } from './handOver';
export { importPackage } from './importPackage';
export { openArchive } from './incoming';
export { makePackage } from './makePackage';
export { previewArchive } from './preview';
export { restoreBackup, undoRestore } from './restore';
