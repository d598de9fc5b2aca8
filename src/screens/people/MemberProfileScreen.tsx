// ─── MemberProfileScreen ─────────────────────────────────────────────────────
// A person's profile card, and the ways to reach them.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { EmptyState } from '@/components/ui/StateViews';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCallable } from '@/hooks/common/useAction';
import { useCreatedConversationRedirect } from '@/hooks/conversations/useCreatedConversationRedirect';
import type { ScreenProps } from '@/types/navigation';

export function MemberProfileScreen({ route }: ScreenProps<'MemberProfile'>): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, userId } = route.params;
  const member = useMemberDirectory().membersById.get(userId);
  const opening = useCallable('openDirectConversation', useCreatedConversationRedirect());
  return (
    <DetailScreen title={t('people.profile')}>
      {member?.status === 'active' ? (
        <>
          <ListRow
            title={member.displayName}
            description={member.email}
            leading={<MemberAvatar userId={userId} size={56} />}
          />
          <Button
            icon="chatbubble-outline"
            label={t('people.message')}
            isLoading={opening.isPending}
            onPress={() => opening.mutate({ workspaceId, userIds: [userId] })}
          />
        </>
      ) : (
        <EmptyState icon="person-outline" title={t('errors.member-not-found')} />
      )}
    </DetailScreen>
  );
}
