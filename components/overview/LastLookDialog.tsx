import { Fragment, type ReactElement, type ReactNode } from 'react';

import { offerNotYetDue } from '@/components/development/offerNotYetDue';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { afterDialogCloses } from '@/components/ui/questions';
import { Body, Strong } from '@/components/ui/Type';
import { VirtualList } from '@/components/ui/VirtualList';
import { slotLabel } from '@/domain/audits/labels';
import type { Doubt, LastLook } from '@/domain/audits/lastLook';
import type { Slot } from '@/domain/audits/slots';
import type { Gap } from '@/domain/audits/workbook';
import { describeIncomplete } from '@/domain/scoring/describe';
import { useNavigate, useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';
import type { IconName } from '@/types/icons';

/** More entries than this get a virtual list. */
const SHORT_LIST = 60;

const ICONS: Record<Gap['lacks'] | Doubt['kind'], IconName> = {
  answer: 'help-circle',
  finding: 'edit-3',
  noPoint: 'flag',
  noRemark: 'message-square',
  noReason: 'slash',
  bookmark: 'bookmark',
  fewEvaluated: 'pie-chart',
  unsortedPhotos: 'image',
};

function Entry({ entry, onClose }: { entry: Gap | Doubt; onClose: () => void }): ReactNode {
  const { t, language } = useTexts();
  const audit = useWorkbook((workbook) => workbook.audit);
  const navigation = useNavigate();
  const openQuestion = useOpenQuestion();
  const named = (slot: Slot): string => slotLabel(audit, slot, t, language);

  function words(): [title: string, caption: string] {
    if ('lacks' in entry) return [named(entry.slot), t(`audits.gap.${entry.lacks}`)];
    const doubt = t(`points.lastLook.doubt.${entry.kind}`);
    if (entry.kind === 'unsortedPhotos') return [t('photos.count', { count: entry.count }), doubt];
    if (entry.kind === 'fewEvaluated') return [doubt, describeIncomplete(entry.verdict, audit, t)];
    return [named(entry.slot), doubt];
  }

  function go(): void {
    onClose();
    if ('slot' in entry) openQuestion(audit.id, entry.slot.key);
    else navigation.navigate('Photos', { auditId: audit.id });
  }

  const [title, caption] = words();
  return (
    <ListRow icon={ICONS['lacks' in entry ? entry.lacks : entry.kind]} title={title} caption={caption} onPress={go}>
      <Icon name="chevron-right" />
    </ListRow>
  );
}

interface LastLookDialogProps extends LastLook {
  onComplete: () => Promise<void>;
  onClose: () => void;
}

/** What stands between the audit and Complete, and what a reviewer would ask. Each entry leads to its place. */
export function LastLookDialog({ gaps, doubts, onComplete, onClose }: LastLookDialogProps): ReactNode {
  const texts = useTexts();
  const { t } = texts;
  const source = useWorkbookSource();
  const kind = useWorkbook(({ audit }) => audit.kind);
  const isBlocked = gaps.length > 0;
  const rows = [...gaps, ...(isBlocked && doubts.length > 0 ? ['heading' as const] : []), ...doubts];
  const isShort = rows.length <= SHORT_LIST;

  async function markRest(): Promise<void> {
    onClose();
    await afterDialogCloses();
    await offerNotYetDue(source, texts);
  }

  const row = (entry: (typeof rows)[number]): ReactElement =>
    entry === 'heading' ? (
      <Strong role="heading" aria-level={3} className="pb-1 pt-3">
        {t('points.lastLook.also')}
      </Strong>
    ) : (
      <Entry entry={entry} onClose={onClose} />
    );

  const footer = !isBlocked && (
    <>
      <Button label={t('common.cancel')} onPress={onClose} />
      <Button variant="primary" icon="check" label={t('points.lastLook.complete')} onPress={onComplete} />
    </>
  );

  return (
    <Dialog
      title={t(isBlocked ? 'audits.gapsTitle' : 'points.lastLook.title')}
      size={isShort ? 'narrow' : 'tall'}
      footer={footer}
      onClose={onClose}
    >
      <Body>{isBlocked ? t('audits.gapsMessage', { count: gaps.length }) : t('points.lastLook.message')}</Body>
      {kind === 'development' && gaps.some(({ lacks }) => lacks === 'answer') && (
        <Button icon="clock" label={t('development.markRest')} onPress={markRest} />
      )}
      {isShort ? (
        rows.map((entry, index) => <Fragment key={index}>{row(entry)}</Fragment>)
      ) : (
        <VirtualList data={rows} renderItem={({ item }) => row(item)} />
      )}
    </Dialog>
  );
}
