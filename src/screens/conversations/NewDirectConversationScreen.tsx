// ─── NewDirectConversationScreen ─────────────────────────────────────────────
// Opens the DM with one person, a group, or oneself.

import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { MemberPicker } from '@/components/workspaces/MemberPicker';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import {
  useCreatedConversationRedirect,
  useOpenDirectConversationMutation,
} from '@/hooks/conversations/useConversationChanges';

export function NewDirectConversationScreen(): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const openConversationMutation = useOpenDirectConversationMutation(useCreatedConversationRedirect());
  return (
    <DetailScreen title={t('conversations.newDirect')} isScrollable={false}>
      <MemberPicker
        submitLabel={t('conversations.openDirect')}
        isSubmitting={openConversationMutation.isPending}
        onSubmit={(userIds) => openConversationMutation.mutate({ workspaceId, userIds })}
      />
    </DetailScreen>
  );
}
