import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { StoredPicture } from '@/components/ui/StoredPicture';
import { notify } from '@/components/ui/toasts';
import { Touch } from '@/components/ui/Touch';
import { clamp } from '@/domain/drawing/geometry';
import type { Ink } from '@/domain/ink/ink';
import { useTexts } from '@/hooks/useTexts';
import { deleteInk, type InkTarget } from '@/services/ink/inks';

const THUMB = { height: 64, leastWidth: 48, mostWidth: 240 };

interface InkStripProps {
  target: InkTarget;
  inks: Ink[];
  readOnly?: boolean;
}

/** Small pictures of handwriting, each of which opens in full, where it can be deleted. */
export function InkStrip({ target, inks, readOnly }: InkStripProps): ReactNode {
  const { t } = useTexts();
  const [openId, setOpenId] = useState<string | null>(null);
  const opened = inks.find(({ id }) => id === openId);
  const nameOf = (ink: Ink): string => t('ink.numbered', { number: inks.indexOf(ink) + 1 });

  async function remove(ink: Ink): Promise<void> {
    const undoable = await deleteInk(target, ink);
    setOpenId(null);
    notify(t('ink.deleted'), undoable);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {inks.map((ink) => (
        <Touch
          key={ink.id}
          aria-label={nameOf(ink)}
          onPress={() => setOpenId(ink.id)}
          className="overflow-hidden rounded-control border border-edge bg-card"
        >
          <StoredPicture
            file={ink.file}
            alt=""
            contentFit="contain"
            style={{
              height: THUMB.height,
              width: clamp((THUMB.height * ink.width) / ink.height, THUMB.leastWidth, THUMB.mostWidth),
            }}
          />
        </Touch>
      ))}
      {opened && (
        <Dialog
          size="tall"
          title={nameOf(opened)}
          onClose={() => setOpenId(null)}
          footer={
            !readOnly && (
              <>
                <Button variant="danger" icon="trash-2" label={t('common.delete')} onPress={() => remove(opened)} />
                <Button label={t('common.close')} onPress={() => setOpenId(null)} />
              </>
            )
          }
        >
          <StoredPicture file={opened.file} alt={nameOf(opened)} contentFit="scale-down" style={{ flex: 1 }} />
        </Dialog>
      )}
    </View>
  );
}
