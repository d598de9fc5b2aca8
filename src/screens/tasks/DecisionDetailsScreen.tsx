// ─── DecisionDetailsScreen ───────────────────────────────────────────────────
// A decision with its source, its discussion, its tasks, and the decisions before and after it.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { canEditDecision, getDecisionKey, isDecisionBlocked, type Decision } from '@domain/decisions/decision';
import { getRecordSource } from '@domain/tasks/recordSource';
import { BlockedContent } from '@/components/messages/BlockedContent';
import { DecisionGate } from '@/components/tasks/DecisionGate';
import { DecisionIcon, DecisionRow } from '@/components/tasks/DecisionRow';
import { SourceRows } from '@/components/tasks/SourceRows';
import { TaskRow } from '@/components/tasks/TaskRow';
import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { GlassCard } from '@/components/ui/GlassCard';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { rowStyles } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useTranslation } from '@/context/TranslationContext';
import { canPost, useMemberDirectory, type ConversationListItem } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useDecision, useDecisionTasks, useDeleteDecision } from '@/hooks/tasks/useDecision';
import { useRefreshRecordPages } from '@/hooks/tasks/useRecordPages';
import { useTaskNavigation } from '@/hooks/tasks/useTaskNavigation';
import { radii, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatDate, formatDateTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';

function LinkedDecision({ title, decisionId }: { title: string; decisionId: string | null }): ReactElement | null {
  const { decision } = useDecision(decisionId);
  if (!decision) return null;
  return (
    <View role="group" aria-label={title}>
      <SectionHeader title={title} />
      <RowGroupCard>
        <DecisionRow decision={decision} />
      </RowGroupCard>
    </View>
  );
}

function DecisionTasks({ decision, canAdd }: { decision: Decision; canAdd: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const { openNewTask } = useTaskNavigation();
  const tasks = useDecisionTasks(decision);
  if (tasks.length === 0 && !canAdd) return null;
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  return (
    <View>
      <SectionHeader
        title={
          tasks.length > 0 ? t('decisions.taskProgress', { count: tasks.length, doneCount }) : t('decisions.noTasks')
        }
      >
        {canAdd && (
          <Button
            isCompact
            variant="text"
            icon="add"
            label={t('tasks.addTask')}
            onPress={() => openNewTask({ ...getRecordSource(decision), title: '' })}
          />
        )}
      </SectionHeader>
      <RowGroupCard>
        {tasks.map((task) => (
          <TaskRow key={task.id} task={task} knownSource="all" />
        ))}
      </RowGroupCard>
    </View>
  );
}

function DecisionView({
  decision,
  conversation,
}: {
  decision: Decision;
  conversation: ConversationListItem;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const requestDeleteDecision = useDeleteDecision();
  const { currentMember, membersById, blockedUserIds } = useMemberDirectory();
  const refreshPages = useRefreshRecordPages();
  const { statement, authorId, creatorId, decidedAt, createdAt, replacedById } = decision;
  const key = getDecisionKey(decision);
  const isEditable = canPost(conversation) && canEditDecision(currentMember, decision, conversation);
  const deleteDecision = async (): Promise<void> => {
    await requestDeleteDecision(key);
    void refreshPages();
    if (navigation.isFocused()) navigation.goBack();
  };
  const heading = (
    <ThemedText
      selectable
      role="heading"
      aria-level={2}
      variant="heading"
      style={[styles.statement, getParagraphStyle(statement)]}
    >
      {statement}
    </ThemedText>
  );
  return (
    <DetailScreen
      title={t(replacedById === null ? 'decisions.decision' : 'decisions.replaced')}
      subtitle={useConversationTitle(conversation)}
      actions={
        isEditable && (
          <IconButton
            icon="create-outline"
            label={t('decisions.edit')}
            onPress={() => navigation.navigate('DecisionEdit', key)}
          />
        )
      }
    >
      <GlassCard fill="field" style={styles.statementCard}>
        <DecisionIcon isReplaced={replacedById !== null} size={30} />
        {isDecisionBlocked(decision, blockedUserIds) ? (
          <BlockedContent label={t('decisions.blocked')}>{heading}</BlockedContent>
        ) : (
          heading
        )}
        <View style={styles.author}>
          <MemberAvatar userId={authorId} size={26} />
          <ThemedText variant="secondary" tone="secondaryText" style={rowStyles.texts}>
            {joinTexts([formatMemberName(membersById.get(authorId)), formatDateTime(decidedAt)])}
          </ThemedText>
        </View>
      </GlassCard>
      <LinkedDecision title={t('decisions.replacedBy')} decisionId={replacedById} />
      <SourceRows record={decision} />
      <DecisionTasks decision={decision} canAdd={canPost(conversation) && !decision.isSourceDeleted} />
      <LinkedDecision title={t('decisions.replaces')} decisionId={decision.replacesId} />
      {isEditable && (
        <DeleteButton
          label={t('decisions.delete')}
          title={t('decisions.deleteTitle')}
          warning={t('decisions.deleteWarning')}
          onDelete={deleteDecision}
        />
      )}
      <ThemedText variant="secondary" tone="secondaryText" style={styles.creation}>
        {t('decisions.markedBy', { name: formatMemberName(membersById.get(creatorId)), date: formatDate(createdAt) })}
      </ThemedText>
    </DetailScreen>
  );
}

export function DecisionDetailsScreen({ route: { params } }: ScreenProps<'DecisionDetails'>): ReactElement {
  const { t } = useTranslation();
  return (
    <DecisionGate decisionId={params.decisionId} title={t('decisions.decision')}>
      {(decision, conversation) => <DecisionView key={decision.id} decision={decision} conversation={conversation} />}
    </DecisionGate>
  );
}

const styles = StyleSheet.create({
  statementCard: { gap: spacing.medium, padding: 20, borderRadius: radii.extraLarge },
  statement: { fontSize: 20, lineHeight: 26 },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.small },
  creation: { paddingHorizontal: 6 },
});
