import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Body, Strong } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';
import { useWorkbook } from '@/hooks/useWorkbook';
import { KEYS_ALWAYS_HEARD } from '@/services/device/keyListener';

import { useShortcutsOn } from './Shortcuts';

export function ShortcutHelp(): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState(false);
  const scheme = useWorkbook(({ catalogue }) => catalogue.scheme);
  const hasTwoTracks = useWorkbook(({ audit }) => audit.tracks.length > 1);
  if (!useShortcutsOn()) return null;
  const rows = [
    [scheme === 'traffic' ? '1, 2, 3' : '1, 8, 6, 4, 0', t(`question.key.${scheme}`)],
    ['A–Z', t('question.key.finding')],
    [KEYS_ALWAYS_HEARD ? 'Esc' : 'Tab', t('question.key.leave')],
    KEYS_ALWAYS_HEARD ? ['←, →', t('question.key.move')] : ['Enter', t('question.next')],
    KEYS_ALWAYS_HEARD && ['Ctrl + Enter', t('question.key.nextFromField')],
    KEYS_ALWAYS_HEARD && ['Alt + F', t('question.key.toFinding')],
    KEYS_ALWAYS_HEARD && ['Alt + N', t('scoring.notEvaluated')],
    KEYS_ALWAYS_HEARD && ['Alt + M', t('question.flag')],
    KEYS_ALWAYS_HEARD && hasTwoTracks && ['Alt + T', t('question.key.track')],
  ].filter((row) => row !== false);
  return (
    <>
      <Button iconOnly variant="quiet" icon="command" label={t('question.shortcuts')} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title={t('question.shortcuts')} onClose={() => setOpen(false)}>
          {rows.map(([keys, meaning]) => (
            <View key={keys} className="flex-row gap-3">
              <Strong className="w-28">{keys}</Strong>
              <Body className="flex-1">{meaning}</Body>
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}
