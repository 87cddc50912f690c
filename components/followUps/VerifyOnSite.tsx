import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { notify } from '@/components/ui/toasts';
import { Label } from '@/components/ui/Type';
import { EFFECTS, type Effect, type ListedPoint } from '@/domain/points/point';
import { useTexts } from '@/hooks/useTexts';
import { verifyPoint } from '@/services/points/verify';

/** One tap says whether the action for an earlier audit's point worked. */
export function VerifyOnSite({ point: { id, auditId, seq, effect } }: { point: ListedPoint }): ReactNode {
  const { t } = useTexts();

  async function verify(found: Effect): Promise<void> {
    notify(t('points.changed', { seq, status: t(`points.effect.${found}`) }), await verifyPoint(id, auditId, found, t));
  }

  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Label className="max-w-full">{t('points.didItWork')}</Label>
      <View className="max-w-full flex-row flex-wrap gap-2">
        {EFFECTS.map((found) => (
          <Button
            key={found}
            once
            icon={found === 'effective' ? 'thumbs-up' : 'thumbs-down'}
            variant={found === effect ? 'selected' : 'secondary'}
            label={t(`points.effect.${found}`)}
            aria-label={`${t(`points.effect.${found}`)}: ${t('points.numbered', { seq })}`}
            onPress={() => verify(found)}
          />
        ))}
      </View>
    </View>
  );
}
