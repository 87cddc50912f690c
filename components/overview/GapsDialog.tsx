import type { ReactNode } from 'react';

import { offerNotYetDue } from '@/components/development/offerNotYetDue';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { afterDialogCloses } from '@/components/ui/questions';
import { Body } from '@/components/ui/Type';
import { VirtualList } from '@/components/ui/VirtualList';
import { slotLabel } from '@/domain/audits/labels';
import type { Gap } from '@/domain/audits/workbook';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';

/** More entries than this get a virtual list. */
const SHORT_LIST = 60;

/** What stands between the audit and Complete. Each entry leads to its question. */
export function GapsDialog({ gaps, onClose }: { gaps: Gap[]; onClose: () => void }): ReactNode {
  const texts = useTexts();
  const { t, language } = texts;
  const source = useWorkbookSource();
  const audit = useWorkbook((workbook) => workbook.audit);
  const openQuestion = useOpenQuestion();
  const isShort = gaps.length <= SHORT_LIST;

  async function markRest(): Promise<void> {
    onClose();
    await afterDialogCloses();
    await offerNotYetDue(source, texts);
  }

  const row = ({ slot, lacks }: Gap) => (
    <ListRow
      key={isShort ? slot.key : undefined}
      icon={lacks === 'answer' ? 'help-circle' : 'edit-3'}
      title={slotLabel(audit, slot, t, language)}
      caption={t(`audits.gap.${lacks}`)}
      onPress={() => {
        onClose();
        openQuestion(audit.id, slot.key);
      }}
    >
      <Icon name="chevron-right" />
    </ListRow>
  );

  return (
    <Dialog title={t('audits.gapsTitle')} size={isShort ? 'narrow' : 'tall'} onClose={onClose}>
      <Body>{t('audits.gapsMessage', { count: gaps.length })}</Body>
      {audit.kind === 'development' && gaps.some(({ lacks }) => lacks === 'answer') && (
        <Button icon="clock" label={t('development.markRest')} onPress={markRest} />
      )}
      {isShort ? gaps.map(row) : <VirtualList data={gaps} renderItem={({ item }) => row(item)} />}
    </Dialog>
  );
}
