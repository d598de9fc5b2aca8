// ─── ConnectionNotice ────────────────────────────────────────────────────────
// Says that the device is offline, or that the backend does not answer, with a retry.

import { useQuery } from '@tanstack/react-query';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { SECOND_MS } from '@domain/common/durations';
import { PaneContext } from '@/context/PaneContext';
import { useSession } from '@/context/ServicesContext';
import { useIsOnline } from '@/hooks/common/useIsOnline';
import { checkAuthConnection } from '@/services/auth/account';
import { ACCOUNT_SCOPE } from '@/services/common/liveQueries';
import { Button } from './Button';
import { NoticeBanner } from './NoticeBanner';

const RETRY_INTERVAL_MS = 10 * SECOND_MS;

export function ConnectionNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation();
  const { firebase, restartConnection } = useSession();
  const isOnline = useIsOnline();
  const check = useQuery({
    queryKey: [ACCOUNT_SCOPE, 'authConnection'],
    queryFn: async ({ client, queryKey }) => {
      await checkAuthConnection(firebase);
      const previous = client.getQueryState(queryKey);
      if (previous && previous.errorUpdatedAt > previous.dataUpdatedAt) restartConnection();
      return true;
    },
    enabled: isOnline,
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });

  // The pane beside it already shows the notice.
  if (use(PaneContext) === 'side') return null;
  if (!isOnline) return <NoticeBanner icon="cloud-offline-outline" text={t('common.offlineNotice')} style={style} />;
  if (check.errorUpdatedAt <= check.dataUpdatedAt) return null;
  return (
    <NoticeBanner icon="cloud-offline-outline" text={t('common.unreachableNotice')} style={style}>
      <Button
        isCompact
        variant="text"
        label={t('common.retry')}
        isLoading={check.isFetching}
        onPress={() => void check.refetch()}
      />
    </NoticeBanner>
  );
}
