import { notify } from '@/components/ui/toasts';
import { worded, type CatalogueHead } from '@/domain/catalogues/catalogue';
import type { CatalogueSettings, ElementContent } from '@/domain/catalogues/draft';
import { useTexts } from '@/hooks/useTexts';

import { storeImport } from './storeImport';

export interface ImportProps {
  proposed: CatalogueSettings;
  onClose: () => void;
  onImported?: (catalogue: CatalogueHead) => void;
}

type Import = (elements: ElementContent[], settings: CatalogueSettings) => Promise<false | void>;

/** What a dialog's Import button does. False means that the user has cancelled. */
export function useImport({ proposed, onClose, onImported }: ImportProps): Import {
  const { t, language } = useTexts();
  return async (elements, settings) => {
    const catalogue = await storeImport(elements, { settings, proposed }, t);
    if (!catalogue) return false;
    onClose();
    notify(t('catalogues.import.done', worded(catalogue, language)));
    onImported?.(catalogue);
  };
}
