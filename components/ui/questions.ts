import { Platform } from 'react-native';

import type { IconName } from '@/types/icons';
import { observable } from '@/utils/observable';

/** iOS cannot present a dialog, picker or share sheet while another is still closing. */
const IOS_CLOSING_MS = 250;

export interface Choice<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  destructive?: boolean;
  /** Set on all choices or on none: makes them radio buttons. */
  checked?: boolean;
}

export interface Enquiry<Value> {
  title: string;
  message?: string;
  choices: Choice<Value>[];
  /** Buttons beside Cancel, the last being the main one; or a menu. */
  layout?: 'buttons' | 'list';
  cancelLabel?: string;
}

export const openEnquiry = observable<(Enquiry<unknown> & { answer: (value: unknown) => void }) | null>(null);

export const afterDialogCloses = (): Promise<void> =>
  Platform.OS === 'ios' ? new Promise((resolve) => setTimeout(resolve, IOS_CLOSING_MS)) : Promise.resolve();

/** Asks in a dialog. Null means that it was dismissed. */
export async function ask<Value>(enquiry: Enquiry<Value>): Promise<Value | null> {
  openEnquiry.get()?.answer(null);
  const value = await new Promise((resolve) => {
    const answer = (given: unknown): void => {
      openEnquiry.set(null);
      resolve(given);
    };
    openEnquiry.set({ ...enquiry, answer });
  });
  await afterDialogCloses();
  return value as Value | null;
}

/** Offers alternatives as radio buttons, with the present one ticked. */
export function choose<Option extends Choice<unknown>>(
  title: string,
  options: readonly Option[],
  present: Option['value'],
): Promise<Option | null> {
  const choices = options.map((option) => ({ ...option, value: option, checked: option.value === present }));
  return ask({ title, choices, layout: 'list' });
}

interface Confirmation extends Pick<Enquiry<true>, 'title' | 'message' | 'cancelLabel'> {
  action: string;
  destructive?: boolean;
}

export async function confirmAction({ action, destructive, ...enquiry }: Confirmation): Promise<boolean> {
  return (await ask({ ...enquiry, choices: [{ value: true, label: action, destructive }] })) === true;
}

export type MenuAction = Omit<Choice<never>, 'value' | 'checked'> & { run: () => unknown };

/** Offers actions, and runs the chosen one. `false` leaves an action out. */
export async function showMenu(title: string, actions: (MenuAction | false)[]): Promise<void> {
  const choices = actions.flatMap((action) => (action ? [{ ...action, value: action }] : []));
  await (await ask({ title, choices, layout: 'list' }))?.run();
}
