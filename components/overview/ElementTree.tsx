import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD } from '@/components/ui/Card';
import { Label } from '@/components/ui/Type';
import { elementLines } from '@/domain/audits/elementLines';
import { headingLabel, TRACKS } from '@/domain/catalogues/catalogue';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';

import { ElementRow, useColumns } from './ElementRow';
import { useOpenFirst } from './useOpenFirst';

/** Progress and result per element, and per track where there are two. */
export function ElementTree(): ReactNode {
  const { t, language } = useTexts();
  const open = useOpenFirst();
  const result = useWorkbook((workbook) => workbook.result);
  const catalogue = useWorkbook((workbook) => workbook.catalogue);
  const columns = useColumns();
  const tracks = TRACKS.every((track) => result.scopes.has(track)) ? [...TRACKS] : [];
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
      {elementLines({ catalogue, result }).map(({ heading, level, codes, figures }) => (
        <ElementRow
          key={`${level} ${heading.code}`}
          title={headingLabel(heading, language)}
          figures={figures}
          tracks={tracks}
          nested={level === 'part'}
          onPress={() => open((slot) => codes.includes(slot.element.code))}
        />
      ))}
    </View>
  );
}
