// ─── PauseRow ────────────────────────────────────────────────────────────────
// Pauses pushes for a chosen duration, or resumes them.

import { useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { showActionMenu } from '@/context/overlayStore';
import { subscribeToClock } from '@/hooks/common/useRemainingSeconds';
import { useServerClock } from '@/hooks/common/useServerClock';
import { useSavePreferences } from '@/hooks/notifications/useNotificationPreferences';
import { getServerTime } from '@/services/common/serverClock';
import { formatDateTime } from '@/utils/formatDate';
import { Button } from '../ui/Button';
import { ListRow } from '../ui/ListRow';

const UNIT_DURATIONS_MS = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };
const PAUSE_CHOICES = [
  [30, 'minute'],
  [1, 'hour'],
  [2, 'hour'],
  [8, 'hour'],
  [1, 'day'],
  [7, 'day'],
] as const;

export function PauseRow({ pausedUntil }: { pausedUntil: number }): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const loadServerTime = useServerClock();
  const isPaused = useSyncExternalStore(subscribeToClock, () => pausedUntil > getServerTime());

  if (isPaused) {
    return (
      <ListRow
        icon="pause"
        title={t('notifications.paused')}
        description={t('notifications.pausedUntil', { time: formatDateTime(pausedUntil) })}
        trailing={
          <Button isCompact label={t('notifications.resume')} onPress={() => savePreferences({ pausedUntil: 0 })} />
        }
      />
    );
  }
  const openMenu = (): void =>
    showActionMenu({
      title: t('notifications.pause'),
      actions: PAUSE_CHOICES.map(([count, unit]) => ({
        label: t(`notifications.pauseDurations.${unit}`, { count }),
        icon: 'time-outline',
        onPress: async () =>
          savePreferences({ pausedUntil: (await loadServerTime()) + count * UNIT_DURATIONS_MS[unit] }),
      })),
    });
  return (
    <ListRow
      icon="pause-outline"
      title={t('notifications.pause')}
      description={t('notifications.pauseDescription')}
      onPress={openMenu}
    />
  );
}
