import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Caption, Strong } from '@/components/ui/Type';
import { goesIntoReport } from '@/domain/photos/album';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { readPhoto } from '@/services/photos/album';
import { captionDraftKey, placePhoto, setCaption } from '@/services/photos/arrange';
import { formatInstant } from '@/utils/dates';

import { ReportTick } from '../ReportTick';
import type { ThumbnailProps } from '../Thumbnail';
import { usePlacementLabel } from '../usePhotoIntake';

function ReportState({ photo, index }: ThumbnailProps): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const completed = useIsCompleted();
  if (photo.questionId === null) return <ReportTick photo={photo} />;
  if (goesIntoReport(photo, index)) return <Badge tone="active" icon="file-text" label={t('photos.inReport')} />;
  return (
    <>
      <Badge label={t('photos.notInReport')} />
      {!completed && <Button label={t('photos.viewer.makeFirst')} onPress={() => placePhoto(auditId, photo.id, 0)} />}
    </>
  );
}

/** Where the photo belongs, whether the report shows it, and its caption. */
export function PhotoDetails({ photo, index }: ThumbnailProps): ReactNode {
  const { t, language } = useTexts();
  const auditId = useAuditId();
  const { id } = photo;
  const takenAt = useLive(readPhoto, id)?.takenAt;
  const [caption, changeCaption] = useAutosavedText(captionDraftKey(id), photo.caption, (text) =>
    setCaption(auditId, id, text),
  );
  return (
    <View className="gap-2 p-3">
      <View className="min-h-12 flex-row flex-wrap items-center gap-2">
        <View className="max-w-full grow basis-40">
          <Strong numberOfLines={3}>{usePlacementLabel(photo)}</Strong>
          <Caption>{takenAt ? formatInstant(takenAt, language) : ' '}</Caption>
        </View>
        <ReportState photo={photo} index={index} />
      </View>
      <Field
        key={id}
        label={t('photos.viewer.caption')}
        value={caption}
        onChangeText={changeCaption}
        readOnly={useIsCompleted()}
        enterKeyHint="done"
      />
    </View>
  );
}
