// ─── CrashBoundary ───────────────────────────────────────────────────────────
// Reports a rendering error and offers to try again.

import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useServices } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { Button } from './Button';
import { GradientBackground } from './GradientBackground';
import { EmptyState } from './StateViews';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GradientBackground>
      <EmptyState icon="alert-circle-outline" title={t('common.crashTitle')} description={t('common.crashDescription')}>
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </GradientBackground>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={CrashFallback} onError={useServices().crashReporter.reportError}>
      {children}
    </ErrorBoundary>
  );
}
