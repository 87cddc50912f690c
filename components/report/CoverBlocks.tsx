import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Body, Caption, Headline, Label, Strong, Subtitle } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { containedSize } from '@/domain/photos/sizes';
import type { BlockOf, Fact, VerdictBlock } from '@/domain/report/blocks';
import { useLayout, useTextScale } from '@/hooks/useLayout';

import { Painted } from './Painted';
import { PreviewPicture } from './PreviewPicture';

const LOGO_ROOM = { width: 190, height: 56 };

export function Letterhead({ name, address, logo }: BlockOf<'letterhead'>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-3">
      <View className="max-w-full grow basis-56">
        {name ? <Strong>{name}</Strong> : null}
        {address ? <Caption>{address}</Caption> : null}
      </View>
      {logo && (
        <View style={{ width: containedSize(logo, LOGO_ROOM).width }}>
          <PreviewPicture picture={logo} aspectRatio={logo.width / logo.height} />
        </View>
      )}
    </View>
  );
}

export function Banner({ kicker, title, subtitle, state, stateNote }: BlockOf<'banner'>): ReactNode {
  return (
    <View className="flex-row flex-wrap justify-between gap-3 rounded-control bg-brand p-4">
      <View className="max-w-full grow basis-64 gap-1">
        <Caption color={colors.card}>{kicker}</Caption>
        <Subtitle color={colors.card}>{title}</Subtitle>
        <Body color={colors.card}>{subtitle}</Body>
      </View>
      <View className="shrink">
        <Strong color={colors.card}>{state}</Strong>
        <Caption color={colors.card}>{stateNote}</Caption>
      </View>
    </View>
  );
}

export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const flexBasis = (useLayout() === 'phone' ? 128 : 224) * useTextScale();
  return (
    <View className="flex-row flex-wrap gap-2">
      {facts.map(({ label, value }) => (
        <View key={label} className="shrink grow rounded-control bg-inset px-3 py-2" style={{ flexBasis }}>
          <Caption>{label}</Caption>
          <Body color={colors.title}>{value}</Body>
        </View>
      ))}
    </View>
  );
}

export function Verdict({ grade, headline, advice, basis, explanation }: VerdictBlock): ReactNode {
  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap items-center gap-4">
        <Painted paint={grade.paint} className="min-h-24 min-w-24">
          <Text
            className={`font-bold ${grade.label.length > 1 ? 'text-2xl' : 'text-grade'}`}
            style={{ color: grade.paint.text }}
          >
            {grade.label}
          </Text>
        </Painted>
        <View className="max-w-full grow basis-56 gap-1">
          <Headline>{headline}</Headline>
          <Body>{advice}</Body>
          <Caption>{basis}</Caption>
        </View>
      </View>
      {explanation && (
        <Notice
          tone="warning"
          icon="corner-right-down"
          message={[explanation.headline, ...explanation.reasons].join('\n')}
        />
      )}
    </View>
  );
}

export function Counts({ counts }: BlockOf<'counts'>): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-2">
      {counts.map(({ label, paint, count }) => (
        <Painted key={label} paint={paint} className="min-w-20 grow">
          <Strong color={paint.text}>{count}</Strong>
          <Caption color={paint.text}>{label}</Caption>
        </Painted>
      ))}
    </View>
  );
}

export function QuestionIndex({ entries }: BlockOf<'index'>): ReactNode {
  return (
    <View className="gap-1">
      {entries.map(({ label, value }, index) => (
        <Caption key={index}>
          <Label>{label}</Label> {value}
        </Caption>
      ))}
    </View>
  );
}
