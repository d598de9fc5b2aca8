// ─── DecisionRow ─────────────────────────────────────────────────────────────
// One row of a decision list: its statement, author and time, and its meeting, discussion and tasks or its replacement.

import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { getDecisionKey, type Decision } from '@domain/decisions/decision';
import { EMPTY_SOURCE_FIELDS } from '@domain/tasks/recordSource';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useDecision, useDecisionTasks, useStatementFormatter } from '@/hooks/tasks/useDecision';
import { useDecisionNavigation } from '@/hooks/tasks/useDecisionNavigation';
import { useRecordSource } from '@/hooks/tasks/useRecordSource';
import { formatListDay } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';
import { Icon } from '../ui/Icon';
import { RecordRow, type RowDetail } from '../ui/RecordRow';

interface DecisionRowProps {
  decision: Decision;
  showsConversation?: boolean;
  /** On a meeting's card, which already shows the author and time. */
  isBrief?: boolean;
}

function useDecisionDetails({ decision, showsConversation, isBrief }: DecisionRowProps): RowDetail[] {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const { openDecision } = useDecisionNavigation();
  const source = useRecordSource(isBrief ? { ...decision, ...EMPTY_SOURCE_FIELDS } : decision);
  const tasks = useDecisionTasks(decision);
  const formatStatement = useStatementFormatter();
  const { decision: replacement } = useDecision(decision.replacedById);
  if (replacement) {
    const onPress = (): void => openDecision(getDecisionKey(replacement));
    return [{ text: t('decisions.replacedBy') }, { text: formatStatement(replacement), onPress, isContinuation: true }];
  }
  if (isBrief) return [{ text: t('decisions.decision') }];
  const {
    conversationName,
    call,
    replyCount = 0,
    openSource,
    openDiscussion,
  } = source && source !== 'unreadable' ? source : {};
  const meetingName = call && (call.title || t('meetings.meeting'));
  const doneCount = tasks.filter(({ status }) => status === 'done').length;
  return compact<RowDetail | false>([
    { text: formatMemberName(membersById.get(decision.authorId)) },
    { text: formatListDay(decision.decidedAt) },
    showsConversation === true && conversationName !== undefined && { text: conversationName, onPress: openSource },
    meetingName !== undefined && {
      text: meetingName,
      label: t('meetings.openLabel', { name: meetingName }),
      onPress: openSource,
    },
    decision.sourceCallId === null &&
      replyCount > 0 && { text: t('threads.replyCount', { count: replyCount }), onPress: openDiscussion ?? undefined },
    tasks.length > 0 && {
      text: t('decisions.taskProgress', { count: tasks.length, doneCount }),
      onPress: () => openDecision(getDecisionKey(decision)),
    },
  ]);
}

export function DecisionIcon({ isReplaced, size }: { isReplaced: boolean; size: number }): ReactElement {
  return <Icon name={isReplaced ? 'swap-horizontal' : 'ribbon'} size={size} tone={isReplaced ? 'link' : 'decision'} />;
}

export function DecisionRow(props: DecisionRowProps): ReactElement {
  const { t } = useTranslation();
  const { openDecision } = useDecisionNavigation();
  const formatStatement = useStatementFormatter();
  const { decision } = props;
  const statement = formatStatement(decision);
  const isReplaced = decision.replacedById !== null;
  return (
    <RecordRow
      testID="decision-row"
      title={statement}
      label={isReplaced ? t('decisions.replacedLabel', { statement }) : statement}
      isStruckThrough={isReplaced}
      leading={<DecisionIcon isReplaced={isReplaced} size={21} />}
      details={useDecisionDetails(props)}
      onPress={() => openDecision(getDecisionKey(decision))}
    />
  );
}
