// ─── ParticipantSheet ────────────────────────────────────────────────────────
// Lists the participants of the current call, raised hands first, and rings other members of its conversation.

import { union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getCallKey, isUserInCall, type Call } from '@domain/calls/call';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useRingCallMemberMutation } from '@/hooks/calls/useCall';
import { useCallState } from '@/hooks/calls/useCallState';
import { useTileContent } from '@/hooks/calls/useCallTiles';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { listRaisedHandUserIds } from '@/services/calls/callState';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { RowGroupCard } from '../ui/GroupedList';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { EmptyState, PendingState } from '../ui/StateViews';
import { MemberAvatar } from '../workspaces/MemberAvatar';
import { MemberList } from '../workspaces/MemberList';

function ParticipantRow({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const name = formatMemberName(useMemberDirectory().membersById.get(userId));
  const { isLocal, isMuted, isHandRaised, status } = useTileContent(userId);
  const isRinging = status === 'ringing';
  const microphoneIcon = isMuted ? 'mic-off-outline' : 'mic-outline';
  return (
    <ListRow
      title={isLocal ? t('workspaces.you', { name }) : name}
      description={
        isRinging ? t('calls.calling') : joinTexts([isHandRaised && t('calls.handRaised'), isMuted && t('calls.muted')])
      }
      leading={<MemberAvatar userId={userId} />}
      trailing={
        !isRinging && (
          <Icon name={isHandRaised ? 'hand-right' : microphoneIcon} tone={isHandRaised ? 'link' : 'secondaryText'} />
        )
      }
    />
  );
}

function AbsentMemberList({ call, onSelect }: { call: Call; onSelect: (userId: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useConversationMembers(call);
  if (!data) return <PendingState error={error} />;
  const absentIds = data.filter((userId) => !isUserInCall(call, userId) && !call.ringingUserIds.includes(userId));
  if (absentIds.length === 0)
    return (
      <EmptyState icon="people-outline" title={t('calls.nobodyToRing')} description={t('calls.nobodyToRingHint')} />
    );
  return <MemberList userIds={absentIds} onPressMember={({ userId }) => onSelect(userId)} />;
}

export function ParticipantSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const call = useCallState((state) => state.call);
  const mediaStates = useCallState((state) => state.mediaStates);
  const ringMutation = useRingCallMemberMutation();
  const userIds = union(listRaisedHandUserIds({ call, mediaStates }), [
    ...(call?.connections.map(({ userId }) => userId) ?? []),
    ...(call?.ringingUserIds ?? []),
  ]);
  return (
    <ListSheet title={t(isChoosing ? 'calls.ringSomeone' : 'calls.participants')} onClose={onClose}>
      {(closeSheet) =>
        call && isChoosing ? (
          <AbsentMemberList
            call={call}
            onSelect={(userId) => closeSheet(() => ringMutation.mutate({ ...getCallKey(call), userId }))}
          />
        ) : (
          <ScrollView tabIndex={0} contentContainerStyle={styles.list}>
            <RowGroupCard>
              {call && !call.isOneToOne && (
                <ListRow icon="person-add-outline" title={t('calls.ringSomeone')} onPress={() => setIsChoosing(true)} />
              )}
              {userIds.map((userId) => (
                <ParticipantRow key={userId} userId={userId} />
              ))}
            </RowGroupCard>
          </ScrollView>
        )
      }
    </ListSheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.tiny },
});
