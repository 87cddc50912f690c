import type { ReactNode } from 'react';

import { Option } from '@/components/ui/Option';
import type { ListedPhoto } from '@/domain/photos/album';
import { useTexts } from '@/hooks/useTexts';
import { useAuditId, useIsCompleted } from '@/hooks/useWorkbook';
import { setInReport } from '@/services/photos/arrange';
import { reportProblem } from '@/services/problems';

/** For a photo of the audit as a whole. */
export function ReportTick({ photo: { id, inReport } }: { photo: ListedPhoto }): ReactNode {
  const { t } = useTexts();
  const auditId = useAuditId();
  return (
    <Option
      role="checkbox"
      label={t('photos.inReport')}
      checked={inReport}
      disabled={useIsCompleted()}
      onPress={() => void setInReport(auditId, id, !inReport).catch(reportProblem)}
    />
  );
}
