import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Disclosure } from '@/components/ui/Disclosure';
import { Icon } from '@/components/ui/Icon';
import { Option } from '@/components/ui/Option';
import { choose } from '@/components/ui/questions';
import type { Alternative } from '@/components/ui/RadioGroup';
import { Touch } from '@/components/ui/Touch';
import { Caption, Strong } from '@/components/ui/Type';
import { colors } from '@/config/tokens';
import { filledColumns, titleText, unreadSheets, type ChecklistColumn } from '@/domain/checklists/columns';
import { HEAD_ROWS, ROLES, rowText, withRole, type Layout } from '@/domain/checklists/layout';
import { layoutOf, sheetsAlike } from '@/domain/checklists/proposeLayout';
import type { Sheet } from '@/domain/spreadsheets/sheet';
import { useTexts } from '@/hooks/useTexts';

/** More columns would push the questions out of view. */
const MOST_IN_VIEW = 6;

interface ChoiceProps<Value> {
  label: string;
  example?: string;
  options: Alternative<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function Choice<Value>({ label, example, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const chosen = options.find((option) => option.value === value)?.label;
  const ink = value === null ? colors.body : colors.brand;

  async function open(): Promise<void> {
    const picked = await choose(label, options, value);
    if (picked && picked.value !== value) onChange(picked.value);
  }

  return (
    <Touch
      onPress={() => void open()}
      className={`grow basis-36 rounded-control border px-3 py-2 ${value === null ? 'border-edge bg-card' : 'border-brand bg-page'}`}
    >
      <View className="flex-row justify-between gap-1">
        <Caption numberOfLines={2} className="shrink">
          {label}
        </Caption>
        <Icon name="chevron-down" size={18} color={ink} />
      </View>
      <Strong color={ink}>{chosen}</Strong>
      {example ? <Caption numberOfLines={1}>{example}</Caption> : null}
    </Touch>
  );
}

interface LayoutChoicesProps {
  sheets: Sheet[];
  layout: Layout;
  onChange: (layout: Layout) => void;
}

export function LayoutChoices({ sheets, layout, onChange }: LayoutChoicesProps): ReactNode {
  const { t } = useTexts();
  const [showsUnused, setShowsUnused] = useState(false);
  const alike = sheetsAlike(sheets, layout);
  const titles = titleText(sheets, layout);
  const unread = unreadSheets(sheets, layout).join(', ');
  const readsAlike = layout.moreSheets.length > 0;
  const names = sheets.map(({ name, isHidden }, value) => ({
    value,
    label: name,
    caption: isHidden ? t('checklists.hidden') : undefined,
  }));
  const headers = (sheets[layout.sheet] as Sheet).rows
    .slice(0, HEAD_ROWS)
    .map((row) => ({ value: row.line, label: t('checklists.row', { line: row.line }), caption: rowText(row, 80) }));
  const roles = ROLES.map((value) => ({ value, label: t(`checklists.role.${value}`) }));
  const columns = filledColumns(sheets, layout);
  const unused = columns.filter(({ role }) => !role);
  const foldsUnused = unused.length > 1 && columns.length > MOST_IN_VIEW;

  const choicesFor = (shown: ChecklistColumn[]): ReactNode => (
    <View className="flex-row flex-wrap gap-2">
      {shown.map(({ index, name, example, role }) => (
        <Choice
          key={index}
          label={t('checklists.column', { name })}
          example={example}
          options={[...roles, { value: null, label: t('checklists.unused') }]}
          value={role}
          onChange={(chosen) => onChange(withRole(layout, index, chosen))}
        />
      ))}
    </View>
  );

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {sheets.length > 1 && (
          <Choice
            label={t('checklists.sheet')}
            options={names}
            value={layout.sheet}
            onChange={(sheet) => onChange(layoutOf(sheets, sheet))}
          />
        )}
        <Choice
          label={t('checklists.header')}
          options={[{ value: 0, label: t('checklists.noHeader') }, ...headers]}
          value={layout.headerLine}
          onChange={(line) => onChange(layoutOf(sheets, layout.sheet, line))}
        />
      </View>
      {titles !== '' && <Caption>{t('checklists.aboveHeader', { text: titles })}</Caption>}
      {alike.length > 0 && (
        <Option
          role="switch"
          label={t('checklists.moreSheets')}
          caption={alike.map((index) => sheets[index]?.name).join(', ')}
          checked={readsAlike}
          onPress={() => onChange({ ...layout, moreSheets: readsAlike ? [] : alike })}
        />
      )}
      {unread !== '' && <Caption>{t('checklists.unreadSheets', { names: unread })}</Caption>}
      <Caption>{t('checklists.hint')}</Caption>
      {choicesFor(foldsUnused ? columns.filter(({ role }) => role) : columns)}
      {foldsUnused && (
        <Disclosure
          label={t('checklists.unusedColumns', { columns: unused.length })}
          open={showsUnused}
          onToggle={setShowsUnused}
        >
          {choicesFor(unused)}
        </Disclosure>
      )}
    </>
  );
}
