import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PinnedFooter } from '@/components/frame/PinnedFooter';
import { Button } from '@/components/ui/Button';
import { Label } from '@/components/ui/Type';
import type { ListedDocument } from '@/domain/documents/listing';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';

import type { DocumentActions } from './useDocumentActions';

interface SelectionBarProps {
  chosen: ListedDocument[];
  allChosen: boolean;
  actions: DocumentActions;
  onToggleAll: () => void;
}

export function SelectionBar({ chosen, allChosen, actions, onToggleAll }: SelectionBarProps): ReactNode {
  const { t } = useTexts();
  const compact = useLayout() === 'phone';
  const none = chosen.length === 0;
  return (
    <PinnedFooter>
      <View className="max-w-full grow flex-row flex-wrap items-center justify-between gap-2">
        <Label role="status">{t('documents.selected', { count: chosen.length })}</Label>
        <Button
          variant="quiet"
          label={t(allChosen ? 'documents.selectNone' : 'documents.selectAll')}
          onPress={onToggleAll}
        />
      </View>
      <View className="shrink flex-row flex-wrap justify-end gap-2">
        <Button
          variant="danger"
          icon="trash-2"
          iconOnly={compact}
          label={t('common.delete')}
          disabled={none}
          onPress={() => actions.remove(chosen)}
        />
        <Button
          icon="corner-up-right"
          iconOnly={compact}
          label={t('documents.move')}
          disabled={none}
          onPress={() => actions.move(chosen)}
        />
        <Button
          variant="primary"
          icon="share"
          label={t(chosen.length > 1 ? 'documents.exportZip' : 'documents.export')}
          disabled={none}
          onPress={() => actions.send(chosen)}
        />
      </View>
    </PinnedFooter>
  );
}
