import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AuditFrame } from '@/components/frame/AuditFrame';
import { useToastsAbove } from '@/components/frame/useToastsAbove';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { usePhotoGroups } from '@/components/photos/useAlbum';
import type { PhotoEvents } from '@/components/photos/usePhotoActions';
import { PhotoDetails } from '@/components/photos/viewer/PhotoDetails';
import { PhotoPager } from '@/components/photos/viewer/PhotoPager';
import { Proposals } from '@/components/photos/viewer/Proposals';
import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { FormScroll } from '@/components/ui/FormScroll';
import { placementOf } from '@/domain/photos/album';
import { afterAssigning } from '@/domain/photos/sorting';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted } from '@/hooks/useWorkbook';
import type { ScreenProps } from '@/types/routes';

function Viewer({ route, navigation }: ScreenProps<'PhotoViewer'>): ReactNode {
  const { t } = useTexts();
  useToastsAbove('top');
  const { auditId, photoId } = route.params;
  const completed = useIsCompleted();
  const isPhone = useLayout() === 'phone';
  const { width, height } = useWindowDimensions();
  const all = usePhotoGroups()?.flatMap(({ photos }) => photos.map((photo, index) => ({ photo, index })));
  const ids = all?.map(({ photo }) => photo.id) ?? [];

  // The pager follows only its own swipes and arrows, so each jump starts it anew.
  const [jumps, setJumps] = useState(0);

  // When the photo is deleted, the one that moves up into its place is shown.
  const found = ids.indexOf(photoId);
  const [lastFound, setLastFound] = useState(found);
  if (found >= 0 && found !== lastFound) setLastFound(found);
  const at = found >= 0 ? found : Math.min(lastFound, ids.length - 1);
  const shown = all?.[at];

  if (!all || !shown)
    return <AuditFrame>{all && <EmptyCard icon="image" title={t('common.errors.gone')} />}</AuditFrame>;

  const { photo } = shown;
  const edit = (): void => navigation.navigate('PhotoEditor', { auditId, photoId: photo.id });
  const sideways = width > height;

  function jumpTo(id: string): void {
    if (!navigation.isFocused()) return;
    navigation.setParams({ photoId: id });
    setJumps((count) => count + 1);
  }

  const events: PhotoEvents = {
    onMoved: () =>
      jumpTo(
        afterAssigning(
          all.map((entry) => entry.photo),
          photo,
        ).id,
      ),
    onDeleted: ids.length === 1 ? navigation.goBack : undefined,
    onUndone: () => jumpTo(photo.id),
  };
  return (
    <AuditFrame
      title={t('photos.numberOf', { number: at + 1, total: ids.length })}
      body="fill"
      photoPlacement={placementOf(photo)}
    >
      <View className={`flex-1 ${sideways ? 'flex-row' : ''}`}>
        <PhotoPager
          key={[jumps, ...ids].join()}
          ids={ids}
          index={at}
          onShow={(id) => navigation.setParams({ photoId: id })}
        />
        <View className={`bg-card ${sideways ? 'w-80' : 'max-h-[60%]'}`}>
          <FormScroll>
            <PhotoDetails {...shown} />
            {!completed && photo.questionId === null && <Proposals photoId={photo.id} {...events} />}
            <View className={`gap-2 px-3 pb-3 ${sideways && !isPhone ? '' : 'flex-row flex-wrap'}`}>
              {!completed && (
                <Button variant="primary" icon="edit-2" className="grow" label={t('common.edit')} onPress={edit} />
              )}
              <PhotoButtons ids={[photo.id]} current={photo} {...events} />
            </View>
          </FormScroll>
        </View>
      </View>
    </AuditFrame>
  );
}

export default function PhotoViewerScreen(props: ScreenProps<'PhotoViewer'>): ReactNode {
  return (
    <WorkbookGate auditId={props.route.params.auditId}>
      <Viewer {...props} />
    </WorkbookGate>
  );
}
