// ─── NewReportScreen ─────────────────────────────────────────────────────────
// Reports a message or a person to the workspace's admins, and then offers to block the person.

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { CallableInput } from '@domain/callables';
import { GENERAL_CHANNEL_ID } from '@domain/conversations/conversation';
import { REPORT_REASONS, reportFormSchema } from '@domain/moderation/report';
import { QuoteCard } from '@/components/messages/QuoteCard';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { RadioPills } from '@/components/ui/RadioPills';
import { EmptyState } from '@/components/ui/StateViews';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useLiveMessage } from '@/hooks/messages/useLiveMessage';
import { useBlockControl } from '@/hooks/moderation/useMemberBlocks';
import { useCreateReport } from '@/hooks/moderation/useReports';
import { useHasOtherAdmin } from '@/hooks/people/useMemberSearch';
import type { RouteParams, ScreenProps } from '@/types/navigation';

interface ReportFormProps {
  target: CallableInput<'createReport'>['target'];
  onSent: () => void;
}

/** The reason and details of a report. Leaving with typed details needs a confirmation. */
function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useCreateReport();
  const workspaceId = useWorkspace().id;
  const [requestId] = useState(() => randomUUID());
  const form = useSchemaForm({
    schema: reportFormSchema,
    defaultValues: { details: '' },
    onSubmit: (values) => createReport({ ...values, workspaceId, requestId, target }).then(onSent),
  });
  const { control } = form;
  const reason = useController({ control, name: 'reason' });
  useDiscardConfirmation(useWatch({ control, name: 'details' }).trim() !== '');

  return (
    <FormCard
      form={form}
      description={t('userId' in target ? 'moderation.personDisclosure' : 'moderation.messageDisclosure')}
      submitLabel={t('moderation.send')}
    >
      <RadioPills
        label={t('moderation.reason')}
        errorMessage={reason.fieldState.error?.message}
        values={REPORT_REASONS}
        selectedValue={reason.field.value}
        getLabel={(value) => t(`moderation.reasons.${value}`)}
        onSelect={reason.field.onChange}
      />
      <FormField multiline control={control} name="details" label={t('moderation.details')} style={styles.details} />
    </FormCard>
  );
}

function NewReportView({
  userId,
  conversationId = GENERAL_CHANNEL_ID,
  messageId,
  onClose,
}: RouteParams['NewReport'] & { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [isSent, setIsSent] = useState(false);
  const { name, isBlocked, toggleBlock } = useBlockControl(userId);
  const { message } = useLiveMessage(conversationId, messageId ?? null);
  // The report of a message that is deleted meanwhile becomes a report of its author.
  const isDeleted = messageId !== undefined && message !== undefined && message?.deletedAt !== null;
  const hasMessage = messageId !== undefined && !isDeleted;
  const hasReviewer = useHasOtherAdmin(userId) !== false;

  return (
    <DetailScreen title={hasMessage ? t('moderation.reportMessage') : t('moderation.reportName', { name })}>
      {isSent ? (
        <EmptyState
          icon="checkmark"
          title={t('moderation.sentTitle')}
          description={hasReviewer ? t('moderation.sentDescription') : t('moderation.noReviewer', { name })}
        >
          <Button label={t('moderation.done')} onPress={onClose} style={styles.button} />
          {!isBlocked && (
            <Button
              variant="secondary"
              icon="ban-outline"
              label={t('moderation.blockName', { name })}
              onPress={toggleBlock}
              style={styles.button}
            />
          )}
        </EmptyState>
      ) : (
        <>
          {hasMessage && <QuoteCard conversationId={conversationId} quotedId={messageId} />}
          {isDeleted && <NoticeBanner icon="trash-outline" text={t('moderation.deletedTarget', { name })} />}
          {!hasReviewer && (
            <NoticeBanner icon="information-circle-outline" text={t('moderation.noReviewer', { name })} />
          )}
          <ReportForm target={hasMessage ? { conversationId, messageId } : { userId }} onSent={() => setIsSent(true)} />
        </>
      )}
    </DetailScreen>
  );
}

export function NewReportScreen({ navigation, route: { params } }: ScreenProps<'NewReport'>): ReactElement {
  const { t } = useTranslation();
  if (useSession().userId === params.userId) {
    return (
      <DetailScreen title={t('moderation.report')}>
        <EmptyState icon="flag-outline" title={t('moderation.selfReport')} />
      </DetailScreen>
    );
  }
  return <NewReportView key={params.messageId ?? params.userId} {...params} onClose={() => navigation.goBack()} />;
}

const styles = StyleSheet.create({
  button: { alignSelf: 'stretch' },
  details: { minHeight: 88, maxHeight: 176, textAlignVertical: 'top' },
});
