import type { ReactNode } from 'react';

import { Select } from '@/components/ui/Select';
import type { VersionHead } from '@/domain/report/signed/version';
import { useLive } from '@/hooks/useLive';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId } from '@/hooks/useWorkbook';
import { versionsOfAudit } from '@/services/db/reportRows';
import { formatDay } from '@/utils/dates';

interface VersionChoiceProps {
  /** Undefined for the current report. */
  versionId: string | undefined;
  onChange: (versionId: string | undefined) => void;
}

/** Shown only where the report has other versions. */
export function VersionChoice({ versionId, onChange }: VersionChoiceProps): ReactNode {
  const { t, language } = useTexts();
  const versions: VersionHead[] = useLive(versionsOfAudit, useAuditId()) ?? [];
  const current = versions.find(({ supersededOn }) => !supersededOn);
  const others = versions
    .filter((version) => version !== current)
    .map(({ id, number, supersededOn }) => ({
      value: id,
      label: supersededOn
        ? t('report.earlierVersion', { number, day: formatDay(supersededOn, language) })
        : t('merge.otherVersion', { number }),
    }));
  if (others.length === 0) return null;
  const options = [{ value: undefined, label: t('report.currentVersion') }, ...others];
  return (
    <Select
      icon="clock"
      label={t('report.versions')}
      options={options}
      value={versionId}
      onChange={onChange}
      className="max-w-full self-start"
    />
  );
}
