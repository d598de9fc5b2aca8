// ─── AddChannelMembersScreen ─────────────────────────────────────────────────
// Adds people from the workspace to a channel.

import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { MemberPicker } from '@/components/workspaces/MemberPicker';
import { useTranslation } from '@/context/TranslationContext';
import { useAddChannelMembersMutation } from '@/hooks/conversations/useConversationChanges';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import { useActiveMemberCount } from '@/hooks/people/useMemberSearch';
import type { ScreenProps } from '@/types/navigation';

export function AddChannelMembersScreen({
  navigation,
  route: { params },
}: ScreenProps<'AddChannelMembers'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useConversationMembers(params);
  const memberIds = new Set(data);
  const includesAllMembers = useActiveMemberCount() <= memberIds.size;
  const addMutation = useAddChannelMembersMutation(() => navigation.goBack());
  return (
    <DetailScreen title={t('conversations.addPeople')} isScrollable={false}>
      {!data && <PendingState error={error} />}
      {data && includesAllMembers && (
        <EmptyState
          icon="people-outline"
          title={t('conversations.everyoneAdded')}
          description={t('conversations.everyoneAddedDescription')}
        />
      )}
      {data && !includesAllMembers && (
        <MemberPicker
          isListed={({ userId }) => !memberIds.has(userId)}
          submitLabel={t('conversations.addSelected')}
          isSubmitting={addMutation.isPending}
          onSubmit={(userIds) => addMutation.mutate({ ...params, userIds })}
        />
      )}
    </DetailScreen>
  );
}
