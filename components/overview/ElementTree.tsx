import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Label } from '@/components/ui/Type';
import { isAnswered } from '@/domain/audits/answer';
import type { Slot } from '@/domain/audits/slots';
import { answerOf } from '@/domain/audits/workbook';
import { headingLabel } from '@/domain/catalogues/catalogue';
import { useOpenQuestion } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook, useWorkbookSource } from '@/hooks/useWorkbook';

import { ElementRow, useColumns } from './ElementRow';

/** Progress and result per element; in a development audit also per track. */
export function ElementTree(): ReactNode {
  const { t, language } = useTexts();
  const openQuestion = useOpenQuestion();
  const auditId = useAuditId();
  const source = useWorkbookSource();
  const result = useWorkbook((workbook) => workbook.result);
  const allTracks = useWorkbook(({ audit }) => audit.tracks);
  const elements = useWorkbook(({ catalogue }) => catalogue.elements).filter(({ code }) => result.elements.has(code));
  const columns = useColumns();
  const tracks = allTracks.length > 1 ? allTracks : [];

  function open(belongs: (slot: Slot) => boolean): void {
    const workbook = source.get();
    const slots = workbook.slots.filter(belongs);
    openQuestion(auditId, (slots.find(({ key }) => !isAnswered(answerOf(workbook, key))) ?? slots[0])?.key);
  }

  return (
    <View className={`${CARD} px-4 py-2`}>
      <View aria-hidden className="flex-row gap-2 py-2">
        <Label className="flex-1">{t('audits.element')}</Label>
        {columns && (
          <>
            <Label style={columns.progress}>{t('audits.answered')}</Label>
            {tracks.map((track) => (
              <Label key={track} className="text-right" style={columns.track}>
                {t(`audits.trackShort.${track}`)}
              </Label>
            ))}
          </>
        )}
        <Label className="text-right" style={columns?.result}>
          {t('audits.result')}
        </Label>
      </View>
      {elements.map((element, index) => {
        const { code, group } = element;
        const pooled = group && group.code !== elements[index - 1]?.group?.code && result.groups.get(group.code);
        const figures = result.elements.get(code);
        return (
          <Fragment key={element.id}>
            {pooled && (
              <ElementRow
                title={headingLabel(group, language)}
                figures={pooled}
                tracks={tracks}
                onPress={() => open((slot) => slot.element.group?.code === group.code)}
              />
            )}
            {figures && (
              <ElementRow
                title={headingLabel(element, language)}
                figures={figures}
                tracks={tracks}
                nested={group !== null}
                onPress={() => open((slot) => slot.element.code === code)}
              />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}
