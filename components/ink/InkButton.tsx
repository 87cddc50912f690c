import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { useTexts } from '@/hooks/useTexts';
import type { InkTarget } from '@/services/ink/inks';

import { HandwritingDialog } from './HandwritingDialog';

/** Opens the pad for the target as it is at the tap. */
export function InkButton({ target, ...look }: { target: () => InkTarget } & Pick<ButtonProps, 'iconOnly'>): ReactNode {
  const { t } = useTexts();
  const [opened, setOpened] = useState<{ target: InkTarget } | null>(null);

  function open(): void {
    Keyboard.dismiss();
    setOpened({ target: target() });
  }

  // A pad that was left while its ink was being read must not close the next one.
  const close = (): void => setOpened((current) => (current === opened ? null : current));

  return (
    <>
      <Button {...look} icon="edit-3" label={t('ink.write')} onPress={open} />
      {opened && <HandwritingDialog target={opened.target} onClose={close} />}
    </>
  );
}
