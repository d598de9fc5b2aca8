// ─── ComposerNotices ─────────────────────────────────────────────────────────
// The notices above the composer's input: the reason that a text was not sent, the mentioned users who cannot read a
// message, and a command's effect.

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { hasPermission } from '@domain/access/permissions';
import { getConversationKey, type Conversation } from '@domain/conversations/conversation';
import { isGroupId } from '@domain/messages/mentions';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import type { ComposerCommand } from '@/hooks/apps/useCommands';
import { useAddChannelMembersMutation } from '@/hooks/conversations/useConversationChanges';
import { useNonReaderCheck } from '@/hooks/conversations/useConversationMembers';
import type { ComposerFailure, SubmitOptions } from '@/hooks/messages/useComposer';
import { normalizeError } from '@/services/common/normalizeError';
import { spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatError } from '@/utils/formatError';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { IconButton } from '../ui/IconButton';
import { NoticeBanner } from '../ui/NoticeBanner';

interface FailureNoticeProps {
  failure: ComposerFailure;
  onSubmit: (options: SubmitOptions) => void;
}

export function FailureNotice({ failure: { error, options }, onSubmit }: FailureNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const { code, values } = normalizeError(error);
  const candidateIds = code === 'mention-ambiguous' ? String(values.userIds).split(',') : [];
  const describeCandidate = (id: string): string => {
    const member = isGroupId(id) ? undefined : membersById.get(id);
    return member
      ? joinTexts([member.jobTitle ?? false, member.email || member.displayName])
      : t('userGroups.theGroup');
  };
  return (
    <View style={styles.failure}>
      <ErrorText text={formatError(error)} />
      {(code === 'command-unknown' || code === 'command-not-schedulable') && (
        <Button
          isCompact
          variant="secondary"
          label={t('commands.sendAsMessage')}
          onPress={() => onSubmit({ ...options, isLiteral: true })}
        />
      )}
      {candidateIds.map((id) => (
        <Button
          key={id}
          isCompact
          variant="secondary"
          label={describeCandidate(id)}
          onPress={() => onSubmit({ ...options, chosenIds: [...(options.chosenIds ?? []), id] })}
        />
      ))}
    </View>
  );
}

interface AbsenceNoticeProps {
  conversation: Conversation;
  mentionedIds: string[];
  onClose: () => void;
}

export function AbsenceNotice({ conversation, mentionedIds, onClose }: AbsenceNoticeProps): ReactNode {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const addMembersMutation = useAddChannelMembersMutation(onClose);
  const mentionedMembers = mentionedIds.flatMap((userId) => membersById.get(userId) ?? []);
  const nonReaders = mentionedMembers.filter(useNonReaderCheck(conversation, mentionedMembers));
  if (nonReaders.length === 0) return null;
  const userIds = nonReaders.map(({ userId }) => userId);
  const names = joinTexts(nonReaders.map(formatMemberName), ', ');
  return (
    <NoticeBanner
      icon="eye-off-outline"
      text={t('mentions.absent', { names, count: userIds.length })}
      style={styles.closableBanner}
    >
      {conversation.type === 'channel' && hasPermission(currentMember, 'editChannels') && (
        <Button
          isCompact
          variant="text"
          label={t('mentions.add')}
          accessibleLabel={t('mentions.addLabel', { names })}
          isLoading={addMembersMutation.isPending}
          onPress={() => addMembersMutation.mutate({ ...getConversationKey(conversation), userIds })}
        />
      )}
      <IconButton variant="plain" icon="close" label={t('common.hideToast')} onPress={onClose} />
    </NoticeBanner>
  );
}

/** Shows how a command's arguments are parsed, or an example while they are invalid. */
export function CommandHint({ command, argumentText }: { command: ComposerCommand; argumentText: string }): ReactNode {
  const { name, description, usage, describeArguments } = command;
  const { data } = useQuery({
    queryKey: [useWorkspace().id, 'commandHint', name, argumentText],
    queryFn: () =>
      argumentText !== '' && describeArguments ? describeArguments(argumentText).catch(() => null) : null,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
  return <NoticeBanner icon="flash-outline" text={data ?? joinTexts([description, usage ?? false])} />;
}

const styles = StyleSheet.create({
  failure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.small },
  closableBanner: { paddingEnd: 0 },
});
