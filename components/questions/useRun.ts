import { useState } from 'react';

import { notify } from '@/components/ui/toasts';
import {
  blocker,
  currentSlot,
  neighbour,
  passes,
  slotsOfQuestion,
  type Run,
  type RunFilter,
} from '@/domain/audits/run';
import type { Slot } from '@/domain/audits/slots';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbookSource } from '@/hooks/useWorkbook';
import { rememberPlace } from '@/services/audits/answers';

/** A wish to have the cursor in a slot's finding. Each wish is a new object. */
export interface FindingRequest {
  slotKey: string;
  /** Whether a move was refused for the lack of it. */
  blocked: boolean;
}

export interface RunControls {
  /** Moves to a slot, unless a finding is missing here. Returns whether it did. */
  jump: (target: Slot) => boolean;
  step: (direction: 1 | -1) => void;
  /** Turns to a slot of the same question, which is always allowed. */
  turnTo: (slot: Slot) => void;
  requestFinding: (slot: Slot, blocked?: boolean) => void;
  setFilter: (filter: RunFilter) => void;
}

/** Moving through an audit's questions. */
export function useRun(run: Run): [RunControls, FindingRequest | null] {
  const { t } = useTexts();
  const navigation = useNavigate();
  const source = useWorkbookSource();
  const [request, setRequest] = useState<FindingRequest | null>(null);

  function turnTo(slot: Slot): void {
    rememberPlace(source.get().audit.id, slot.key);
  }

  function requestFinding(slot: Slot, blocked = false): void {
    turnTo(slot);
    setRequest({ slotKey: slot.key, blocked });
  }

  function mayLeave(target?: Slot): boolean {
    const lacking = blocker(source.get(), target);
    if (lacking) requestFinding(lacking, true);
    else setRequest(null);
    return !lacking;
  }

  function jump(target: Slot): boolean {
    const allowed = mayLeave(target);
    if (allowed) turnTo(target);
    return allowed;
  }

  function step(direction: 1 | -1): void {
    const workbook = source.get();
    const target = neighbour(workbook, run, direction);
    if (target) jump(target);
    else if (direction === 1 && mayLeave()) navigation.popTo('Overview', { auditId: workbook.audit.id });
  }

  function setFilter(next: RunFilter): void {
    const workbook = source.get();
    const here = currentSlot(workbook);
    const target = [here, ...slotsOfQuestion(workbook, here), ...workbook.slots].find((slot) =>
      passes(workbook, next, slot),
    );
    if (!target) notify(t('question.noMatch', { filter: t(`question.filter.${next}`) }));
    else if (target === here || jump(target)) navigation.setParams({ filter: next });
  }

  return [{ jump, step, turnTo, requestFinding, setFilter }, request];
}
