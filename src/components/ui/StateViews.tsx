// ─── StateViews ──────────────────────────────────────────────────────────────
// What fills a screen or list while it is empty, loading or failed.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { DomainError } from '@domain/common/errors';
import { usePalette } from '@/context/PaletteContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { isConnectionError } from '@/services/common/normalizeError';
import { radii, spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { formatError } from '@/utils/formatError';
import { AccentSurface } from './AccentSurface';
import { Button } from './Button';
import { Icon } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  description?: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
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
      {children}
    </View>
  );
}

export function ErrorState({ error, onRetry }: { error: unknown; onRetry?: () => unknown }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isConnectionError(error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      description={formatError(error)}
    >
      {onRetry && <Button isCompact variant="secondary" icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </EmptyState>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={t('common.loading')} color={usePalette().link} />
    </View>
  );
}

/** Stands in for data that has not arrived: a spinner, or the reason why it cannot arrive. */
export function PendingState({ error, onRetry }: { error?: unknown; onRetry?: () => unknown }): ReactElement {
  const failure = useIsOnline() ? error : new DomainError('offline');
  return failure ? <ErrorState error={failure} onRetry={onRetry} /> : <Spinner />;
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
  text: { maxWidth: 320, textAlign: 'center' },
});
