// ─── MessageChips ───────────────────────────────────────────────────────────
// The wrapping row of chips below a bubble. Each child renders chips or nothing, and an empty row has no height.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Message } from '@domain/messages/message';
import { spacing } from '@/theme/tokens';
import { DecisionChip } from '../decisions/DecisionChip';
import { ReactionChips } from '../reactions/ReactionChips';
import { TaskChip } from '../tasks/TaskChip';
import { ReplyCountChip } from '../threads/ReplyCountChip';

interface MessageChipsProps {
  message: Message;
  isOwn: boolean;
  /** Whether the message is the parent at the top of its thread, which shows the reply count elsewhere. */
  isThreadParent?: boolean;
}

export function MessageChips({ message, isOwn, isThreadParent }: MessageChipsProps): ReactElement {
  return (
    <View style={[styles.chips, isOwn && styles.own]}>
      {message.deletedAt === null && <ReactionChips message={message} />}
      {Boolean(message.replyCount) && !isThreadParent && <ReplyCountChip parent={message} />}
      {message.decision && <DecisionChip {...message.decision} />}
      {message.tasks?.map((task) => (
        <TaskChip key={task.id} task={task} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', columnGap: spacing.tiny },
  own: { justifyContent: 'flex-end' },
});
