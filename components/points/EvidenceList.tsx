import type { ReactNode } from 'react';
import { View } from 'react-native';

import { iconOf } from '@/components/documents/describe';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { notify } from '@/components/ui/toasts';
import { Touch } from '@/components/ui/Touch';
import { Caption, Label } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { Evidence } from '@/domain/points/attachments';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { evidenceOf } from '@/services/db/pointPartRows';
import { photoLibrary } from '@/services/device/photoLibrary';
import { pickFiles } from '@/services/device/picker';
import { removeEvidence } from '@/services/points/evidence';
import { formatDay } from '@/utils/dates';

import { takeEvidence } from './takeEvidence';

function EvidenceRow({ evidence: { id, name, mime, thumbFile, addedAt } }: { evidence: Evidence }): ReactNode {
  const { t, language } = useTexts();
  const navigation = useNavigate();
  const remove = async (): Promise<void> =>
    notify(t('points.history.evidenceRemoved', { name }), await removeEvidence(id));
  return (
    <View className="flex-row items-center rounded-control border border-line bg-card">
      <Touch
        aria-label={t('documents.open', { name })}
        onPress={() => navigation.navigate('DocumentViewer', { documentId: id })}
        className="flex-1 flex-row items-center gap-3 p-1.5"
      >
        <View
          pointerEvents="none"
          className="h-12 w-16 items-center justify-center overflow-hidden rounded-chip bg-inset"
        >
          {thumbFile ? (
            <StoredPicture file={thumbFile} alt="" contentFit="cover" style={{ width: '100%', height: '100%' }} />
          ) : (
            <Icon name={iconOf(mime)} />
          )}
        </View>
        <View className="flex-1">
          <Label numberOfLines={2} color={colors.brand}>
            {name}
          </Label>
          <Caption>{formatDay(addedAt, language)}</Caption>
        </View>
      </Touch>
      <Button
        iconOnly
        once
        variant="quiet"
        icon="trash-2"
        label={t('points.evidence.remove', { name })}
        onPress={remove}
      />
    </View>
  );
}

export function EvidenceFromLibrary({ pointId, ...button }: Partial<ButtonProps> & { pointId: string }): ReactNode {
  const { t } = useTexts();
  const choose = async (): Promise<void> => takeEvidence(pointId, await photoLibrary.pick(), t);
  return <Button icon="image" label={t('photos.fromLibrary')} onPress={choose} {...button} />;
}

/** What shows that a point was dealt with. It can be added at any time. */
export function EvidenceList({ pointId }: { pointId: string }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const evidence = useLive(evidenceOf, pointId);
  const addFiles = async (): Promise<void> => takeEvidence(pointId, await pickFiles({ multiple: true }), t);
  return (
    <View role="group" aria-label={t('points.evidence.title')} className="gap-2">
      <Label>{t('points.evidence.title')}</Label>
      {evidence?.map((one) => (
        <EvidenceRow key={one.id} evidence={one} />
      ))}
      <View className="flex-row flex-wrap gap-2">
        <Button icon="paperclip" label={t('points.evidence.addFiles')} onPress={addFiles} />
        <Button
          iconOnly
          icon="camera"
          label={t('points.evidence.take')}
          onPress={() => navigation.navigate('EvidenceCamera', { pointId })}
        />
        <EvidenceFromLibrary iconOnly pointId={pointId} />
      </View>
    </View>
  );
}
