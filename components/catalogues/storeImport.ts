import { ask } from '@/components/ui/questions';
import type { Translate } from '@/config/texts';
import type { CatalogueHead } from '@/domain/catalogues/catalogue';
import type { CatalogueSettings, ElementContent } from '@/domain/catalogues/draft';
import {
  findByName,
  importCatalogue,
  previewReplacement,
  replaceCatalogue,
  type Replacement,
} from '@/services/catalogues/catalogueFiles';
import { joinFilled } from '@/utils/text';

function describe({ language, scheme, lostTags }: Replacement, t: Translate): string {
  const settings = { language: t(`catalogues.languages.${language}`), scheme: t(`scoring.scheme.${scheme}`) };
  const tags = lostTags.map(({ number, words }) => `${words.join(', ')} (${number})`).join('; ');
  return joinFilled(
    [t('catalogues.import.taken', settings), tags && t('catalogues.import.lostTags', { tags })],
    '\n\n',
  );
}

/**
 * Imports a catalogue, and asks what to do if its name is taken; null if the user chooses neither way out. Of the
 * settings, a replacement takes only those that differ from what the form `proposed`.
 */
export async function storeImport(
  content: ElementContent[],
  { settings, proposed }: Record<'settings' | 'proposed', CatalogueSettings>,
  t: Translate,
): Promise<CatalogueHead | null> {
  const namesake = await findByName(settings.name);
  if (!namesake) return importCatalogue(content, settings);
  const { familyId, builtIn } = namesake;
  const change = {
    ...(settings.language !== proposed.language && { language: settings.language }),
    ...(settings.scheme !== proposed.scheme && { scheme: settings.scheme }),
  };
  const keepBoth = { label: t('catalogues.import.keepBoth'), value: () => importCatalogue(content, settings) };
  const replace = { label: t('catalogues.import.replace'), value: () => replaceCatalogue(familyId, content, change) };
  const chosen = await ask({
    title: t('catalogues.import.takenTitle', { name: settings.name }),
    message: builtIn
      ? t('catalogues.import.takenByBuiltIn')
      : describe(await previewReplacement(familyId, content, change), t),
    choices: builtIn ? [keepBoth] : [replace, keepBoth],
  });
  return chosen && chosen();
}
