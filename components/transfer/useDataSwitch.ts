import { endToast, toasts } from '@/components/ui/toasts';
import { useNavigate } from '@/hooks/useNavigate';

export interface DataSwitch {
  /** An Undo that is still on offer would put a row of the old data into the new. */
  before(): void;
  /** Closes the screens that show the old data, and opens Home or an audit. */
  after(auditId?: string): void;
}

export function useDataSwitch(): DataSwitch {
  const navigation = useNavigate();
  return {
    before: () => toasts.get().forEach((toast) => endToast(toast)),
    after(auditId) {
      const audit = auditId ? [{ name: 'Overview' as const, params: { auditId } }] : [];
      navigation.reset({ index: audit.length, routes: [{ name: 'Home' }, ...audit] });
    },
  };
}
