import { yupResolver } from '@hookform/resolvers/yup';
import { useRoute } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch, type Resolver } from 'react-hook-form';

import { FormButtons } from '@/components/frame/FormButtons';
import { Screen } from '@/components/frame/Screen';
import { Card } from '@/components/ui/Card';
import { Disclosure } from '@/components/ui/Disclosure';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useKeptForm } from '@/components/unsaved/useKeptForm';
import type { AuditHead } from '@/domain/audits/audit';
import { headSchema } from '@/domain/audits/headSchema';
import { useTexts } from '@/hooks/useTexts';
import type { Work } from '@/services/unsaved/unsavedWork';
import type { ScreenProps } from '@/types/routes';
import { shorten } from '@/utils/text';

import { FieldGrid, HeadDay, HeadText } from './HeadInputs';
import { KindFields } from './KindFields';
import { LastField } from './Proposals';
import { ScopeFields } from './ScopeFields';

const resolver = yupResolver(headSchema, undefined, { raw: true }) as unknown as Resolver<AuditHead>;

const FOLDED_FIELDS = [
  ...['supplierNumber', 'product', 'reportNumber', 'lastDay', 'shifts', 'certificates', 'actionPlanDue'],
  ...['participants', 'distribution', 'reason'],
] as const;

interface HeadFormProps {
  title: string;
  initial: AuditHead;
  kindFixed?: boolean;
  /** Calls `saved` once the head is stored, and then leaves the screen. */
  onSave: (head: AuditHead, saved: () => Promise<unknown>) => Promise<void>;
}

export function HeadForm({ title, initial, kindFixed = false, onSave }: HeadFormProps): ReactNode {
  const { t } = useTexts();
  const auditId = useRoute<ScreenProps<'AuditForm'>['route']>().params?.auditId;
  const work: Work = { id: `head:${auditId ?? 'new'}`, label: auditId ? 'audits.editHead' : 'audits.newAudit' };
  const form = useKeptForm(work, { defaultValues: initial, resolver });
  const { control, handleSubmit } = form;
  const saved = useDiscardGuard(form.hasChanges, form);
  // A proposed report number unfolds nothing: it shows beside the label.
  const [moreOpen, setMoreOpen] = useState(
    FOLDED_FIELDS.some((name) => name !== 'reportNumber' && form.getValues(name)),
  );
  const reportNumber = useWatch({ control, name: 'reportNumber' });
  const lastField = useState('');
  // A wrong date in the folded part must not fail unseen.
  const save = handleSubmit(
    (head) => onSave(head, saved),
    (errors) => FOLDED_FIELDS.some((name) => errors[name]) && setMoreOpen(true),
  );
  return (
    <Screen title={title} body="form" footer={<FormButtons onSave={save} />}>
      <FormProvider {...form}>
        <LastField value={lastField}>
          <Card>
            <FieldGrid>
              <HeadText control={control} name="title" />
              <HeadText control={control} name="organisation" />
              <HeadText control={control} name="site" />
              <HeadDay control={control} name="date" />
              <HeadText control={control} name="auditors" />
            </FieldGrid>
          </Card>
          <KindFields control={control} initial={initial} kindFixed={kindFixed} />
          <ScopeFields control={control} />
          <Disclosure
            label={t('audits.moreDetails')}
            icon="plus-circle"
            note={reportNumber && `${t('audits.field.reportNumber')} ${shorten(reportNumber, 30)}`}
            open={moreOpen}
            onToggle={setMoreOpen}
          >
            <FieldGrid>
              <HeadText control={control} name="supplierNumber" />
              <HeadText control={control} name="product" />
              <HeadText control={control} name="reportNumber" />
              <HeadDay control={control} name="lastDay" />
              <HeadText control={control} name="shifts" />
              <HeadText control={control} name="certificates" />
              <HeadDay control={control} name="actionPlanDue" />
              <HeadText control={control} name="participants" multiline />
              <HeadText control={control} name="distribution" multiline />
              <HeadText control={control} name="reason" multiline />
            </FieldGrid>
          </Disclosure>
        </LastField>
      </FormProvider>
    </Screen>
  );
}
