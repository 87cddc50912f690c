import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ScopeTab } from '@/components/questions/ScopeTab';
import type { Slot } from '@/domain/audits/slots';
import { TRACKS } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';

/** The two tracks on a narrow screen, each showing its state. */
export function TrackTabs({ onSelect }: { onSelect: (slot: Slot) => void }): ReactNode {
  const { t } = useTexts();
  return (
    <View role="tablist" className="flex-row flex-wrap gap-2">
      {TRACKS.map((track) => (
        <ScopeTab
          key={track}
          scope={track}
          name={t(`audits.track.${track}`)}
          shortName={t(`audits.trackShort.${track}`)}
          className="grow"
          onSelect={onSelect}
        />
      ))}
    </View>
  );
}
