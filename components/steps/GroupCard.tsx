import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActionsButton } from '@/components/catalogues/ActionsButton';
import { OutcomeBadge } from '@/components/results/OutcomeBadge';
import { VerdictNote } from '@/components/results/VerdictNote';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { confirmAction, showMenu } from '@/components/ui/questions';
import { Body, Caption, Strong, Subtitle } from '@/components/ui/Type';
import type { AuditStep } from '@/domain/audits/audit';
import { coverageLabel, percentLabel } from '@/domain/scoring/describe';
import { activeSteps, groupMean, type ProductGroup, type StepResult } from '@/domain/steps/productGroup';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { deleteGroup, isGroupUsed, readStepVerdicts, unarchiveGroup } from '@/services/steps/productGroups';
import { formatDay } from '@/utils/dates';
import { joinFilled } from '@/utils/text';

function StepRow({ name, result }: { name: string; result: StepResult | undefined }): ReactNode {
  const { t, language } = useTexts();
  const source =
    result && joinFilled([result.title, formatDay(result.date, language), coverageLabel(result, t)], ' · ');
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Strong>{name}</Strong>
        <Caption>{source ?? t('steps.notAudited')}</Caption>
      </View>
      {result && <OutcomeBadge outcome={result} />}
    </View>
  );
}

function StepResults({ steps, results }: { steps: AuditStep[]; results: ReadonlyMap<string, StepResult> }): ReactNode {
  const { t, language } = useTexts();
  const sources = steps.flatMap(({ id }) => {
    const result = results.get(id);
    return result ? { stepId: id, auditId: result.auditId } : [];
  });
  const verdicts = useLive(readStepVerdicts, sources);
  const mean = verdicts && groupMean([...verdicts.values()]);
  return (
    <>
      {mean && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Strong>{t('scoring.groupMean')}</Strong>
            {mean.rated < steps.length && (
              <Caption>{t('steps.rated', { rated: mean.rated, total: steps.length })}</Caption>
            )}
          </View>
          <Badge tone="active" label={percentLabel(mean.percent, mean.ruleSet, language)} />
        </View>
      )}
      <View role="list">
        {steps.map(({ id, name }) => {
          const verdict = verdicts?.get(id);
          return (
            <View key={id} role="listitem" className="gap-2 border-t border-line py-2">
              <StepRow name={name} result={results.get(id)} />
              {verdict && <VerdictNote audit={{ steps }} verdict={verdict} />}
            </View>
          );
        })}
      </View>
    </>
  );
}

interface GroupCardProps {
  group: ProductGroup;
  results: ReadonlyMap<string, StepResult>;
  onEdit: () => void;
}

export function GroupCard({ group, results, onEdit }: GroupCardProps): ReactNode {
  const { t } = useTexts();
  const { id, name, note, archived } = group;
  const steps = activeSteps(group);

  async function remove(used: boolean): Promise<void> {
    const question = used
      ? { title: t('steps.inUseTitle'), message: t('catalogues.inUseMessage'), action: t('catalogues.archive') }
      : { title: t('catalogues.deleteTitle', { name }), message: t('steps.deleteMessage'), action: t('common.delete') };
    if (await confirmAction({ ...question, destructive: !used })) await deleteGroup(id);
  }

  async function offerActions(): Promise<void> {
    const used = await isGroupUsed(id);
    await showMenu(name, [
      { label: t('common.edit'), icon: 'edit-2', run: onEdit },
      archived && { label: t('catalogues.unarchive'), icon: 'archive', run: () => unarchiveGroup(id) },
      !(archived && used) && { label: t('common.delete'), icon: 'trash-2', destructive: true, run: () => remove(used) },
    ]);
  }

  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Subtitle>{name}</Subtitle>
          {note ? <Body>{note}</Body> : null}
        </View>
        {archived && <Badge tone="warning" icon="archive" label={t('catalogues.archived')} />}
        <ActionsButton name={name} onPress={offerActions} />
      </View>
      {steps.length === 0 ? <Caption>{t('steps.noSteps')}</Caption> : <StepResults steps={steps} results={results} />}
    </Card>
  );
}
