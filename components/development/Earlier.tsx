import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InkStrip } from '@/components/ink/InkStrip';
import { SmallPicture } from '@/components/points/SmallPicture';
import { ratedLabel } from '@/components/results/RatingMark';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Body, Caption } from '@/components/ui/Type';
import type { SlotFinder } from '@/domain/audits/run';
import { isFollowUp } from '@/domain/followUps/followUp';
import { lastAskedIn } from '@/domain/followUps/lastTime';
import { isLow } from '@/domain/scoring/ratings';
import { useLive } from '@/hooks/useLive';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { earlierExhibits } from '@/services/audits/earlierExhibits';
import { isBlank, joinFilled } from '@/utils/text';

/** What the slot got last time. */
export function EarlierScore({ find }: { find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const earlier = useWorkbook((workbook) => workbook.earlier.get(find(workbook).key));
  const label = useWorkbook(({ audit }) => (isFollowUp(audit) ? 'followUps.lastScore' : 'development.lastMilestone'));
  if (!earlier) return null;
  const answer = earlier.notYetDue ? t('scoring.notYetDue') : ratedLabel(earlier, t);
  return <Badge tone={isLow(earlier.rating) ? 'warning' : 'neutral'} label={t(label, { answer })} />;
}

/** `auditId` is the earlier audit's, in which its photos open. */
function FoundIn({ auditId, find }: { auditId: string; find: SlotFinder }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  const slot = useWorkbook(find);
  const earlier = useWorkbook((workbook) => workbook.earlier.get(slot.key));
  const exhibits = useLive(earlierExhibits, auditId);
  const [inks, photos, links] = [
    exhibits?.inks.get(slot.key),
    exhibits?.photos.get(slot.key),
    exhibits?.links.get(slot.key),
  ];
  if (!earlier) return null;
  // A low score without typed text had a handwritten finding.
  const isInkAway = exhibits === null && isLow(earlier.rating) && isBlank(earlier.finding);
  if (isBlank(earlier.finding) && !inks && !photos && !links && !isInkAway) return null;
  return (
    <View
      role="group"
      aria-label={t('followUps.lastTime')}
      className="gap-2 rounded-control border border-line bg-inset p-3"
    >
      <Body>{t('development.lastFinding', { finding: earlier.finding.trim() })}</Body>
      {isInkAway && <Caption>{t('followUps.inkAway')}</Caption>}
      {inks && <InkStrip key={slot.key} readOnly target={{ auditId, slot }} inks={inks} />}
      {(photos || links) && (
        <View className="flex-row flex-wrap items-center gap-2">
          {photos?.map(({ id, thumbFile, caption }, index) => (
            <SmallPicture
              key={id}
              file={thumbFile}
              aria-label={joinFilled([t('followUps.lastPhoto', { number: index + 1 }), caption], ', ')}
              onPress={() => navigation.navigate('PhotoViewer', { auditId, photoId: id })}
            />
          ))}
          {links?.map(({ id, name, documentId }) => (
            <Button
              key={id}
              icon="file-text"
              label={name}
              onPress={() => navigation.navigate('DocumentViewer', { documentId })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Last time's finding, with its handwriting, photos and cited documents. */
export function EarlierFinding({ find }: { find: SlotFinder }): ReactNode {
  const auditId = useWorkbook((workbook) => lastAskedIn(workbook.audit, find(workbook).key)?.id);
  return auditId ? <FoundIn auditId={auditId} find={find} /> : null;
}
