import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Option } from '@/components/ui/Option';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { Touch } from '@/components/ui/Touch';
import { Body, Label, Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { describeConflict, type ShownSide } from '@/domain/merge/describeConflict';
import { PARTIES, type Conflict, type Pair, type Party, type Winner } from '@/domain/merge/merge';
import { useTexts } from '@/hooks/useTexts';
import type { IncomingArchive } from '@/services/transfer/incoming';
import { joinFilled } from '@/utils/text';

import { PackagedPicture } from './PackagedPicture';

const PICTURE = { contentFit: 'contain', contentPosition: 'left', style: { height: 120 } } as const;

interface SideOptionProps {
  archive: IncomingArchive;
  party: Party;
  side: ShownSide;
  checked: boolean;
  onPress: () => void;
}

function SideOption({ archive, party, side: { authors, text, file }, checked, onPress }: SideOptionProps): ReactNode {
  const { t } = useTexts();
  const side = t(`merge.side.${party}`);
  const heading = authors ? t('merge.sideBy', { side, authors }) : side;
  return (
    <Touch
      role="radio"
      aria-label={`${heading}: ${text}`}
      aria-checked={checked}
      onPress={onPress}
      className={`shrink grow basis-56 gap-2 rounded-control border p-3 ${checked ? 'border-brand bg-page' : 'border-edge bg-card'}`}
    >
      <View className="flex-row items-center gap-3">
        <Icon name={checked ? 'check-circle' : 'circle'} color={checked ? colors.brand : colors.hint} />
        <Label className="shrink">{heading}</Label>
      </View>
      {file && party === 'ours' && <StoredPicture file={file} alt="" {...PICTURE} />}
      {file && party === 'theirs' && <PackagedPicture archive={archive} file={file} {...PICTURE} />}
      <Body color={colors.title}>{text}</Body>
    </Touch>
  );
}

interface ConflictCardProps {
  archive: IncomingArchive;
  pair: Pair;
  conflict: Conflict;
  winner: Winner | null;
  onChoose: (winner: Winner) => void;
}

/** One thing as each side has it. */
export function ConflictCard({ archive, pair, conflict, winner, onChoose }: ConflictCardProps): ReactNode {
  const { t, language } = useTexts();
  const shown = describeConflict(pair, conflict, language);
  const title = joinFilled([shown.subject, shown.aspect], ': ');
  return (
    <View role="radiogroup" aria-label={title} className="gap-2 border-t border-line px-1 py-3">
      <Strong>{title}</Strong>
      <View className="flex-row flex-wrap gap-2">
        {PARTIES.map((party) => (
          <SideOption
            key={party}
            archive={archive}
            party={party}
            side={shown[party]}
            checked={winner === party}
            onPress={() => onChoose(party)}
          />
        ))}
      </View>
      {conflict.both && (
        <Option role="radio" label={t('merge.keepBoth')} checked={winner === 'both'} onPress={() => onChoose('both')} />
      )}
    </View>
  );
}
