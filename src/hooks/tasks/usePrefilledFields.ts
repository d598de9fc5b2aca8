// ─── usePrefilledFields ──────────────────────────────────────────────────────
// The initial values of the form of a new task or decision.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { t } from 'i18next';
import { useEffect, useState } from 'react';
import { DomainError } from '@domain/common/errors';
import { summarizeFiles } from '@domain/media/fileSummary';
import type { Message, MessageKey } from '@domain/messages/message';
import type { TaskTextContext, TaskTextFields } from '@domain/tasks/readTaskText';
import { buildTaskTitle } from '@domain/tasks/taskTitle';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory, useMemberStore, useWorkspace } from '@/context/WorkspaceContext';
import { suggestTaskFields } from '@/services/tasks/suggestTaskFields';
import type { RouteParams } from '@/types/navigation';
import { formatStoredText } from '@/utils/formatNames';
import { useLiveMessage } from '../messages/useLiveMessage';
import { usePlainText } from '../messages/useTextParser';
import { getTitleQueryKey } from './useTaskNavigation';

interface PrefilledTitle {
  /** Undefined while the source loads, and after a failure. */
  title: string | undefined;
  message?: Message;
  error: Error | null;
}

const TYPING_DELAY_MS = 250;

function describeFiles({ attachments }: Message): string {
  const files = summarizeFiles(attachments);
  if (!files) return '';
  const { kind, count, name } = files;
  // The file name of a recording is generated.
  return count === 1 && kind !== 'voice' ? name : t(`media.summaries.${kind}`, { count, name });
}

export function useProvidedTitle({ workspaceId, titleId = '' }: RouteParams['NewTask']): string | undefined {
  const { queryClient } = useSession();
  return useState(() => queryClient.getQueryData<string>(getTitleQueryKey(workspaceId, titleId)))[0];
}

/** The initial title of a new task or decision: the given one, or else its source message's text, file name or kind of file. */
export function usePrefilledTitle({
  workspaceId,
  conversationId,
  messageId,
  titleId,
}: RouteParams['NewTask'] & MessageKey): PrefilledTitle {
  const providedTitle = useProvidedTitle({ workspaceId, titleId });
  const { message, error } = useLiveMessage(conversationId, messageId);
  const plainText = formatStoredText(usePlainText(message?.text ?? ''), useMemberDirectory().membersById);
  if (!message) return { title: undefined, error: message === null ? new DomainError('not-found') : error };
  return { title: buildTaskTitle(providedTitle ?? (plainText || describeFiles(message))), message, error: null };
}

/** The owner and the due date that a new task's title states. */
export function useSuggestedFields(title: string, context: TaskTextContext): TaskTextFields | undefined {
  const members = useMemberStore();
  const workspaceId = useWorkspace().id;
  const [text, setText] = useState(title);
  useEffect(() => {
    const timer = setTimeout(() => setText(title), TYPING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [title]);
  return (
    useQuery({
      queryKey: [workspaceId, 'suggestedTaskFields', text, context],
      queryFn: () => (text === '' ? null : suggestTaskFields(members, text, context)),
      placeholderData: keepPreviousData,
      gcTime: 0,
    }).data ?? undefined
  );
}
