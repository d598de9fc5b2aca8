// ─── MeetingReviewScreen ─────────────────────────────────────────────────────
// The one review that turns a call's action lines, and its AI summary's, into decisions and tasks.

import { partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getCallKey, type Call } from '@domain/calls/call';
import { DomainError } from '@domain/common/errors';
import * as z from '@domain/common/zod';
import { decisionFieldsSchema } from '@domain/decisions/decisionCallables';
import { taskFieldsSchema } from '@domain/tasks/taskCallables';
import { taskTitleSchema } from '@domain/tasks/taskTitle';
import { ConversationGate } from '@/components/conversations/ConversationGate';
import { DecisionIcon } from '@/components/tasks/DecisionRow';
import { DueDateField } from '@/components/tasks/DueDateField';
import { TaskOwnerField } from '@/components/tasks/TaskOwnerField';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormField } from '@/components/ui/FormField';
import { GlassCard } from '@/components/ui/GlassCard';
import { Icon } from '@/components/ui/Icon';
import { rowStyles } from '@/components/ui/ListRow';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ThemedText } from '@/components/ui/ThemedText';
import { Touchable } from '@/components/ui/Touchable';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useCall } from '@/hooks/calls/useCall';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useReviewMeeting } from '@/hooks/meetings/useMeetings';
import { useReviewItems, type ReviewItem } from '@/hooks/meetings/useReviewItems';
import { useRefreshRecordPages } from '@/hooks/tasks/useRecordPages';
import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { getParagraphStyle, joinTexts } from '@/utils/bidiText';
import { formatDateTime } from '@/utils/formatDate';

interface ReviewValues {
  items: ReviewItem[];
}

const ITEM_SCHEMAS = {
  decision: z.object({ text: decisionFieldsSchema.shape.statement }),
  task: taskFieldsSchema.pick({ ownerId: true, dueAt: true }).extend({ text: taskTitleSchema }),
};

/** Only the selected items have to be valid. */
const reviewSchema = z.custom<ReviewValues>().superRefine(({ items }, context) => {
  for (const [index, item] of items.entries()) {
    const issues = item.isSelected ? ITEM_SCHEMAS[item.kind].safeParse(item).error?.issues : undefined;
    for (const { message, path } of issues ?? [])
      context.addIssue({ code: 'custom', message, path: ['items', index, ...path] });
  }
});

interface ReviewItemCardProps {
  control: Control<ReviewValues>;
  item: ReviewItem;
  index: number;
  /** Its number among the items of its kind. */
  number: number;
}

function ReviewItemCard({ control, item: { kind, lineText }, index, number }: ReviewItemCardProps): ReactElement {
  const { t } = useTranslation();
  const { value: isSelected, onChange } = useController({ control, name: `items.${index}.isSelected` }).field;
  return (
    <GlassCard testID="review-item">
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        aria-label={t('meetings.review.keep', { text: lineText })}
        onPress={() => onChange(!isSelected)}
        style={styles.line}
      >
        <Icon name={isSelected ? 'checkbox' : 'square-outline'} size={22} tone="link" />
        <ThemedText
          variant="secondary"
          tone="secondaryText"
          numberOfLines={3}
          style={[rowStyles.texts, getParagraphStyle(lineText)]}
        >
          {lineText}
        </ThemedText>
        {kind === 'decision' && <DecisionIcon isReplaced={false} size={18} />}
      </Touchable>
      {isSelected && (
        <View style={styles.fields}>
          <FormField
            multiline
            control={control}
            name={`items.${index}.text`}
            label={t(`meetings.review.itemLabels.${kind}`, { number })}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
          />
          {kind === 'task' && (
            <View style={styles.columns}>
              <View style={styles.column}>
                <TaskOwnerField control={control} name={`items.${index}.ownerId`} />
              </View>
              <View style={styles.column}>
                <DueDateField control={control} name={`items.${index}.dueAt`} />
              </View>
            </View>
          )}
        </View>
      )}
    </GlassCard>
  );
}

function ReviewForm({ call, items }: { call: Call; items: ReviewItem[] }): ReactElement {
  const { t } = useTranslation();
  const reviewMeeting = useReviewMeeting();
  const refreshPages = useRefreshRecordPages();
  const form = useSchemaForm<ReviewValues, ReviewValues>({
    schema: reviewSchema,
    defaultValues: { items },
    onSubmit: async (values) => {
      const [decisions, tasks] = partition(
        values.items.filter(({ isSelected }) => isSelected),
        ({ kind }) => kind === 'decision',
      );
      await reviewMeeting({
        ...getCallKey(call),
        decisions: decisions.map(({ lineId, text }) => ({ lineId, statement: text })),
        tasks: tasks.map(({ lineId, text, ownerId, dueAt }) => ({ lineId, title: text, ownerId, dueAt })),
      });
      void refreshPages();
      showToast({ text: t('meetings.review.finished') });
      closeScreen();
    },
  });
  const { control, formState } = form;
  const closeScreen: () => void = useDiscardConfirmation(formState.isDirty);
  const count = useWatch({ control, name: 'items' }).filter(({ isSelected }) => isSelected).length;
  const errorText = formState.errors.items ? t('meetings.review.incomplete') : form.submissionError;
  return (
    <>
      <ThemedText variant="secondary" tone="secondaryText" style={styles.description}>
        {t('meetings.review.description')}
      </ThemedText>
      {items.map((item, index) => (
        <ReviewItemCard
          key={`${item.kind}:${item.lineId}`}
          {...{ control, item, index }}
          number={index - items.findIndex(({ kind }) => kind === item.kind) + 1}
        />
      ))}
      {errorText !== undefined && <ErrorText text={errorText} />}
      <Button label={t('meetings.review.submit', { count })} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

function ReviewContent({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { items, error, retryLoad } = useReviewItems(call);
  if (!items) return <PendingState error={error} onRetry={retryLoad} />;
  if (items.length > 0) return <ReviewForm call={call} items={items} />;
  return (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('meetings.review.emptyTitle')}
      description={t('meetings.review.emptyDescription')}
    />
  );
}

export function MeetingReviewScreen({ route: { params } }: ScreenProps<'MeetingReview'>): ReactElement {
  const { t } = useTranslation();
  const { data: call, error } = useCall(params);
  return (
    <ConversationGate conversationId={params.conversationId}>
      {() => (
        <DetailScreen
          title={t('meetings.review.title')}
          subtitle={joinTexts([call?.title, call && formatDateTime(call.startedAt)])}
        >
          {call ? (
            <ReviewContent key={call.id} call={call} />
          ) : (
            <PendingState error={call === null ? new DomainError('not-found') : error} />
          )}
        </DetailScreen>
      )}
    </ConversationGate>
  );
}

const styles = StyleSheet.create({
  description: { paddingHorizontal: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.medium,
    paddingVertical: 6,
    borderRadius: radii.large,
  },
  fields: { gap: spacing.small, padding: spacing.medium, paddingTop: 0 },
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  column: { flexGrow: 1, flexBasis: 190 },
});
