import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useTexts } from '@/hooks/useTexts';
import type { NamedWork, WorkNotInBackup } from '@/services/transfer/workNotInBackup';
import { joinFilled, shorten } from '@/utils/text';

const MOST_CHARACTERS = 240;

const listed = (names: string[]): string => shorten(names.join('; '), MOST_CHARACTERS);

/** Names what a restore would lose. */
export function WorkAtStake({ work: { lacking, unclear } }: { work: WorkNotInBackup }): ReactNode {
  const { t } = useTexts();
  const lines = (Object.entries(lacking) as [keyof NamedWork, string[]][]).map(([kind, names]) =>
    names.length > 0 ? t(`changes.lacking.${kind}`, { count: names.length, names: listed(names) }) : '',
  );
  const doubtful = Object.values(unclear).flat();
  if (doubtful.length > 0) lines.push(t('changes.unclear', { names: listed(doubtful) }));
  const message = joinFilled(lines, '\n');
  return message !== '' && <Notice tone="warning" icon="alert-triangle" message={message} />;
}
