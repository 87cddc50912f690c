import type { IconName } from '@/types/icons';
import type { Routes } from '@/types/routes';

import type { TextKey } from './texts';

export const MENU = [
  { route: 'Home', label: 'common.places.audits', icon: 'clipboard' },
  { route: 'Suppliers', label: 'suppliers.title', icon: 'truck' },
  { route: 'AllPoints', label: 'suppliers.allPoints', icon: 'flag' },
  { route: 'Catalogues', label: 'common.places.catalogues', icon: 'book-open' },
  { route: 'ProductGroups', label: 'common.places.productGroups', icon: 'layers' },
  { route: 'Keywords', label: 'common.places.keywords', icon: 'hash' },
  { route: 'Documents', label: 'common.places.documents', icon: 'folder' },
  { route: 'Settings', label: 'common.places.settings', icon: 'settings' },
] as const satisfies { route: keyof Routes; label: TextKey; icon: IconName }[];
