// ─── useCommands ─────────────────────────────────────────────────────────────
// The table of slash commands: the built-in ones, then those of the conversation's apps.

import { useEffect, useRef } from 'react';
import { BUILT_IN_COMMAND_NAMES, parseReminder, parseStatus, type BuiltInCommandName } from '@domain/commands/commands';
import { DomainError } from '@domain/common/errors';
import { getConversationKey } from '@domain/conversations/conversation';
import { isBroadcastMention, isGroupId } from '@domain/messages/mentions';
import type { TimelineKey } from '@domain/messages/message';
import { getConversationLevel, getDefaultLevel } from '@domain/notifications/preferences';
import { parsePollArguments } from '@domain/polls/poll';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useHasPermission, type ConversationListItem } from '@/context/WorkspaceContext';
import { callFunction } from '@/services/common/requests';
import { formatDateTime } from '@/utils/formatDate';
import { useJoinCall } from '../calls/useJoinCall';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';
import { canLeaveChannel, useLeaveChannel } from '../conversations/useLeaveChannel';
import { useOpenNewPoll } from '../messages/useOpenNewPoll';
import type { TextEncoder } from '../messages/useTextEncoder';
import { useNotificationPreferences, useSavePreferences } from '../notifications/useNotificationPreferences';
import { useTaskNavigation } from '../tasks/useTaskNavigation';
import { useUserGroups } from '../workspaces/useUserGroups';
import { useAppCommands } from './useAppCommands';

interface CommandBehavior {
  /** The typed text is kept if it throws or resolves to false. `pickedIds` are those picked from the autocomplete. */
  run: (argumentText: string, pickedIds: string[]) => unknown;
  /** Describes the effect of `run` with `argumentText`, or throws its error. */
  describeArguments?: (argumentText: string) => Promise<string>;
}

export interface ComposerCommand extends CommandBehavior {
  name: string;
  description: string;
  /** An example of its arguments. */
  usage?: string;
}

export interface CommandTable {
  listCommands: () => ComposerCommand[];
  /** Waits for the apps' commands if `name` is not built in. */
  findCommand: (name: string) => Promise<ComposerCommand | undefined>;
}

async function parseWithDates<Result>(
  parseArguments: (...parameters: Parameters<typeof parseReminder>) => Result,
  argumentText: string,
): Promise<Result> {
  return parseArguments(argumentText, Date.now(), (await import('@domain/common/findDates')).findDates);
}

