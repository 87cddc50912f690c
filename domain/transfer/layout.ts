export const MANIFEST_PATH = 'manifest.json';
export const DATABASE_PATH = 'audits.db';
export const MEDIA_PATH = 'media/';

/** Some of Windows' zip tools write paths with backslashes. */
export const withSlashes = (path: string): string => path.replaceAll('\\', '/');

/** Absolute, on a drive, or stepping up: in the notation of any system. */
export const leavesFolder = (path: string): boolean => /^([/\\]|[a-z]:)|(^|[/\\])\.\.([/\\]|$)|\0/i.test(path);

/** The form of the names that the app generates. */
export const isMediaName = (name: unknown): name is string =>
  typeof name === 'string' && /^\w[\w.-]{0,127}$/.test(name);

/** What precedes the archive's own paths: nothing, or the folders that zipping it again has added. */
export function findRoot(paths: string[]): string | undefined {
  const present = new Set(paths);
  return paths
    .filter((path) => `/${path}`.endsWith(`/${MANIFEST_PATH}`) && !path.startsWith('__MACOSX/'))
    .map((path) => path.slice(0, -MANIFEST_PATH.length))
    .sort((a, b) => a.length - b.length)
    .find((root) => present.has(root + DATABASE_PATH) || root.split('/').length <= 2);
}
