import { createContext, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import type { AuditHead } from '@/domain/audits/audit';
import { proposalsFor, type ProposedField } from '@/domain/audits/proposals';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useToday } from '@/hooks/useToday';
import { readEarlierHeads } from '@/services/audits/earlierHeads';
import { shorten } from '@/utils/text';

/** The text field that last had the cursor. Its proposals outlast the cursor, which a tap on one of them takes away. */
export const LastField = createContext<[name: string, setName: (name: string) => void]>(['', () => {}]);

interface ProposalsProps {
  field: ProposedField;
  onChoose: (change: Partial<AuditHead>) => void;
}

/** What was typed into this field for earlier audits. */
export function Proposals({ field, onChoose }: ProposalsProps): ReactNode {
  const { t } = useTexts();
  const head = useWatch<AuditHead>() as AuditHead;
  const proposals = proposalsFor(field, head, useLive(readEarlierHeads) ?? [], useToday());
  if (proposals.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {proposals.map(({ label, change }) => {
        const text = shorten(label, 60);
        return (
          <Button
            key={label}
            icon="corner-left-up"
            label={text}
            aria-label={t('audits.useProposal', { text })}
            onPress={() => onChoose(change)}
          />
        );
      })}
    </View>
  );
}
