import { useState, type ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { TrackChoice } from '@/components/development/TrackChoice';
import { RuleSetChoice } from '@/components/results/RuleSetChoice';
import { StepNames } from '@/components/steps/StepNames';
import { StepPicker } from '@/components/steps/StepPicker';
import { Button } from '@/components/ui/Button';
import { Disclosure } from '@/components/ui/Disclosure';
import { Notice } from '@/components/ui/Notice';
import { Strong } from '@/components/ui/Type';
import type { AuditHead } from '@/domain/audits/audit';
import { codesLabel, describeScope } from '@/domain/audits/describeScope';
import { namedSteps } from '@/domain/audits/head';
import { elementsInScope, offeredElements, type AuditScope } from '@/domain/audits/scope';
import { listSlots } from '@/domain/audits/slots';
import type { Catalogue, Split } from '@/domain/catalogues/catalogue';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { readCatalogue } from '@/services/db/catalogueRows';
import { joinFilled } from '@/utils/text';

import { ElementChoice } from './ElementChoice';
import { useHeadChange, useHeadField, type HeadControl } from './HeadInputs';

function useScope(control: HeadControl): AuditScope {
  const name = ['kind', 'elements', 'tracks', 'steps', 'onlySlots'] as const;
  const [kind, elements, tracks, steps, onlySlots] = useWatch({ control, name });
  return { kind, elements, tracks, steps: namedSteps(steps), onlySlots };
}

interface ChoicesProps {
  control: HeadControl;
  scope: AuditScope;
  catalogue: Catalogue;
}

/** A development audit's tracks and a process-step audit's group are no option, and stand beside the type. */
function Choices({ control, scope, catalogue }: ChoicesProps): ReactNode {
  const { t } = useTexts();
  const change = useHeadChange();
  const elements = useHeadField(control, 'elements');
  const asked = elementsInScope(scope, catalogue);

  function askedPer(split: Split): string {
    const codes = asked.filter((element) => element.askedPer === split).map(({ code }) => code);
    return codesLabel(codes, catalogue, t);
  }

  const [perTrack, perStep] = [askedPer('track'), askedPer('step')];
  return (
    <>
      {scope.onlySlots && (
        <Notice icon="filter" message={t('scope.narrowedNote')}>
          <Button label={t('scope.askAll')} onPress={() => change({ onlySlots: null })} />
        </Notice>
      )}
      {scope.kind !== 'potential' && (
        <ElementChoice
          offered={offeredElements(scope.kind, catalogue)}
          ticked={asked.map(({ code }) => code)}
          error={elements.error}
          onChange={elements.onChange}
        />
      )}
      {perTrack !== '' && scope.kind !== 'development' && (
        <TrackChoice control={control} label={t('scope.tracksOf', { elements: perTrack })} optional />
      )}
      {perStep !== '' && <StepNames control={control} elements={perStep} />}
      {perStep !== '' && scope.kind !== 'processStep' && <StepPicker control={control} />}
    </>
  );
}

/** The folded part of the form that says what is asked and how it is graded. */
export function ScopeFields({ control }: { control: HeadControl }): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  const ruleSet = useHeadField(control, 'ruleSet');
  const scope = useScope(control);
  const catalogue = useLive(readCatalogue, useWatch({ control, name: 'catalogueId' }));
  const { errors } = useFormState<AuditHead>({ control, name: ['elements', 'steps'] });
  if (!open && (errors.elements || errors.steps)) setOpen(true);

  const slots = catalogue ? listSlots(scope, catalogue) : [];
  const answers = slots.length > 0 && t('scope.answers', { count: slots.length });
  const note = joinFilled([answers, t(`scoring.ruleSet.${ruleSet.value}`)], ' · ');
  return (
    <Disclosure label={t('scope.title')} icon="sliders" note={note} open={open} onToggle={setOpen}>
      {catalogue && <Choices control={control} scope={scope} catalogue={catalogue} />}
      {catalogue && answers && (
        <Strong aria-live="polite">
          {t('scope.summary', { answers, scope: describeScope(slots, catalogue, scope.onlySlots !== null, t) })}
        </Strong>
      )}
      <RuleSetChoice label={t('scoring.rules')} value={ruleSet.value} onChange={ruleSet.onChange} />
    </Disclosure>
  );
}
