export { makeBackup } from './backup';
export { makeHandOver } from './handOver';
export { importPackage } from './importPackage';
export { openArchive } from './incoming';
export { makePackage } from './makePackage';
export { previewArchive } from './preview';
export { recogniseArchive } from './recognise';
export { restoreBackup, undoRestore } from './restore';
export { zipFiles } from './zipFiles';
