// ─── AddChannelMembersScreen ─────────────────────────────────────────────────
// Adds people from the workspace to a channel.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { MemberPicker } from '@/components/workspaces/MemberPicker';
import { useCallable } from '@/hooks/common/useAction';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import type { ScreenProps } from '@/types/navigation';

export function AddChannelMembersScreen({
  navigation,
  route: { params },
}: ScreenProps<'AddChannelMembers'>): ReactElement {
  const { t } = useTranslation();
  const { data, error } = useConversationMembers(params);
  const addition = useCallable('addChannelMembers', () => navigation.goBack());
  return (
    <DetailScreen title={t('conversations.addPeople')} isScrollable={false}>
      {!data && <PendingState error={error} />}
      {data?.nonMembers.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('conversations.everyoneAdded')}
          description={t('conversations.everyoneAddedDescription')}
        />
      )}
      {data && data.nonMembers.length > 0 && (
        <MemberPicker
          members={data.nonMembers}
          submitLabel={t('conversations.addSelected')}
          isSubmitting={addition.isPending}
          onSubmit={(userIds) => addition.mutate({ ...params, userIds })}
        />
      )}
    </DetailScreen>
  );
}
