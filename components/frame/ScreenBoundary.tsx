import { Component, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyCard } from '@/components/ui/EmptyCard';
import { Caption } from '@/components/ui/Type';
import { describeError } from '@/domain/errors';
import { useNavigate } from '@/hooks/useNavigate';
import { useTexts } from '@/hooks/useTexts';
import { reportCrash } from '@/services/crashReports';
import { reportProblem } from '@/services/problems';

import { Screen } from './Screen';

function CrashedScreen({ error, onRetry }: { error: unknown; onRetry: () => void }): ReactNode {
  const { t } = useTexts();
  const navigation = useNavigate();
  // With nothing to go back to, the menu stays, and with it the way to a backup.
  return (
    <Screen title={navigation.canGoBack() ? '' : undefined} body="form">
      <EmptyCard icon="alert-triangle" title={t('common.crashed')} message={t('common.crashedMessage')}>
        <Button
          variant="primary"
          label={t('common.toAudits')}
          onPress={() => navigation.reset({ routes: [{ name: 'Home' }] })}
        />
        <Button label={t('common.retry')} onPress={onRetry} />
        <Caption selectable className="w-full text-center">
          {describeError(error, t)}
        </Caption>
      </EmptyCard>
    </Screen>
  );
}

interface BoundaryState {
  crash: { error: unknown } | null;
}

/** Keeps one screen's crash from taking the app down. Unsaved text is held by `autosave`, and so survives it. */
export class ScreenBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { crash: null };

  static getDerivedStateFromError(error: unknown): BoundaryState {
    return { crash: { error } };
  }

  override componentDidCatch(error: unknown): void {
    reportCrash(error).catch(reportProblem);
  }

  override render(): ReactNode {
    const { crash } = this.state;
    if (!crash) return this.props.children;
    return <CrashedScreen error={crash.error} onRetry={() => this.setState({ crash: null })} />;
  }
}
