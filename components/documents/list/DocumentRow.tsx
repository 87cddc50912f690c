import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { CARD } from '@/components/ui/Card';
import { IconPlate } from '@/components/ui/IconPlate';
import { Option } from '@/components/ui/Option';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong } from '@/components/ui/Type';
import type { ListedDocument, Place } from '@/domain/documents/listing';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { joinFilled } from '@/utils/text';

import { factsOf, iconOf } from '../describe';
import { ExportButton } from '../ExportButton';

interface DocumentRowProps {
  document: ListedDocument;
  /** The list's own place. A document of another says where it belongs. */
  place: Place;
  /** Undefined unless documents are being selected. */
  selected?: boolean;
  onPress: () => void;
  onMenu: () => Promise<void>;
}

export function DocumentRow({ document, place, selected, onPress, onMenu }: DocumentRowProps): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const isPhone = useLayout() === 'phone';
  const { name, mime, auditId, auditTitle, linkCount, inReport } = document;
  const facts = factsOf(document, texts);
  const elsewhere = auditId !== place && (auditTitle ?? t('documents.general'));

  if (selected !== undefined) {
    const caption = joinFilled([facts, elsewhere], ' · ');
    return <Option role="checkbox" label={name} caption={caption} checked={selected} onPress={onPress} />;
  }
  return (
    <View className={`${CARD} flex-row items-center pr-1`}>
      <Touch onPress={onPress} className="flex-1 flex-row items-center gap-3 py-3 pl-3">
        {!isPhone && <IconPlate name={iconOf(mime)} />}
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <View className="max-w-full grow">
            <Strong numberOfLines={3}>{name}</Strong>
            <Caption>{facts}</Caption>
          </View>
          {elsewhere && <Badge icon={auditId ? 'clipboard' : 'folder'} label={elsewhere} />}
          {inReport && <Badge tone="active" icon="eye" label={t('documents.report.mark')} />}
          {linkCount > 0 && <Badge tone="active" icon="paperclip" label={t('documents.cited', { count: linkCount })} />}
        </View>
      </Touch>
      <ExportButton variant="quiet" document={document} />
      <Button iconOnly variant="quiet" icon="more-vertical" label={`${t('common.more')}: ${name}`} onPress={onMenu} />
    </View>
  );
}
