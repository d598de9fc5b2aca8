// ─── MemberProfileScreen ─────────────────────────────────────────────────────
// A person's profile card, and the contact actions.

import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { Member } from '@domain/workspaces/workspace';
import { MemberProfileCard } from '@/components/people/MemberProfileCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/StateViews';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useHasPermission, useMemberDirectory } from '@/context/WorkspaceContext';
import { useJoinCall } from '@/hooks/calls/useJoinCall';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useOpenDirectConversation } from '@/hooks/conversations/useOpenConversation';
import { useBlockControl } from '@/hooks/moderation/useMemberBlocks';
import type { ScreenProps } from '@/types/navigation';

/** The rows of another person's profile that block and report them. */
function MemberSafetyRows({ member: { workspaceId, userId } }: { member: Member }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { name, isBlocked, toggleBlock } = useBlockControl(userId);
  if (useSession().userId === userId) return null;
  return (
    <RowGroupCard>
      <ListRow
        isDestructive={!isBlocked}
        icon="ban-outline"
        title={t(isBlocked ? 'moderation.unblockName' : 'moderation.blockName', { name })}
        trailing={null}
        onPress={toggleBlock}
      />
      <ListRow
        isDestructive
        icon="flag-outline"
        title={t('moderation.reportName', { name })}
        onPress={() => navigation.navigate('NewReport', { workspaceId, userId })}
      />
    </RowGroupCard>
  );
}

/** The profile card's button for a voice call in the DM with that person. */
function MemberCallButton({ userId, style }: { userId: string; style: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const joinCall = useJoinCall();
  const openConversationMutation = useOpenDirectConversation((key) =>
    joinCall({ ...key, kind: 'voice', callId: null }),
  );
  return (
    <Button
      variant="secondary"
      icon="call-outline"
      label={t('calls.call')}
      isLoading={openConversationMutation.isPending}
      onPress={() => openConversationMutation.mutate(userId)}
      style={style}
    />
  );
}

function ContactButtons({ member: { userId, role } }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isCurrentUser = userId === useSession().userId;
  const openConversationMutation = useOpenDirectConversation((key) => navigation.popTo('Conversation', key));
  return (
    <>
      <Button
        icon="chatbubble-outline"
        label={t('people.message')}
        isLoading={openConversationMutation.isPending}
        onPress={() => openConversationMutation.mutate(userId)}
        style={styles.button}
      />
      {!isCurrentUser && role !== 'app' && <MemberCallButton userId={userId} style={styles.button} />}
      {isCurrentUser && (
        <Button
          variant="secondary"
          icon="create-outline"
          label={t('people.editProfile')}
          onPress={() => navigation.navigate('ProfileEdit')}
          style={styles.button}
        />
      )}
    </>
  );
}

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const member = useMemberDirectory().membersById.get(route.params.userId);
  const canReadDirectory = useHasPermission('readDirectory');
  return (
    <DetailScreen title={t('people.profile')}>
      {member?.status === 'active' ? (
        <MemberProfileCard key={member.userId} member={member} buttons={<ContactButtons member={member} />} />
      ) : (
        <EmptyState
          icon="person-outline"
          {...(member?.status === 'placeholder'
            ? { title: member.displayName, description: t('imports.placeholder') }
            : { title: t(canReadDirectory ? 'errors.member-not-found' : 'guests.profileHidden') })}
        />
      )}
      {member?.status === 'active' && <MemberSafetyRows member={member} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
