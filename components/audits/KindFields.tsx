import type { ReactNode } from 'react';

import { CataloguePicker } from '@/components/catalogues/CataloguePicker';
import { ProjectFields } from '@/components/development/ProjectFields';
import { StepPicker } from '@/components/steps/StepPicker';
import { Card } from '@/components/ui/Card';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { AUDIT_KINDS, type AuditHead, type AuditKind } from '@/domain/audits/audit';
import { startingScope } from '@/domain/audits/scope';
import { useTexts } from '@/hooks/useTexts';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';

import { useHeadChange, useHeadField, type HeadControl } from './HeadInputs';

interface KindFieldsProps {
  control: HeadControl;
  initial: AuditHead;
  kindFixed: boolean;
}

/** Going back to the type and catalogue that the audit had gives it its own scope again. */
function scopeFor(kind: AuditKind, catalogueId: string, initial: AuditHead): Partial<AuditHead> {
  const start = { ...startingScope(kind), catalogueId };
  if (kind !== initial.kind || catalogueId !== initial.catalogueId) return start;
  return Object.fromEntries((Object.keys(start) as (keyof typeof start)[]).map((name) => [name, initial[name]]));
}

/** Types that share a catalogue keep the audit's own version of it, and so their common answers. */
function catalogueFor(kind: AuditKind, initial: AuditHead): string {
  const familyOf = (one: AuditKind) => (one === 'generic' || one === 'potential' ? one : 'process');
  const family = familyOf(kind);
  if (family === familyOf(initial.kind)) return initial.catalogueId;
  return family === 'generic' ? '' : BUILT_IN_IDS[family];
}

/** The audit's type, and what that type needs. */
export function KindFields({ control, initial, kindFixed }: KindFieldsProps): ReactNode {
  const { t } = useTexts();
  const kind = useHeadField(control, 'kind');
  const catalogue = useHeadField(control, 'catalogueId');

  const change = useHeadChange();

  function choose(next: AuditKind, catalogueId = catalogueFor(next, initial)): void {
    if (next !== kind.value || catalogueId !== catalogue.value) change(scopeFor(next, catalogueId, initial));
  }

  return (
    <>
      <Card>
        <RadioGroup
          label={t('audits.field.kind')}
          options={AUDIT_KINDS.map((value) => ({
            value,
            label: t(`audits.kind.${value}`),
            caption: t(`audits.kindHint.${value}`),
          }))}
          value={kind.value}
          onChange={(next) => next !== kind.value && choose(next)}
          disabled={kindFixed}
          hint={kindFixed ? t('audits.kindFixed') : undefined}
        />
        {kind.value === 'generic' && (
          <CataloguePicker value={catalogue.value} error={catalogue.error} onChange={(id) => choose('generic', id)} />
        )}
        {kind.value === 'processStep' && <StepPicker control={control} />}
      </Card>
      {kind.value === 'development' && <ProjectFields control={control} />}
    </>
  );
}
