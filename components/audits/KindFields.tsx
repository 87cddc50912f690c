import type { ReactNode } from 'react';

import { CataloguePicker } from '@/components/catalogues/CataloguePicker';
import { ProjectFields } from '@/components/development/ProjectFields';
import { StepPicker, type StepChoice } from '@/components/steps/StepPicker';
import { Card } from '@/components/ui/Card';
import { RadioGroup } from '@/components/ui/RadioGroup';
import { AUDIT_KINDS, type AuditHead, type AuditKind } from '@/domain/audits/audit';
import { useTexts } from '@/hooks/useTexts';
import { BUILT_IN_IDS } from '@/services/catalogues/builtIn';

import { useHeadField, type HeadControl } from './HeadInputs';

interface KindFieldsProps {
  control: HeadControl;
  initial: AuditHead;
  kindFixed: boolean;
}

/** Going back to the type that the audit had gives it its own version of the catalogue again. */
function catalogueFor(kind: AuditKind, initial: AuditHead): string {
  if (kind === initial.kind) return initial.catalogueId;
  if (kind === 'generic') return '';
  return BUILT_IN_IDS[kind === 'potential' ? 'potential' : 'process'];
}

function StepFields({ control }: { control: HeadControl }): ReactNode {
  const id = useHeadField(control, 'productGroupId');
  const name = useHeadField(control, 'productGroupName');
  const steps = useHeadField(control, 'steps');

  function change(choice: StepChoice): void {
    id.onChange(choice.productGroupId);
    name.onChange(choice.productGroupName);
    steps.onChange(choice.steps);
  }

  return (
    <StepPicker
      value={{ productGroupId: id.value, productGroupName: name.value, steps: steps.value }}
      error={steps.error}
      onChange={change}
    />
  );
}

/** The audit's type, and what that type needs. */
export function KindFields({ control, initial, kindFixed }: KindFieldsProps): ReactNode {
  const { t } = useTexts();
  const kind = useHeadField(control, 'kind');
  const catalogue = useHeadField(control, 'catalogueId');

  function choose(next: AuditKind): void {
    if (next === kind.value) return;
    kind.onChange(next);
    catalogue.onChange(catalogueFor(next, initial));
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
          onChange={choose}
          disabled={kindFixed}
          hint={kindFixed ? t('audits.kindFixed') : undefined}
        />
        {kind.value === 'generic' && (
          <CataloguePicker value={catalogue.value} error={catalogue.error} onChange={catalogue.onChange} />
        )}
        {kind.value === 'processStep' && <StepFields control={control} />}
      </Card>
      {kind.value === 'development' && <ProjectFields control={control} />}
    </>
  );
}
