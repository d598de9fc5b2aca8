// ─── ParticipantSheet ────────────────────────────────────────────────────────
// Lists everyone in the current call, with their microphone's state.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useTileContent } from '@/hooks/calls/useCallTiles';
import { callStore } from '@/services/calls/callStore';
import { spacing } from '@/theme/tokens';
import { formatMemberName } from '@/utils/formatNames';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { MemberAvatar } from '../workspaces/MemberAvatar';

function ParticipantRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const name = formatMemberName(useMemberDirectory().membersById.get(userId));
  const { isLocal, isMuted } = useTileContent(userId);
  return (
    <ListRow
      title={isLocal ? t('workspaces.you', { name }) : name}
      description={isMuted ? t('calls.muted') : undefined}
      leading={<MemberAvatar userId={userId} />}
      trailing={<Icon name={isMuted ? 'mic-off-outline' : 'mic-outline'} tone="secondaryText" />}
    />
  );
}

export function ParticipantSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const connections = useStore(callStore, ({ call }) => call?.connections);
  return (
    <ListSheet title={t('calls.participants')} onClose={onClose}>
      {() => (
        <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
          {connections?.map(({ userId }) => (
            <ParticipantRow key={userId} userId={userId} />
          ))}
        </ScrollView>
      )}
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.small, paddingBottom: spacing.medium },
});
