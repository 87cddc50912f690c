import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Caption, Label } from '@/components/ui/Type';
import { colors, toneColors } from '@/config/tokens';
import { CROP_RATIOS, type CropRatio } from '@/domain/editor/crop';
import { chooseColor, chooseRatio, chooseWeight, selectedMark, type Session } from '@/domain/editor/session';
import { INKS, weightOf, WEIGHTS, type Weight } from '@/domain/editor/style';
import { isUpright, keptRect, MARK_COLORS } from '@/domain/photos/edits';
import { useIsCramped } from '@/hooks/useLayout';
import { useTexts } from '@/hooks/useTexts';

import { Pad } from './Pad';
import { useAct, useSession } from './useEditor';

const RATIOS = ['free', ...Object.keys(CROP_RATIOS)] as CropRatio[];

const SAMPLES: Record<Weight, { line: number; letter: number }> = {
  thin: { line: 2, letter: 14 },
  medium: { line: 5, letter: 20 },
  thick: { line: 9, letter: 26 },
};

/** The options are those of the selected mark, or else of the tool. */
const subjectOf = (session: Session) => selectedMark(session)?.kind ?? session.tool;

function shownWeight(session: Session): Weight {
  const mark = selectedMark(session);
  return mark ? weightOf(mark, keptRect(session.edits, session.base)) : session.weight;
}

function Colors(): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const chosen = useSession((session) => (selectedMark(session) ?? session).color);
  return (
    <View role="radiogroup" aria-label={t('editor.colors')} className="grow-[4] basis-48 flex-row">
      {MARK_COLORS.map((color) => (
        <Pad
          key={color}
          label={t(`editor.color.${color}`)}
          checked={color === chosen}
          onPress={() => act(chooseColor, color)}
        >
          <View className="h-7 w-7 rounded-full border border-hint" style={{ backgroundColor: INKS[color].main }} />
        </Pad>
      ))}
    </View>
  );
}

function Weights({ forText }: { forText: boolean }): ReactNode {
  const { t } = useTexts();
  const act = useAct();
  const chosen = useSession(shownWeight);
  const group = forText ? 'fontSize' : 'lineWidth';
  return (
    <View role="radiogroup" aria-label={t(`editor.${group}.name`)} className="grow-[3] basis-36 flex-row">
      {WEIGHTS.map((weight) => (
        <Pad
          key={weight}
          label={t(`editor.${group}.${weight}`)}
          checked={weight === chosen}
          onPress={() => act(chooseWeight, weight)}
        >
          {forText ? (
            <Icon name="type" size={SAMPLES[weight].letter} color={colors.label} />
          ) : (
            <View className="w-7 rounded-full bg-label" style={{ height: SAMPLES[weight].line }} />
          )}
        </Pad>
      ))}
    </View>
  );
}

function Ratios({ stacked }: { stacked: boolean }): ReactNode {
  const isCramped = useIsCramped();
  const { t } = useTexts();
  const act = useAct();
  const chosen = useSession(({ ratio }) => ratio);
  const nameOf = (ratio: CropRatio): string => (ratio === 'free' ? t('editor.freeRatio') : ratio);
  return (
    <View role="radiogroup" aria-label={t('editor.ratios')} className="flex-1 flex-row flex-wrap">
      {RATIOS.map((ratio) => (
        <Pad
          key={ratio}
          label={nameOf(ratio)}
          checked={ratio === chosen}
          onPress={() => act(chooseRatio, ratio)}
          className={stacked || isCramped ? 'basis-[30%]' : 'basis-14'}
        >
          <Label>{nameOf(ratio)}</Label>
        </Pad>
      ))}
    </View>
  );
}

function BlackoutWarning(): ReactNode {
  const { t } = useTexts();
  const { text } = toneColors.warning;
  return (
    <View className="flex-1 flex-row items-center gap-2 rounded-control bg-warning-fill px-3 py-1">
      <Icon name="alert-triangle" size={18} color={text} />
      <Caption color={text} className="flex-1">
        {t('editor.blackoutWarning')}
      </Caption>
    </View>
  );
}

/** Unless `stacked`, one row high whatever it shows, so that the picture does not move under the finger. */
export function ToolOptions({ stacked = false }: { stacked?: boolean }): ReactNode {
  const subject = useSession(subjectOf);
  return (
    <View className="min-h-12 flex-row flex-wrap gap-y-1">
      {subject === 'crop' && <Ratios stacked={stacked} />}
      {subject === 'blackout' && <BlackoutWarning />}
      {subject !== 'crop' && subject !== 'blackout' && (
        <>
          <Colors />
          <Weights forText={isUpright(subject)} />
        </>
      )}
    </View>
  );
}
