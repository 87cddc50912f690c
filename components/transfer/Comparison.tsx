import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Caption, Label } from '@/components/ui/Type';

interface ComparisonProps {
  /** One for each column of values. */
  heads: string[];
  rows: { label: string; values: (string | number)[] }[];
}

/** What a file holds, beside what the device has. */
export function Comparison({ heads, rows }: ComparisonProps): ReactNode {
  return (
    <View role="table" className="overflow-hidden rounded-control border border-line">
      <View role="row" className="flex-row gap-1.5 bg-inset px-2 py-2">
        <View role="cell" className="flex-[4]" />
        {heads.map((head) => (
          <Label key={head} role="columnheader" className="flex-[5] text-right">
            {head}
          </Label>
        ))}
      </View>
      {rows.map(({ label, values }) => (
        <View key={label} role="row" className="flex-row gap-1.5 border-t border-line px-2 py-2">
          <Label role="rowheader" className="flex-[4]">
            {label}
          </Label>
          {values.map((value, index) => (
            <Caption key={index} role="cell" className="flex-[5] text-right">
              {value}
            </Caption>
          ))}
        </View>
      ))}
    </View>
  );
}
