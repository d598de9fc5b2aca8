// ─── PollContent ─────────────────────────────────────────────────────────────
// A poll inside its bubble: the question, each option with its live result, and the button that closes it.

import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canClosePoll } from '@domain/access/conversationAccess';
import type { Message } from '@domain/messages/message';
import { listOptionVoterIds } from '@domain/polls/poll';
import { requestConfirmation } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCanPost } from '@/hooks/conversations/useConversation';
import { useClosePollMutation, usePollVotes } from '@/hooks/messages/usePoll';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import { joinTexts } from '@/utils/bidiText';
import { formatFirstName } from '@/utils/formatNames';
import { useBubbleColors, type BubbleColors } from './useBubbleColors';
import { Icon } from '../ui/Icon';
import { ThemedText } from '../ui/ThemedText';
import { Touchable } from '../ui/Touchable';

const POLL_WIDTH = 320;
const MAX_NAMED_VOTER_COUNT = 3;
const OPTION_ICONS = {
  radio: ['radio-button-off', 'radio-button-on'],
  checkbox: ['square-outline', 'checkbox'],
} as const;

interface PollOptionProps {
  text: string;
  role: keyof typeof OPTION_ICONS;
  voterIds: string[];
  /** Of all voters. */
  fraction: number;
  colors: BubbleColors;
  /** Undefined while the user cannot vote. */
  onPress: (() => void) | undefined;
}

function PollOption({ text, role, voterIds, fraction, colors, onPress }: PollOptionProps): ReactElement {
  const { t } = useTranslation();
  const { currentMember, membersById } = useMemberDirectory();
  const isChecked = voterIds.includes(currentMember.userId);
  const names = joinTexts(
    voterIds.slice(0, MAX_NAMED_VOTER_COUNT).map((id) => formatFirstName(membersById.get(id))),
    ', ',
  );
  const otherCount = voterIds.length - MAX_NAMED_VOTER_COUNT;
  const label = t('polls.optionLabel', { text, count: voterIds.length });
  const content = (
    <>
      <View style={[styles.result, { width: `${fraction * 100}%`, backgroundColor: colors.inset }]} />
      {(onPress !== undefined || isChecked) && (
        <Icon name={OPTION_ICONS[role][isChecked ? 1 : 0]} tone={colors.linkTone} />
      )}
      <View style={styles.texts}>
        <ThemedText tone={colors.textTone} selectable={false}>
          {text}
        </ThemedText>
        <ThemedText variant="caption" tone={colors.secondaryTone} numberOfLines={1} selectable={false}>
          {otherCount > 0 ? t('polls.otherVoters', { names, count: otherCount }) : names || t('polls.noVotes')}
        </ThemedText>
      </View>
      <ThemedText variant="bodyStrong" tone={colors.textTone} selectable={false}>
        {voterIds.length}
      </ThemedText>
    </>
  );
  const style = [styles.option, { backgroundColor: colors.inset }];
  return onPress ? (
    <Touchable role={role} aria-checked={isChecked} aria-label={label} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

export function PollContent({ message, isOnAccent }: { message: Message<'poll'>; isOnAccent: boolean }): ReactElement {
  const { t } = useTranslation();
  const { currentMember } = useMemberDirectory();
  const colors = useBubbleColors(isOnAccent);
  const { id: messageId, conversationId, text, poll } = message;
  const { votes, toggleOption } = usePollVotes(message);
  const closeMutation = useClosePollMutation();
  const isOpen = useCanPost(conversationId) && !poll.isClosed;
  const optionVoterIds = listOptionVoterIds({ poll, votes });
  const voterCount = uniq(optionVoterIds.flat()).length;
  const choiceKey = poll.isMultipleChoice ? 'polls.chooseAny' : 'polls.chooseOne';

  const confirmClosing = async (): Promise<void> => {
    const texts = {
      title: t('polls.closeTitle'),
      description: t('polls.closeWarning'),
      confirmLabel: t('polls.close'),
    };
    if (await requestConfirmation(texts))
      closeMutation.mutate({ workspaceId: currentMember.workspaceId, conversationId, messageId });
  };
  return (
    <View style={styles.poll}>
      <ThemedText testID="message-text" variant="bodyStrong" tone={colors.textTone}>
        {text}
      </ThemedText>
      <View role={isOpen && !poll.isMultipleChoice ? 'radiogroup' : 'group'} aria-label={text} style={styles.options}>
        {poll.options.map((option, index) => (
          <PollOption
            key={option}
            text={option}
            role={poll.isMultipleChoice ? 'checkbox' : 'radio'}
            voterIds={optionVoterIds[index] ?? []}
            fraction={(optionVoterIds[index]?.length ?? 0) / Math.max(voterCount, 1)}
            colors={colors}
            onPress={isOpen ? () => toggleOption(index) : undefined}
          />
        ))}
      </View>
      <View style={styles.footer}>
        <ThemedText variant="secondary" tone={colors.secondaryTone} style={styles.texts}>
          {joinTexts([t(poll.isClosed ? 'polls.closed' : choiceKey), t('polls.voterCount', { count: voterCount })])}
        </ThemedText>
        {isOpen && canClosePoll(currentMember, message) && (
          <Touchable
            disabled={closeMutation.isPending}
            onPress={() => void confirmClosing()}
            style={styles.closeButton}
          >
            <ThemedText variant="secondaryStrong" tone={colors.linkTone} selectable={false}>
              {t('polls.close')}
            </ThemedText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poll: { width: POLL_WIDTH, maxWidth: '100%', gap: 6 },
  options: { gap: spacing.tiny },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.small,
    overflow: 'hidden',
  },
  result: { position: 'absolute', start: 0, top: 0, bottom: 0 },
  texts: { flex: 1, minWidth: 0 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  closeButton: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginTop: -6, marginBottom: -spacing.small },
});
