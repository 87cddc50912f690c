import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Body, Caption, Subtitle } from '@/components/ui/Type';
import type { PreviewItem } from '@/domain/report/previewItems';

import { Banner, Counts, Facts, Letterhead, QuestionIndex, Verdict } from './CoverBlocks';
import { ElementChart } from './ElementChart';
import { Finding, Photos, Signatures } from './FindingBlocks';
import { Matrix, Table } from './TableBlocks';

function BlockView({ block, continues }: Pick<PreviewItem, 'block' | 'continues'>): ReactNode {
  switch (block.kind) {
    case 'banner':
      return <Banner {...block} />;
    case 'letterhead':
      return <Letterhead {...block} />;
    case 'facts':
    case 'keyFacts':
      return <Facts {...block} />;
    case 'verdict':
      return <Verdict {...block} />;
    case 'counts':
      return <Counts {...block} />;
    case 'text':
      return block.warning ? <Notice tone="warning" message={block.text} /> : <Body>{block.text}</Body>;
    case 'index':
      return <QuestionIndex {...block} />;
    case 'table':
      return <Table {...block} continues={continues} />;
    case 'matrix':
      return <Matrix {...block} continues={continues} />;
    case 'chart':
      return <ElementChart {...block} />;
    case 'finding':
      return <Finding {...block} />;
    case 'photos':
      return <Photos {...block} />;
    case 'summary':
      return <Facts facts={block.parts} />;
    case 'signatures':
      return <Signatures {...block} />;
    default:
      return block satisfies never;
  }
}

/** A slice of its section's card. */
export function PreviewRow({ item }: { item: PreviewItem }): ReactNode {
  const { opens, closes, continues, block } = item;
  const top = opens ? 'rounded-t-card border-t pt-4' : continues ? '' : 'pt-3';
  return (
    <View
      className={`gap-2 border-x border-line bg-card px-4 ${top} ${closes ? 'mb-4 rounded-b-card border-b pb-4' : ''}`}
    >
      {opens?.title ? <Subtitle>{opens.title}</Subtitle> : null}
      {opens?.intro ? <Caption>{opens.intro}</Caption> : null}
      <View>
        <BlockView block={block} continues={continues} />
      </View>
    </View>
  );
}
