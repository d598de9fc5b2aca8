// ─── ChannelPostersScreen ────────────────────────────────────────────────────
// Chooses who posts in an announcement channel.

import { intersection } from 'es-toolkit';
import type { ReactElement } from 'react';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { PendingState } from '@/components/ui/StateViews';
import { MemberPicker } from '@/components/workspaces/MemberPicker';
import { useTranslation } from '@/context/TranslationContext';
import { useSetChannelPolicyMutation } from '@/hooks/conversations/useConversationChanges';
import { useConversationMembers } from '@/hooks/conversations/useConversationMembers';
import type { ScreenProps } from '@/types/navigation';

export function ChannelPostersScreen({ navigation, route: { params } }: ScreenProps<'ChannelPosters'>): ReactElement {
  const { t } = useTranslation();
  const { data: memberIds, error } = useConversationMembers(params);
  const saveMutation = useSetChannelPolicyMutation(() => navigation.isFocused() && navigation.goBack());
  return (
    <ConversationGate conversationId={params.conversationId}>
      {({ name, posterIds }) => (
        <DetailScreen title={t('channelPolicy.posters')} subtitle={`#${name}`} isScrollable={false}>
          {memberIds ? (
            <MemberPicker
              userIds={memberIds}
              initialIds={intersection(posterIds ?? [], memberIds)}
              submitLabel={t('common.save')}
              isSubmitting={saveMutation.isPending}
              onSubmit={(userIds) => saveMutation.mutate({ ...params, posterIds: userIds })}
            />
          ) : (
            <PendingState error={error} />
          )}
        </DetailScreen>
      )}
    </ConversationGate>
  );
}
