// ─── NewChannelScreen ────────────────────────────────────────────────────────
// Creates a public or private channel.

import { useState, type ReactElement } from 'react';
import { ChannelDetailsForm } from '@/components/conversations/ChannelDetailsForm';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCreateChannel, useCreatedConversationRedirect } from '@/hooks/conversations/useConversationChanges';

export function NewChannelScreen(): ReactElement {
  const { t } = useTranslation();
  const createChannel = useCreateChannel();
  const workspaceId = useWorkspace().id;
  const redirectToConversation = useCreatedConversationRedirect();
  const [isPrivate, setIsPrivate] = useState(false);
  return (
    <DetailScreen title={t('conversations.newChannel')}>
      <ChannelDetailsForm
        canEditName
        storedValues={{ name: '', topic: '' }}
        submitLabel={t('conversations.createChannel')}
        onSubmit={(details) =>
          createChannel({ ...details, workspaceId, isPublic: !isPrivate }).then(redirectToConversation)
        }
      >
        <SwitchRow
          icon="lock-closed-outline"
          title={t('conversations.private')}
          description={t('conversations.privateHint')}
          value={isPrivate}
          onChange={setIsPrivate}
        />
      </ChannelDetailsForm>
    </DetailScreen>
  );
}
