import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { Caption, Subtitle } from '@/components/ui/Type';
import { useAutosavedText } from '@/hooks/useAutosavedText';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useWorkbook } from '@/hooks/useWorkbook';
import { saveSummary } from '@/services/audits/lifecycle';

interface SummaryFieldProps {
  field: 'strengths' | 'improvements';
  readOnly: boolean;
}

function SummaryField({ field, readOnly }: SummaryFieldProps): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  const stored = useWorkbook(({ audit }) => audit[field]);
  const [text, setText] = useAutosavedText(`${field}:${auditId}`, stored, (typed) =>
    saveSummary(auditId, field, typed),
  );
  return (
    <Field
      multiline
      numberOfLines={5}
      label={t(`report.${field}`)}
      value={text}
      onChangeText={setText}
      readOnly={readOnly}
      className="shrink grow basis-72"
    />
  );
}

export function SummaryFields({ signed }: { signed: boolean }): ReactNode {
  const { t } = useTexts();
  return (
    <Card>
      <Subtitle>{t('report.section.summary')}</Subtitle>
      <View className="flex-row flex-wrap gap-3">
        <SummaryField field="strengths" readOnly={signed} />
        <SummaryField field="improvements" readOnly={signed} />
      </View>
      <Caption>{t(signed ? 'report.summarySigned' : 'report.summaryHint')}</Caption>
    </Card>
  );
}
