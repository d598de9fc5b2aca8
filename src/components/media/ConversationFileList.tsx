// ─── ConversationFileList ────────────────────────────────────────────────────
// A conversation's files under one filter, each with its sender and a jump to its message.

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getConversationKey, type ConversationKey } from '@domain/conversations/conversation';
import type { Attachment } from '@domain/media/attachment';
import { AttachmentOwnerContext } from '@/context/mediaViewerStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useConversationFiles } from '@/hooks/media/useConversationFiles';
import type { FileFilter } from '@/services/media/conversationFiles';
import { spacing } from '@/theme/tokens';
import { formatListTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { CardList } from '../ui/CardList';
import { FilterPills } from '../ui/FilterPills';
import { GlassCard } from '../ui/GlassCard';
import { IconButton } from '../ui/IconButton';
import { rowStyles } from '../ui/ListRow';
import { ThemedText } from '../ui/ThemedText';
import { AttachmentRow } from './AttachmentRow';

const FILTERS: FileFilter[] = ['all', 'visual', 'documents', 'audio'];

function FileListRow({ file, onShowMessage }: { file: Attachment; onShowMessage: () => void }): ReactElement {
  const { t } = useTranslation();
  const uploader = useMemberDirectory().membersById.get(file.uploaderId);
  return (
    <GlassCard testID="file-row" style={rowStyles.card}>
      <View style={[rowStyles.texts, styles.content]}>
        <View style={styles.header}>
          <ThemedText variant="secondaryStrong" tone="secondaryText" numberOfLines={1} style={styles.uploader}>
            {formatMemberName(uploader)}
          </ThemedText>
          <ThemedText variant="caption" tone="secondaryText">
            {formatListTime(file.createdAt)}
          </ThemedText>
        </View>
        <AttachmentOwnerContext value={file}>
          <AttachmentRow key={file.id} attachment={file} isOnAccent={false} />
        </AttachmentOwnerContext>
      </View>
      <IconButton
        icon="chatbubble-outline"
        label={t('attachments.showMessage', { name: file.name })}
        onPress={onShowMessage}
      />
    </GlassCard>
  );
}

/** Must be remounted when a prop changes. */
function ConversationFileList({
  conversationKey,
  filter,
}: {
  conversationKey: ConversationKey;
  filter: FileFilter;
}): ReactElement {
  const { t } = useTranslation();
  const { data: files, error, loadMore, showMessage } = useConversationFiles(conversationKey, filter);
  return (
    <CardList
      items={files}
      error={error}
      emptyState={{
        icon: 'folder-open-outline',
        title: t('attachments.noFiles'),
        description: t('attachments.noFilesDescription'),
      }}
      getKey={({ id }) => id}
      onEndReached={loadMore}
      renderCard={(file) => <FileListRow file={file} onShowMessage={() => showMessage(file)} />}
    />
  );
}

export function FilteredFileList({ conversation }: { conversation: ConversationListItem }): ReactElement {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<FileFilter>('all');
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.tiny },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  uploader: { flexShrink: 1 },
});
