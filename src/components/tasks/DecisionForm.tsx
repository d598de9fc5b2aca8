// ─── DecisionForm ────────────────────────────────────────────────────────────
// The fields of a new or stored decision. It closes its screen after a save.

import { FlashList } from '@shopify/flash-list';
import { Suspense, useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { getConversationKey } from '@domain/conversations/conversation';
import { isEarlierDecision, type Decision } from '@domain/decisions/decision';
import { decisionFieldsSchema, type DecisionFields } from '@domain/decisions/decisionCallables';
import { useTranslation } from '@/context/TranslationContext';
import type { ConversationListItem } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useConversationTitle } from '@/hooks/conversations/useConversationTitle';
import { useConversationDecisions, useDecision, useStatementFormatter } from '@/hooks/tasks/useDecision';
import { useRefreshRecordPages } from '@/hooks/tasks/useRecordPages';
import { formatDate } from '@/utils/formatDate';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { Icon } from '../ui/Icon';
import { ListRow, RowSeparator } from '../ui/ListRow';
import { ListSheet } from '../ui/ListSheet';
import { readingOrderProps } from '../ui/readingOrderProps';
import { SelectBox } from '../ui/SelectBox';

type DecisionTimes = Pick<Decision, 'decidedAt' | 'createdAt'>;

interface DecisionFormProps {
  conversation: ConversationListItem;
  /** A field that the user has not edited follows its value here. */
  baseValues: DecisionFields;
  /** Only a decision from before these can be replaced. */
  times: DecisionTimes;
  onSubmit: (values: DecisionFields, changes: Partial<DecisionFields>) => Promise<unknown>;
}

interface ReplacesFieldProps extends Pick<DecisionFormProps, 'conversation' | 'times'> {
  control: Control<DecisionFields>;
  storedId: string | null;
}

/** Absent while the conversation has no decision to replace. */
function ReplacesField({ control, conversation, times, storedId }: ReplacesFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'replacesId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: choices = [], loadMore } = useConversationDecisions(
    getConversationKey(conversation),
    (decision) => decision.id === storedId || (decision.replacedById === null && isEarlierDecision(decision, times)),
  );
  const formatStatement = useStatementFormatter();
  const { decision: replacedDecision } = useDecision(field.value);
  const statement = replacedDecision ? formatStatement(replacedDecision) : t('decisions.noReplaced');
  if (choices.length === 0 && field.value === null) return null;
  return (
    <View>
      <SelectBox
        label={t('decisions.replaces')}
        accessibleLabel={t('decisions.replacesLabel', { statement })}
        errorMessage={fieldState.error?.message}
        text={statement}
        isEmpty={field.value === null}
        onPress={() => setIsPickerOpen(true)}
      />
      <Suspense>
        {isPickerOpen && (
          <ListSheet title={t('decisions.chooseReplaced')} onClose={() => setIsPickerOpen(false)}>
            {(closeSheet) => (
              <FlashList
                {...readingOrderProps}
                data={[
                  { id: null, statement: t('decisions.noReplaced'), decidedAt: null },
                  ...choices.map((choice) => ({ ...choice, statement: formatStatement(choice) })),
                ]}
                keyExtractor={({ id }) => id ?? ''}
                ItemSeparatorComponent={RowSeparator}
                onEndReached={loadMore}
                renderItem={({ item }) => (
                  <ListRow
                    role="radio"
                    aria-checked={item.id === field.value}
                    title={item.statement}
                    description={item.decidedAt === null ? undefined : formatDate(item.decidedAt)}
                    trailing={item.id === field.value && <Icon name="checkmark" tone="link" />}
                    onPress={() => {
                      field.onChange(item.id);
                      closeSheet();
                    }}
                  />
                )}
              />
            )}
          </ListSheet>
        )}
      </Suspense>
    </View>
  );
}

export function DecisionForm({
  conversation,
  baseValues: { statement, replacesId },
  times,
  onSubmit,
}: DecisionFormProps): ReactElement {
  const { t } = useTranslation();
  const refreshPages = useRefreshRecordPages();
  const name = useConversationTitle(conversation);
  const form = useEditForm({
    schema: decisionFieldsSchema,
    storedValues: { statement, replacesId },
    fieldsByErrorCode: { 'decision-not-replaceable': 'replacesId' },
    onSubmit: async (values, changes) => {
      await onSubmit(values, changes);
      void refreshPages();
      closeScreen();
    },
  });
  const closeScreen: () => void = useDiscardConfirmation(Object.values(form.formState.dirtyFields).includes(true));
  return (
    <FormCard form={form} submitLabel={t('decisions.save')}>
      <FormField
        multiline
        control={form.control}
        name="statement"
        label={t('decisions.statement')}
        placeholder={t('decisions.statementPlaceholder')}
        hint={t('decisions.statementHint', {
          name: conversation.type === 'dm' ? t('decisions.thisConversation') : name,
        })}
        autoFocus={statement === ''}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <ReplacesField control={form.control} conversation={conversation} times={times} storedId={replacesId} />
    </FormCard>
  );
}
