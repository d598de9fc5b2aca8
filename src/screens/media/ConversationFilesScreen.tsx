// ─── ConversationFilesScreen ─────────────────────────────────────────────────
// Every file that has been shared in a conversation.

import type { ReactElement } from 'react';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { FilteredFileList } from '@/components/media/ConversationFileList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import type { ScreenProps } from '@/types/navigation';

function FilesView({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen isScrollable={false} title={t('attachments.files')} subtitle={useConversationTitle(conversation)}>
      <FilteredFileList conversation={conversation} />
    </DetailScreen>
  );
}

export function ConversationFilesScreen({ route }: ScreenProps<'ConversationFiles'>): ReactElement {
  return (
    <ConversationGate conversationId={route.params.conversationId}>
      {(conversation) => <FilesView conversation={conversation} />}
    </ConversationGate>
  );
}
