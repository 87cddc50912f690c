import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { AuditExportDialog } from '@/components/transfer/AuditExportDialog';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Body, Subtitle } from '@/components/ui/Type';
import { useTexts } from '@/hooks/useTexts';

const KINDS = [
  { kind: 'handOver', icon: 'send' },
  { kind: 'package', icon: 'package' },
] as const;

/** The two ways in which the open audit leaves as a whole. */
export function AuditExportCard(): ReactNode {
  const { t } = useTexts();
  const [open, setOpen] = useState<(typeof KINDS)[number]['kind'] | null>(null);
  return (
    <Card>
      <Subtitle>{t('documents.whole.title')}</Subtitle>
      <View className="flex-row flex-wrap gap-4">
        {KINDS.map(({ kind, icon }) => (
          <View key={kind} className="shrink grow basis-72 items-start justify-between gap-2">
            <Body>{t(`documents.whole.${kind}Hint`)}</Body>
            <Button icon={icon} label={t(`documents.whole.${kind}`)} onPress={() => setOpen(kind)} />
          </View>
        ))}
      </View>
      {open && <AuditExportDialog kind={open} onClose={() => setOpen(null)} />}
    </Card>
  );
}
