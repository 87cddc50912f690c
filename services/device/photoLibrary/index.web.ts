import type { PhotoLibrary } from './types';
import { pickFiles } from '../picker/index.web';

// expo-image-picker's browser version fails the whole choice over one file that is no picture.
export const photoLibrary: PhotoLibrary = { pick: () => pickFiles({ type: 'image/*', multiple: true }) };
