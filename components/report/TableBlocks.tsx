import type { ReactNode } from 'react';
import { Text, View } from 'react-native';

import { Caption, Label, Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import type { Cell, Column, MatrixBlock, TableBlock } from '@/domain/report/blocks';
import { useLayout } from '@/hooks/useLayout';

import { Painted } from './Painted';

interface Continued {
  continues: boolean;
}

function CellText({ cell, centred }: { cell: Cell; centred?: boolean }): ReactNode {
  const { text, note, strong, paint } = cell;
  const Main = strong ? Label : Caption;
  const align = centred ? 'text-center' : '';
  const lines = (
    <>
      <Main color={paint?.text ?? colors.title} className={align}>
        {text}
      </Main>
      {note ? (
        <Text className={`text-xs ${align}`} style={{ color: paint?.text ?? colors.body }}>
          {note}
        </Text>
      ) : null}
    </>
  );
  return paint ? <Painted paint={paint}>{lines}</Painted> : lines;
}

function WideRow({ columns, cells, className }: { columns: Column[]; cells: Cell[]; className: string }): ReactNode {
  return (
    <View className={`flex-row ${className}`}>
      {columns.map(({ width, centred }, index) => (
        <View key={index} className="px-1.5 py-2" style={{ width: `${width}%` }}>
          <CellText cell={cells[index] as Cell} centred={centred} />
        </View>
      ))}
    </View>
  );
}

/** On a phone each cell brings its own label, and the narrow ones share a line. */
function NarrowRow({ columns, cells }: { columns: Column[]; cells: Cell[] }): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-1 border-t border-line py-2">
      {columns.map(({ label, width }, index) =>
        cells[index]?.text ? (
          <View key={index} className={width >= 29 ? 'w-full' : 'max-w-full'}>
            <Text className="text-xs text-body">{label}</Text>
            <CellText cell={cells[index]} />
          </View>
        ) : null,
      )}
    </View>
  );
}

export function Table({ columns, rows, continues }: TableBlock & Continued): ReactNode {
  if (useLayout() === 'phone')
    return rows.map((cells, index) => <NarrowRow key={index} columns={columns} cells={cells} />);
  const head = columns.map(({ label }) => ({ text: label, strong: true }));
  return (
    <View>
      {!continues && <WideRow columns={columns} cells={head} className="rounded-t-chip bg-page" />}
      {rows.map((cells, index) => (
        <WideRow key={index} columns={columns} cells={cells} className="border-b border-line" />
      ))}
    </View>
  );
}

export function Matrix({ caption, rows, continues }: MatrixBlock & Continued): ReactNode {
  const phone = useLayout() === 'phone';
  return (
    <View>
      {caption && !continues ? <Strong className="pb-1">{caption}</Strong> : null}
      {rows.map(({ label, scores, figure }, row) => {
        const tiles = (
          <View className={`flex-row flex-wrap gap-1 ${phone ? 'w-full' : 'flex-[5]'}`}>
            {scores.map(({ number, label: score, paint }, index) => (
              <Painted key={index} paint={paint} className="min-w-12 max-w-full">
                <Text className="text-xs" style={{ color: paint.text }}>
                  {number}
                </Text>
                <Label color={paint.text}>{score}</Label>
              </Painted>
            ))}
          </View>
        );
        return (
          <View key={row} className="flex-row flex-wrap items-center gap-2 border-t border-line py-1.5">
            <View className="flex-[2]">
              <CellText cell={label} />
            </View>
            {!phone && tiles}
            <View className="w-28">
              <CellText cell={figure} centred />
            </View>
            {phone && tiles}
          </View>
        );
      })}
    </View>
  );
}
