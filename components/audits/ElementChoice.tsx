import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Labelled } from '@/components/ui/Labelled';
import { Option } from '@/components/ui/Option';
import { chaptersOf } from '@/domain/audits/elementLines';
import { headingLabel, type CatalogueElement, type Heading } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';

interface ElementChoiceProps {
  offered: CatalogueElement[];
  /** Element codes. */
  ticked: string[];
  error?: string;
  onChange: (codes: string[]) => void;
}

/** A tick box for each element, and for a heading one that ticks or clears all its parts. */
export function ElementChoice({ offered, ticked, error, onChange }: ElementChoiceProps): ReactNode {
  const { t, language } = useTexts();

  function box(heading: Heading, elements: CatalogueElement[], className: string): ReactNode {
    const codes = elements.map(({ code }) => code);
    const checked = codes.some((code) => ticked.includes(code));
    return (
      <Option
        key={heading.code}
        role="checkbox"
        label={headingLabel(heading, language)}
        checked={checked}
        className={className}
        onPress={() => onChange(checked ? ticked.filter((code) => !codes.includes(code)) : [...ticked, ...codes])}
      />
    );
  }

  return (
    <Labelled label={t('scope.elements')} error={error}>
      <View role="group" aria-label={t('scope.elements')} className="flex-row flex-wrap gap-2">
        {chaptersOf(offered).map(({ heading, hasParts, elements }) =>
          hasParts ? (
            <View key={heading.code} className="w-full gap-2">
              {box(heading, elements, '')}
              <View className="flex-row flex-wrap gap-2 pl-6">
                {elements.map((part) => box(part, [part], 'grow basis-56'))}
              </View>
            </View>
          ) : (
            box(heading, elements, 'grow basis-72')
          ),
        )}
      </View>
    </Labelled>
  );
}
