// ─── AppScreenFrame ──────────────────────────────────────────────────────────
// A screen about one app, with its loading, error and deleted states.

import type { ReactElement, ReactNode } from 'react';
import type { AppDetails, AppKey } from '@domain/apps/app';
import { useTranslation } from '@/context/TranslationContext';
import { useAppDetails } from '@/hooks/apps/useApps';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { normalizeError } from '@/services/common/normalizeError';
import { Button } from '../ui/Button';
import { DetailScreen } from '../ui/DetailScreen';
import { EmptyState, PendingState } from '../ui/StateViews';

interface AppScreenFrameProps {
  appKey: AppKey;
  /** Defaults to the app's name, which is otherwise the subtitle. */
  title?: string;
  isScrollable?: boolean;
  children: (app: AppDetails) => ReactNode;
}

export function AppScreenFrame({ appKey, title, isScrollable, children }: AppScreenFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { data: app, error, refetch } = useAppDetails(appKey);
  const isDeleted = error !== null && normalizeError(error).code === 'not-found';
  return (
    <DetailScreen
      title={title ?? app?.name ?? t('apps.title')}
      subtitle={title && app?.name}
      isScrollable={isScrollable}
    >
      {isDeleted ? (
        <EmptyState icon="extension-puzzle-outline" title={t('apps.missing')}>
          <Button label={t('apps.showAll')} onPress={() => navigation.popTo('AppList')} />
        </EmptyState>
      ) : app ? (
        children(app)
      ) : (
        <PendingState error={error} onRetry={refetch} />
      )}
    </DetailScreen>
  );
}
