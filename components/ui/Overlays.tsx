import { useEffect, useId, type ReactNode } from 'react';
import { View } from 'react-native';

import { useObservable } from '@/hooks/useObservable';
import { useTexts } from '@/hooks/useTexts';
import { observable } from '@/utils/observable';

import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { openEnquiry } from './questions';
import { Sheet } from './Sheet';
import { ToastStack } from './ToastStack';
import { Body } from './Type';

const hosts = observable<string[]>([]);

/** Resolves once no dialog is open: iOS cannot present one from the root while another is showing. */
export function whenNoDialog(): Promise<void> {
  return new Promise((resolve) => {
    const check = (): void => {
      if (hosts.get().length > 1) return;
      unsubscribe();
      resolve();
    };
    const unsubscribe = hosts.subscribe(check);
    check();
  });
}

function EnquirySheet({ enquiry }: { enquiry: NonNullable<ReturnType<typeof openEnquiry.get>> }): ReactNode {
  const { t } = useTexts();
  const { title, message, choices, layout, cancelLabel, answer } = enquiry;
  const buttons = layout !== 'list' && (
    <>
      <Button label={cancelLabel ?? t('common.cancel')} onPress={() => answer(null)} />
      {choices.map(({ value, label, icon, destructive }, index) => (
        <Button
          key={label}
          label={label}
          icon={icon}
          variant={destructive ? 'danger' : index === choices.length - 1 ? 'primary' : 'secondary'}
          onPress={() => answer(value)}
        />
      ))}
    </>
  );
  return (
    <Sheet title={title} onClose={() => answer(null)} footer={buttons} above={<ToastStack overDialog />}>
      {message ? <Body>{message}</Body> : null}
      {layout === 'list' && (
        <View role={choices[0]?.checked === undefined ? undefined : 'radiogroup'}>
          {choices.map(({ value, label, checked, ...row }, index) => (
            <ListRow
              key={index}
              title={label}
              caption={row.caption}
              icon={row.icon}
              destructive={row.destructive}
              active={checked}
              role={checked === undefined ? 'button' : 'radio'}
              aria-checked={checked}
              onPress={() => answer(value)}
            >
              {checked && <Icon name="check" />}
            </ListRow>
          ))}
        </View>
      )}
    </Sheet>
  );
}

/** Toasts and the open question. A native dialog covers all that is outside it, so the topmost host draws them. */
export function Overlays(): ReactNode {
  const id = useId();
  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => {
      hosts.set(hosts.get().filter((other) => other !== id));
      // Android can mount the app anew in the same runtime, where the screen that asked is gone.
      if (hosts.get().length === 0) openEnquiry.get()?.answer(null);
    };
  }, [id]);
  const enquiry = useObservable(openEnquiry);
  const open = useObservable(hosts);
  if (open.at(-1) !== id) return null;
  return enquiry ? <EnquirySheet enquiry={enquiry} /> : <ToastStack overDialog={open.length > 1} />;
}
