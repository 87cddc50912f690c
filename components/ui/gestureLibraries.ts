import { lazyLibrary } from '@/hooks/lazyLibrary';

export const useSortable = lazyLibrary(async () => (await import('react-native-sortables')).default);
export const useZoomKit = lazyLibrary(() => import('react-native-zoom-toolkit'));
