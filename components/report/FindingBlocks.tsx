import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Body, Caption, Label, Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { BlockOf, Fact, FindingBlock, Picture } from '@/domain/report/blocks';

import { Painted } from './Painted';
import { PreviewPicture } from './PreviewPicture';

export function Photos({ photos }: { photos: Picture[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-3">
      {photos.map((photo) => (
        <View key={photo.label} className="w-80 max-w-full gap-1">
          <View className="bg-inset">
            <PreviewPicture picture={photo} aspectRatio={4 / 3} />
          </View>
          <Caption>
            <Label>{photo.label}</Label>
            {photo.caption && `: ${photo.caption}`}
          </Caption>
        </View>
      ))}
    </View>
  );
}

function FactLines({ facts }: { facts: Fact[] }): ReactNode {
  return facts.map(({ label, value }) => (
    <Caption key={label}>
      <Label>{label}:</Label> {value}
    </Caption>
  ));
}

export function Signatures({ lines }: BlockOf<'signatures'>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-end gap-4">
      {lines.map(({ role, picture, caption }) => (
        <View key={role} className="w-52 max-w-full gap-1">
          {picture && <PreviewPicture picture={{ ...picture, label: role, caption: '' }} aspectRatio={5 / 2} />}
          <Label className="border-t border-edge pt-1">{role}</Label>
          <Caption>{caption}</Caption>
        </View>
      ))}
    </View>
  );
}

export function Finding({
  mark,
  title,
  tags,
  question,
  text,
  inks,
  references,
  photos,
  points,
  morePhotos,
}: FindingBlock): ReactNode {
  return (
    <View className="gap-2 pb-2">
      <View className="flex-row items-center gap-3 rounded-control bg-inset p-2">
        <Painted paint={mark.paint} className="min-h-12 min-w-12">
          <Strong color={mark.paint.text}>{mark.label}</Strong>
        </Painted>
        <View className="flex-1">
          <Strong>{title}</Strong>
          {tags ? <Label>{tags}</Label> : null}
          {question ? <Caption>{question}</Caption> : null}
        </View>
      </View>
      {text ? <Body color={colors.title}>{text}</Body> : null}
      {inks.map((ink) => (
        // Yoga would take the picture's height from its width before the limit.
        <View key={ink.file} style={{ maxWidth: Math.min(640, ink.width / 2) }}>
          <PreviewPicture picture={ink} aspectRatio={ink.width / ink.height} />
        </View>
      ))}
      <FactLines facts={references} />
      {photos.length > 0 && <Photos photos={photos} />}
      {points.map((point) => (
        <View key={point.label} className="gap-1 rounded-control bg-page p-3">
          <Label>{point.label}</Label>
          {point.text !== text && <Body color={colors.title}>{point.text}</Body>}
          <FactLines facts={point.facts} />
          {point.photos.length > 0 && <Photos photos={point.photos} />}
        </View>
      ))}
      {morePhotos ? <Caption>{morePhotos}</Caption> : null}
    </View>
  );
}
