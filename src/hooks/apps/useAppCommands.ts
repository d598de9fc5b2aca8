// ─── useAppCommands ──────────────────────────────────────────────────────────
// The slash commands of the apps in a conversation, and the private replies to the one that the user ran last.

import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { CommandRun } from '@domain/apps/app';
import type { TimelineKey } from '@domain/messages/message';
import { useSession } from '@/context/ServicesContext';
import { useHasPermission } from '@/context/WorkspaceContext';
import { createCommandRunSource, getRunKey, shownRunStore } from '@/services/apps/commandRuns';
import { callFunction } from '@/services/common/requests';
import { joinTexts } from '@/utils/bidiText';
import { useLiveQuery } from '../common/useLiveQuery';

interface AppCommands {
  commands: { name: string; description: string; run: (argumentText: string) => Promise<void> }[];
  isLoading: boolean;
  error: Error | null;
}

/** Reads nothing unless `isEnabled`. */
export function useAppCommands(timelineKey: TimelineKey, isEnabled: boolean): AppCommands {
  const { firebase, userId } = useSession();
  const { workspaceId, conversationId } = timelineKey;
  const { data, isLoading, error } = useQuery({
    queryKey: [workspaceId, 'apps', 'commands', conversationId],
    queryFn: () => callFunction(firebase, 'listAppCommands', { workspaceId, conversationId }),
    enabled: useHasPermission('runAppCommands') && isEnabled,
  });
  const commands = (data ?? []).map(({ name, description, appName }) => ({
    name,
    description: joinTexts([appName, description]),
    run: async (text: string) => {
      const { runId } = await callFunction(firebase, 'runAppCommand', { ...timelineKey, name, text });
      shownRunStore.setState({ [getRunKey(userId, timelineKey)]: { runId } });
    },
  }));
  return { commands, isLoading, error };
}

/** Null without a reply to show. */
export function usePrivateReplies(timelineKey: TimelineKey): { run: CommandRun; dismissReplies: () => void } | null {
  const { userId } = useSession();
  const runKey = getRunKey(userId, timelineKey);
  const shownRun = useStore(shownRunStore, (runs) => runs[runKey]);
  const owner = { workspaceId: timelineKey.workspaceId, userId };
  const run = useLiveQuery(shownRun ? createCommandRunSource(owner, shownRun.runId) : null).data;
  if (!shownRun || !run?.privateReplies.length) return null;
  const dismissedReplies = JSON.stringify(run.privateReplies);
  if (dismissedReplies === shownRun.dismissedReplies) return null;
  return { run, dismissReplies: () => shownRunStore.setState({ [runKey]: { runId: run.id, dismissedReplies } }) };
}
