// ─── useSuggestedFields ──────────────────────────────────────────────────────
// The owner and the due date that a new task's title states.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import type { TaskTextContext, TaskTextFields } from '@domain/tasks/readTaskText';
import { useMemberStore, useWorkspace } from '@/context/WorkspaceContext';
import { suggestTaskFields } from '@/services/tasks/suggestTaskFields';

const TYPING_DELAY_MS = 250;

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
