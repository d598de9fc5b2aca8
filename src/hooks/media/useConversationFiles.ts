// ─── useConversationFiles ────────────────────────────────────────────────────
// A conversation's files, newest first, live and loaded as the list scrolls. Blocked people's files are omitted.

import { useState } from 'react';
import type { ConversationKey } from '@domain/conversations/conversation';
import type { Attachment } from '@domain/media/attachment';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { getConversationFilesSource, type FileFilter } from '@/services/media/conversationFiles';
import { useLiveQuery } from '../common/useLiveQuery';

const INITIAL_FILE_COUNT = 30;

interface ConversationFiles {
  files: Attachment[] | undefined;
  error: unknown;
  loadMore: () => void;
}

/** The component must be remounted when an argument changes. */
export function useConversationFiles(key: ConversationKey, filter: FileFilter): ConversationFiles {
  const { blockedUserIds } = useMemberDirectory();
  const [previousFiles, setPreviousFiles] = useState<Attachment[]>();
  // Each listener reads from the start again, so doubling keeps the total linear in the files shown.
  const fileCount = previousFiles ? previousFiles.length * 2 : INITIAL_FILE_COUNT;
  const { data, error } = useLiveQuery(getConversationFilesSource(key, filter, fileCount));
  const loadMore = (): void => {
    if (data?.length === fileCount) setPreviousFiles(data);
  };
  const files = (data ?? previousFiles)?.filter(({ uploaderId }) => !blockedUserIds.includes(uploaderId));
  return { files, error, loadMore };
}
