// ─── StateViews ──────────────────────────────────────────────────────────────
// The empty, loading and error states of a screen or list.

import { use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import { usePalette } from '@/context/PaletteContext';
import { SessionContext } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useOfflineReason } from '@/hooks/common/useIsOnline';
import { isConnectionError, normalizeError } from '@/services/common/normalizeError';
import { radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { formatError } from '@/utils/formatError';
import { AccentSurface } from './AccentSurface';
import { Button } from './Button';
import { Deferred } from './Deferred';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

const SLOW_LOAD_THRESHOLD_MS = 10 * SECOND_MS;

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <AccentSurface gradient="iconGradient" style={styles.tile}>
        <Icon name={icon} size={30} tone="onAccent" />
      </AccentSurface>
      <ThemedText role="heading" aria-level={2} variant="heading" style={styles.text}>
        {title}
      </ThemedText>
      {description !== undefined && (
        <ThemedText tone="secondaryText" style={styles.text}>
          {description}
        </ThemedText>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

function RetryButton({ onPress }: { onPress: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return <Button isCompact variant="secondary" icon="refresh" label={t('common.retry')} onPress={onPress} />;
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const isOffline = normalizeError(error).code === 'offline';
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'common.offlineTitle' : 'common.loadFailed')}
      description={isOffline ? t('common.offlineDescription') : formatError(error)}
    >
      {onRetry && <RetryButton onPress={onRetry} />}
    </EmptyState>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      {/* Cached data replaces most spinners before their first frame. */}
      <Deferred>
        <ActivityIndicator aria-label={t('common.loading')} color={usePalette().link} />
      </Deferred>
    </View>
  );
}

/** A listener reports no error while the backend is unreachable, so a spinner alone would never end. */
function LoadingState({ onRetry }: { onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  const session = use(SessionContext);
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = isSlow ? undefined : setTimeout(() => setIsSlow(true), SLOW_LOAD_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, [isSlow]);

  if (!isSlow) return <Spinner />;
  const retryLoad = (): void => {
    setIsSlow(false);
    void session?.restartConnection();
    onRetry?.();
  };
  return (
    <EmptyState
      icon="hourglass-outline"
      title={t('common.slowLoadTitle')}
      description={t('common.slowLoadDescription')}
    >
      <RetryButton onPress={retryLoad} />
    </EmptyState>
  );
}

/** Shown while data is not loaded: a spinner, or the error that prevents loading. */
export function PendingState({ error, onRetry }: { error?: unknown; onRetry?: () => unknown }): ReactElement {
  const offlineReason = useOfflineReason();
  const failure = offlineReason ? new DomainError(offlineReason) : error;
  return failure ? <ErrorState error={failure} onRetry={onRetry} /> : <LoadingState onRetry={onRetry} />;
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    padding: spacing.extraLarge,
  },
  tile: {
    width: 64,
    height: 64,
    marginBottom: spacing.small,
    borderRadius: radii.large,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { alignSelf: 'stretch', alignItems: 'center', gap: spacing.small, marginTop: spacing.small },
  text: { maxWidth: 320, textAlign: 'center' },
});