function useBuiltInBehaviors(
  conversation: ConversationListItem,
  timelineKey: TimelineKey,
  { encodeText }: TextEncoder,
): Record<BuiltInCommandName, CommandBehavior> {
  const { t } = useTranslation();
  const { firebase } = useSession();
  const navigation = useRootNavigation();
  const { openNewTask } = useTaskNavigation();
  const openNewPoll = useOpenNewPoll();
  const joinCall = useJoinCall();
  const leaveChannel = useLeaveChannel();
  const groups = useUserGroups().data;
  const preferences = useNotificationPreferences().data;
  const savePreferences = useSavePreferences();
  const key = getConversationKey(conversation);
  const { workspaceId, conversationId } = key;
  const assertChannel = (): void => {
    if (conversation.type !== 'channel') throw new DomainError('command-channel-only');
  };
  const isClearing = (argumentText: string): boolean => argumentText.toLowerCase() === 'clear';

  return {
    remind: {
      describeArguments: async (argumentText) => {
        const { text, remindAt } = await parseWithDates(parseReminder, argumentText);
        return t('commands.reminderPreview', { text, time: formatDateTime(remindAt) });
      },
      run: async (argumentText) => {
        const reminder = await parseWithDates(parseReminder, argumentText);
        await callFunction(firebase, 'createReminder', { workspaceId, ...reminder });
        showToast({ text: t('saved.reminderSet', { time: formatDateTime(reminder.remindAt) }) });
      },
    },
    task: { run: (title) => openNewTask({ conversationId, title }) },
    poll: { run: (argumentText) => openNewPoll(timelineKey, parsePollArguments(argumentText)) },
    call: {
      run: (argumentText) => {
        const callId = conversation.ongoingCall?.callId ?? null;
        const kind = conversation.ongoingCall?.kind ?? (/^video\b/i.test(argumentText) ? 'video' : 'voice');
        joinCall({ ...key, kind, callId, hasPreview: callId !== null });
      },
    },
    status: {
      describeArguments: async (argumentText) => {
        if (isClearing(argumentText)) return t('people.clearStatus');
        const { emoji, text, expiresAt } = await parseWithDates(parseStatus, argumentText);
        const status = `${emoji} ${text}`;
        return expiresAt === null
          ? t('commands.statusPreview', { status })
          : t('commands.expiringStatusPreview', { status, time: formatDateTime(expiresAt) });
      },
      run: async (argumentText) => {
        if (argumentText === '') return navigation.navigate('StatusEdit');
        const customStatus = isClearing(argumentText) ? null : await parseWithDates(parseStatus, argumentText);
        await callFunction(firebase, 'updateMemberProfile', { workspaceId, customStatus });
        showToast({ text: t(customStatus ? 'commands.statusSet' : 'commands.statusCleared') });
      },
    },
    topic: {
      run: async (topic) => {
        assertChannel();
        if (topic === '') return navigation.navigate('ConversationDetails', key);
        await callFunction(firebase, 'updateChannel', { ...key, topic });
        showToast({ text: t('commands.topicSet') });
      },
    },
    invite: {
      run: async (argumentText, pickedIds) => {
        assertChannel();
        if (argumentText === '') return navigation.navigate('AddChannelMembers', key);
        const storedText = await encodeText(argumentText, { conversation: null, pickedIds });
        const userIds = (storedText?.mentions ?? [])
          .filter((id) => !isBroadcastMention(id))
          .flatMap((id) => (isGroupId(id) ? (groups?.find((group) => group.id === id)?.memberIds ?? []) : id));
        // A name that matched nobody must not be dropped silently.
        if (userIds.length === 0 || /(?<!<)@/.test(storedText?.text ?? '')) throw new DomainError('invite-unreadable');
        await callFunction(firebase, 'addChannelMembers', { ...key, userIds });
        showToast({ text: t('commands.invited', { name: conversation.name }) });
      },
    },
    mute: {
      run: () => {
        const isMuted = preferences !== undefined && getConversationLevel(preferences, conversation) === 'muted';
        savePreferences(
          { conversationLevels: { [conversationId]: isMuted ? getDefaultLevel(conversation.type) : 'muted' } },
          {
            onSuccess: (isApplied) =>
              isApplied && showToast({ text: t(isMuted ? 'commands.unmuted' : 'commands.muted') }),
          },
        );
      },
    },
    leave: {
      run: async () => {
        assertChannel();
        if (!canLeaveChannel(conversation)) throw new DomainError('general-not-leavable');
        const hasLeft = await leaveChannel(conversation);
        if (hasLeft) navigation.popTo('Tabs');
        return hasLeft;
      },
    },
  };
}

/** The apps' commands are read only while `isTypingCommand`. */
export function useCommands(
  conversation: ConversationListItem,
  timelineKey: TimelineKey,
  encoder: TextEncoder,
  isTypingCommand: boolean,
): CommandTable {
  const { t } = useTranslation();
  const behaviors = useBuiltInBehaviors(conversation, timelineKey, encoder);
  const { commands: appCommands, isLoading } = useAppCommands(timelineKey, isTypingCommand);
  const canEditChannels = useHasPermission('editChannels');
  const listCommands = (): ComposerCommand[] => [
    ...BUILT_IN_COMMAND_NAMES.filter((name) => canEditChannels || (name !== 'topic' && name !== 'invite')).map(
      (name) => ({
        name,
        ...t(`commands.builtIn.${name}`, { returnObjects: true }),
        ...behaviors[name],
      }),
    ),
    ...appCommands,
  ];
  const findListedCommand = useStableCallback((name: string) =>
    listCommands().find((command) => command.name === name),
  );
  const onLoadedRef = useRef<() => void>(undefined);
  useEffect(() => {
    if (!isLoading) onLoadedRef.current?.();
  }, [isLoading]);

  return {
    listCommands,
    findCommand: async (name) => {
      if (isLoading && !findListedCommand(name)) await new Promise<void>((resolve) => (onLoadedRef.current = resolve));
      return findListedCommand(name);
    },
  };
}
