// ─── useConversationFiles ────────────────────────────────────────────────────
// A conversation's files under one filter, without those of blocked users.

import type { ConversationKey } from '@domain/conversations/conversation';
import type { Attachment } from '@domain/media/attachment';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { getConversationFilesSource, locateAttachment, type FileFilter } from '@/services/media/conversationFiles';
import { useAction } from '../common/useAction';
import { usePagedLiveQuery, type PagedLiveResult } from '../common/useLiveQuery';
import { useOpenMessage } from '../messages/useOpenMessage';

const INITIAL_FILE_LIMIT = 30;

interface ConversationFiles extends PagedLiveResult<Attachment> {
  /** Navigates to the message that contains `file`. */
  showMessage: (file: Attachment) => void;
}

export function useConversationFiles(conversationKey: ConversationKey, filter: FileFilter): ConversationFiles {
  const { firebase } = useSession();
  const { blockedUserIds } = useMemberDirectory();
  const result = usePagedLiveQuery(
    (fileLimit) => getConversationFilesSource(conversationKey, filter, fileLimit),
    INITIAL_FILE_LIMIT,
    ({ uploaderId }) => !blockedUserIds.includes(uploaderId),
  );
  const locateMutation = useAction((file: Attachment) => locateAttachment(firebase, file), useOpenMessage());
  return { ...result, showMessage: locateMutation.mutate };
}
