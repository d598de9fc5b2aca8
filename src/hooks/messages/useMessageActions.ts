// ─── useMessageActions ───────────────────────────────────────────────────────
// The actions on a timeline's messages: the menu, the hover toolbar and the swipe.

import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { compact } from 'es-toolkit';
import { useMemo } from 'react';
import { getMessageLocation, type Message, type TimelineKey } from '@domain/messages/message';
import { getMessagePolicy, isKnownMessageKind } from '@domain/messages/messageKinds';
import { buildMessageLink } from '@domain/messages/messageLink';
import { listReactions } from '@domain/reactions/reactions';
import { requestConfirmation, showActionMenu, type MenuAction, type QuickAction } from '@/context/overlayStore';
import { showReactionDetails } from '@/context/reactionSheetStore';
import { useServices, useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, canPostIn, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import type { ListedMessage } from '@/services/messages/timelineRows';
import { formatMemberName, formatStoredText } from '@/utils/formatNames';
import { copyToClipboard } from '../common/copyToClipboard';
import { useRootNavigation } from '../common/useRootNavigation';
import { useStableCallback } from '../common/useStableCallback';
import { useEntryActions } from '../outbox/useEntryActions';
import { useQuickReactions, useReactionOperations } from '../reactions/useReactions';
import { useSavedMessageActions } from '../saved/useSavedMessages';
import { useDecisionNavigation } from '../tasks/useDecisionNavigation';
import { useTaskNavigation } from '../tasks/useTaskNavigation';
import { useOpenThread } from './useOpenThread';
import { usePinAction } from './usePins';
import { useExcerptFormatter } from './usePreviewFormatter';
import { getPlainText } from './useTextParser';

const TOOLBAR_EMOJIS = ['👍', '✅'];

/** Keeps its identity while `canQuote` is unchanged, so it does not re-render the rows. */
export interface MessageActions {
  canQuote: boolean;
  openMenu: (listedMessage: ListedMessage) => void;
  listToolbarActions: (listedMessage: ListedMessage) => QuickAction[];
  quoteMessage: (message: Message) => void;
}

interface MessageActionsOptions {
  conversation: ConversationListItem;
  /** The timeline that shows the message. A thread also shows its parent. */
  timelineKey: TimelineKey;
  onEdit: (message: Message) => void;
  onMarkUnread: ((message: Message) => Promise<void>) | null;
}

export function useMessageActions({
  conversation,
  timelineKey,
  onEdit,
  onMarkUnread,
}: MessageActionsOptions): MessageActions {
  const { t } = useTranslation();
  const { membersById, blockedUserIds } = useMemberDirectory();
  const { webUrl } = useServices();
  const { drafts, outbox, userId } = useSession();
  const { discardEntry } = useEntryActions();
  const navigation = useRootNavigation();
  const openThread = useOpenThread();
  const { openNewTask } = useTaskNavigation();
  const { openDecision, openNewDecision } = useDecisionNavigation();
  const listQuickReactions = useQuickReactions();
  const { getReactions, pickReaction } = useReactionOperations();
  const listSavedMessageActions = useSavedMessageActions();
  const getPinAction = usePinAction();
  const formatExcerpt = useExcerptFormatter();
  const { workspaceId, conversationId } = timelineKey;
  const isWritable = canPost(conversation);
  const hasComposer = canPostIn(conversation, timelineKey.parentId);

  const confirmDeletion = async (message: Message): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('messages.deleteTitle'),
      description: t(
        message.kind === 'notes' || message.kind === 'recap'
          ? `notes.deleteWarnings.${message.kind}`
          : 'messages.deleteWarning',
      ),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.deleteMessage(getMessageLocation(workspaceId, message));
  };

  const quoteMessage = useStableCallback(({ id }: Message) => drafts.updateDraft(timelineKey, { quotedId: id }));
  const getReplyAction = (message: Message): MenuAction | false =>
    isWritable &&
    timelineKey.parentId === null && {
      label: t('threads.reply'),
      icon: 'chatbubbles-outline',
      onPress: () =>
        openThread({
          workspaceId,
          conversationId,
          parentId: message.kind === 'broadcast' ? message.broadcastSource.parentId : message.id,
        }),
    };
  const getTaskAction = ({ id }: Message): MenuAction => ({
    label: t('tasks.makeTask'),
    icon: 'checkbox-outline',
    onPress: () => openNewTask({ conversationId, messageId: id }),
  });
  const getDecisionAction = ({ id, decision }: Message): MenuAction | false =>
    (isWritable || decision !== undefined) && {
      label: t(decision ? 'decisions.open' : 'decisions.mark'),
      icon: 'ribbon-outline',
      onPress: () =>
        decision
          ? openDecision({ workspaceId, decisionId: decision.id })
          : openNewDecision({ conversationId, messageId: id }),
    };

  const listToolbarActions = useStableCallback(({ message, status }: ListedMessage): QuickAction[] => {
    if (status !== 'sent') return [];
    const reactionActions: QuickAction[] = [
      ...listQuickReactions(message).filter((action) => 'emoji' in action && TOOLBAR_EMOJIS.includes(action.emoji)),
      { label: t('reactions.more'), icon: 'happy-outline', onPress: () => pickReaction(message) },
    ];
    return compact([
      ...(isWritable ? reactionActions : []),
      getReplyAction(message),
      getTaskAction(message),
      getDecisionAction(message),
    ]);
  });

  const openMenu = useStableCallback(({ message, status }: ListedMessage) => {
    const isSent = status === 'sent';
    const queuedEntry = isSent ? undefined : outbox.store.getState().entries.find(({ id }) => id === message.id);
    const isOwnSent = isSent && message.authorId === userId;
    const canRespond = isSent && isWritable;
    const { isEditable, isForwardable } = getMessagePolicy(message);
    const reactions = listReactions(getReactions(message), blockedUserIds);
    const messageKey = { workspaceId, conversationId, messageId: message.id };
    const actions = compact<MenuAction | false>([
      isSent && getReplyAction(message),
      isSent &&
        hasComposer && {
          label: t('messageActions.quote'),
          icon: 'arrow-undo-outline',
          onPress: () => quoteMessage(message),
        },
      isSent && getTaskAction(message),
      isSent && getDecisionAction(message),
      isSent &&
        isForwardable && {
          label: t('messageActions.forward'),
          icon: 'arrow-redo-outline',
          onPress: () => navigation.navigate('ForwardMessage', messageKey),
        },
      isSent && canPostIn(conversation, null) && getPinAction(message),
      ...(isSent ? listSavedMessageActions(messageKey) : []),
      reactions.length > 0 && {
        label: t('reactions.showDetails'),
        icon: 'happy-outline',
        onPress: () => showReactionDetails(reactions),
      },
      onMarkUnread !== null &&
        message.authorId !== userId &&
        message.parentId === timelineKey.parentId && {
          label: t('messageActions.markUnread'),
          icon: 'mail-unread-outline',
          onPress: () => onMarkUnread(message),
        },
      isSent && {
        label: t('messageActions.copyLink'),
        icon: 'link-outline',
        onPress: () => copyToClipboard(buildMessageLink(webUrl, getMessageLocation(workspaceId, message))),
      },
      message.text !== '' && {
        label: t('messages.copyText'),
        icon: 'copy-outline',
        onPress: () => copyToClipboard(formatStoredText(message.text, membersById)),
      },
      canPostIn(conversation, message.isBroadcast ? null : message.parentId) &&
        isEditable &&
        message.authorId === userId && {
          label: t('messages.edit'),
          icon: 'create-outline',
          onPress: () => onEdit(message),
        },
      message.authorId !== userId && {
        label: t('moderation.report'),
        icon: 'flag-outline',
        isDestructive: true,
        onPress: () => navigation.navigate('NewReport', { ...messageKey, userId: message.authorId }),
      },
      // A deletion must name the fields of the kind.
      isOwnSent &&
        isKnownMessageKind(message.kind) && {
          label: t('common.delete'),
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(message),
        },
      queuedEntry !== undefined && {
        label: t(status === 'pending' ? 'outbox.cancelSending' : 'messages.discard'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => discardEntry(queuedEntry),
      },
    ]);
    void impactAsync(ImpactFeedbackStyle.Light);
    showActionMenu({
      title: t('messages.actions'),
      preview: {
        title: formatMemberName(membersById.get(message.authorId)),
        text: formatExcerpt(message, getPlainText(message.text)),
      },
      quickActions: canRespond ? listQuickReactions(message) : undefined,
      hasTwoColumns: isSent,
      actions,
    });
  });

  return useMemo(
    () => ({ canQuote: hasComposer, openMenu, listToolbarActions, quoteMessage }),
    [hasComposer, listToolbarActions, openMenu, quoteMessage],
  );
}
