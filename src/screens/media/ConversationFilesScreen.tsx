// ─── ConversationFilesScreen ─────────────────────────────────────────────────
// Every file that has been shared in a conversation.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getConversationKey } from '@domain/conversations/conversation';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { ConversationFileList } from '@/components/media/ConversationFileList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterPills } from '@/components/ui/FilterPills';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import type { FileFilter } from '@/services/media/conversationFiles';
import type { ScreenProps } from '@/types/navigation';

const FILTERS: FileFilter[] = ['all', 'visual', 'documents', 'audio'];

function FilesView({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FileFilter>('all');
  return (
    <DetailScreen isScrollable={false} title={t('attachments.files')} subtitle={useConversationTitle(conversation)}>
      <FilterPills
        values={FILTERS}
        selectedValue={filter}
        getLabel={(value) => t(`attachments.filters.${value}`)}
        onSelect={setFilter}
      />
      <ConversationFileList
        key={`${conversation.id}:${filter}`}
        conversationKey={getConversationKey(conversation)}
        filter={filter}
      />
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
