import type { ReactNode } from 'react';
import { View } from 'react-native';

import { PageHead } from '@/components/frame/PageHead';
import { Screen } from '@/components/frame/Screen';
import { WorkbookGate } from '@/components/frame/WorkbookGate';
import { CameraAction } from '@/components/photos/CameraAction';
import { CameraButton, LibraryButton } from '@/components/photos/CaptureButtons';
import { DropHint } from '@/components/photos/DropHint';
import { GRID_COLUMN, PhotoGrid } from '@/components/photos/grid/PhotoGrid';
import { useSelection, type Selection } from '@/components/photos/grid/selection';
import { ShotsNotice } from '@/components/photos/grid/ShotsNotice';
import { PhotoButtons } from '@/components/photos/PhotoButtons';
import { usePhotoGroups } from '@/components/photos/useAlbum';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Notice } from '@/components/ui/Notice';
import { Strong } from '@/components/ui/Type';
import { WHOLE_AUDIT } from '@/domain/audits/slots';
import type { PhotoGroup } from '@/domain/photos/album';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useIsCompleted, useWorkbook } from '@/hooks/useWorkbook';
import type { ScreenProps } from '@/types/routes';

function Head({ isEmpty }: { isEmpty: boolean }): ReactNode {
  const { t } = useTexts();
  const completed = useIsCompleted();
  const isPhone = useLayout() === 'phone';
  return (
    <View className={GRID_COLUMN}>
      <View className="gap-3 px-1 pt-4">
        <PageHead title={t('common.places.photos')}>
          {!completed && !isEmpty && <LibraryButton iconOnly={isPhone} placement={WHOLE_AUDIT} />}
        </PageHead>
        {completed && <Notice icon="lock" message={t('audits.errors.completed')} />}
        <ShotsNotice />
        {isEmpty && (
          <EmptyCard
            icon="camera"
            title={t('photos.grid.empty')}
            message={completed ? '' : t('photos.grid.emptyMessage')}
          >
            {!completed && (
              <ButtonRow className="max-w-full justify-center">
                <CameraButton variant="primary" placement={WHOLE_AUDIT} />
                <LibraryButton placement={WHOLE_AUDIT} />
              </ButtonRow>
            )}
          </EmptyCard>
        )}
      </View>
    </View>
  );
}

function SelectionBar({ groups, selection }: { groups: PhotoGroup[]; selection: Selection }): ReactNode {
  const { t } = useTexts();
  const ids = groups.flatMap(({ photos }) => photos.map(({ id }) => id)).filter((id) => selection.ids?.has(id));
  return (
    <>
      <Strong aria-live="polite" className="grow">
        {t('photos.grid.selected', { count: ids.length })}
      </Strong>
      <PhotoButtons ids={ids} onMoved={selection.end} onDeleted={selection.end} />
    </>
  );
}

function AuditPhotos(): ReactNode {
  const { t } = useTexts();
  const title = useWorkbook(({ audit }) => audit.title);
  const groups = usePhotoGroups();
  const selection = useSelection();
  const actions = selection.ids ? (
    <Button variant="onBrand" label={t('common.cancel')} onPress={selection.end} />
  ) : (
    <>
      <Button variant="onBrand" label={t('photos.grid.select')} onPress={() => selection.toggle([])} />
      <CameraAction placement={WHOLE_AUDIT} />
    </>
  );
  return (
    <Screen
      title={title}
      body="fill"
      actions={Boolean(groups?.length) && actions}
      footer={groups && selection.ids && <SelectionBar groups={groups} selection={selection} />}
    >
      {groups && <PhotoGrid groups={groups} selection={selection} head={<Head isEmpty={groups.length === 0} />} />}
      <DropHint placement={WHOLE_AUDIT} />
    </Screen>
  );
}

export default function PhotosScreen({ route }: ScreenProps<'Photos'>): ReactNode {
  return (
    <WorkbookGate auditId={route.params.auditId}>
      <AuditPhotos />
    </WorkbookGate>
  );
}
