import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Option } from '@/components/ui/Option';
import { Caption, Strong } from '@/components/ui/Type';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import type { Clash } from '@/services/documents/importRun';
import { auditsKeeping } from '@/services/documents/revisions';
import { formatBytes } from '@/utils/numbers';

import { factsOf } from '../describe';

export function ClashQuestion({ clash, othersFollow }: { clash: Clash; othersFollow: boolean }): ReactNode {
  const texts = useTexts();
  const { t, language } = texts;
  const [forAll, setForAll] = useState(false);
  const { existing, file, answer } = clash;
  const keeping = useLive(auditsKeeping, existing.id) ?? [];
  return (
    <View className="gap-3 rounded-control border border-warning-border bg-warning-fill p-3">
      <View role="alert" className="gap-1">
        <Strong>{t('documents.clash.title', { name: existing.name })}</Strong>
        <Caption>{t('documents.clash.existing', { facts: factsOf(existing, texts) })}</Caption>
        <Caption>{t('documents.clash.incoming', { size: formatBytes(file.size, language) })}</Caption>
        <Caption>
          {keeping.length > 0
            ? t('documents.clash.kept', { count: keeping.length, audit: keeping[0]?.title })
            : t('documents.clash.hint')}
        </Caption>
      </View>
      {othersFollow && (
        <Option
          role="checkbox"
          label={t('documents.clash.forAll')}
          checked={forAll}
          onPress={() => setForAll(!forAll)}
        />
      )}
      <ButtonRow className="justify-end">
        <Button label={t('documents.clash.skip')} onPress={() => answer('skip', forAll)} />
        <Button variant="danger" label={t('documents.clash.replace')} onPress={() => answer('replace', forAll)} />
        <Button variant="primary" label={t('documents.clash.keepBoth')} onPress={() => answer('keepBoth', forAll)} />
      </ButtonRow>
    </View>
  );
}
