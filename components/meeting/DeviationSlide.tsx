import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RatingMark } from '@/components/results/RatingMark';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { Touch } from '@/components/ui/Touch';
import { Body, PageTitle, Strong } from '@/components/ui/Type';
import { slotLabel } from '@/domain/audits/labels';
import { slotRef } from '@/domain/audits/slots';
import { worded } from '@/domain/catalogues/catalogue';
import type { Topic } from '@/domain/meeting/agenda';
import type { Photo } from '@/domain/photos/photo';
import { isUnfinished } from '@/domain/points/point';
import { useLayout } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { addPoint } from '@/services/points/points';
import { isBlank, joinFilled } from '@/utils/text';

import { AgreedPoint } from './AgreedPoint';
import { Finding } from './Slides';

function LargePhotos({ photos }: { photos: Photo[] }): ReactNode {
  const { t } = useTexts();
  const [chosen, setChosen] = useState(0);
  const { file, thumbFile, caption } = (photos[chosen] ?? photos[0]) as Photo;
  const nameOf = (index: number): string => t('meeting.photo', { index: index + 1, total: photos.length });
  return (
    <Card className="shrink grow-[3] basis-96">
      <View style={{ aspectRatio: 4 / 3 }}>
        {/* The thumbnail shows at once, until the large picture covers it. */}
        <StoredPicture file={thumbFile} alt="" contentFit="contain" style={FILL} />
        <StoredPicture
          file={file}
          alt={joinFilled([nameOf(chosen), caption], ': ')}
          contentFit="contain"
          style={FILL}
        />
      </View>
      {!isBlank(caption) && <Body>{caption}</Body>}
      {photos.length > 1 && (
        <View className="flex-row flex-wrap gap-2">
          {photos.map((photo, index) => (
            <Touch
              key={photo.id}
              aria-label={nameOf(index)}
              aria-pressed={index === chosen}
              onPress={() => setChosen(index)}
              className={`overflow-hidden rounded-chip border-2 ${index === chosen ? 'border-brand' : 'border-line'}`}
            >
              <StoredPicture file={photo.thumbFile} alt="" style={{ width: 64, height: 52 }} />
            </Touch>
          ))}
        </View>
      )}
    </Card>
  );
}

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function DeviationSlide({ topic, index, total }: { topic: Topic; index: number; total: number }): ReactNode {
  const { t, language } = useTexts();
  const audit = useWorkbook((workbook) => workbook.audit);
  const { slot, answer, photos, inks, points } = topic;
  const { title, text } = worded(slot.question, language);
  const finding = answer.finding.trim();
  const isPhone = useLayout() === 'phone';
  const pictures = photos.length > 0 && <LargePhotos photos={photos} />;

  const raise = (): Promise<number> =>
    addPoint(audit.id, slotRef(slot), { description: finding || text, owner: '', dueDate: null, status: 'Open' });

  return (
    <>
      <PageTitle>{t('meeting.deviation', { index: index + 1, total })}</PageTitle>
      <View className="flex-row flex-wrap items-start gap-4">
        <View className="shrink grow-[2] basis-80 gap-3">
          <Card>
            <View className="flex-row flex-wrap items-center gap-2">
              <RatingMark {...answer} />
              <Strong className="max-w-full grow basis-44">{slotLabel(audit, slot, t, language)}</Strong>
              {slot.question.isStar && <Badge tone="warning" icon="star" label={t('scoring.keyQuestion')} />}
            </View>
            {title !== '' && <Body>{text}</Body>}
            <Finding topic={topic} />
            {finding === '' && inks.length === 0 && <Body>{t('meeting.noFinding')}</Body>}
          </Card>
          {isPhone && pictures}
          {points.map((point) => (
            <AgreedPoint key={point.id} point={point} />
          ))}
          {!points.some(isUnfinished) && <Button once icon="flag" label={t('meeting.agree')} onPress={raise} />}
        </View>
        {!isPhone && pictures}
      </View>
    </>
  );
}
