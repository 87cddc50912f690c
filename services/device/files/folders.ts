import { Directory, Paths } from 'expo-file-system';

/** The phone's folders. Their paths change when iOS updates the app, so they are never stored. */
export const dataDirectory = (): Directory => new Directory(Paths.document, 'data');
export const mediaDirectory = (): Directory => new Directory(dataDirectory(), 'media');
export const scratchDirectory = (): Directory => new Directory(Paths.cache, 'scratch');

/** For native libraries that take a plain path. */
export const plainPath = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));
