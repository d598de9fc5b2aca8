// ─── ReportForm ──────────────────────────────────────────────────────────────
// The reason and details of a report. Leaving with typed details needs a confirmation.

import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CallableInput } from '@domain/callables';
import { REPORT_REASONS, reportFormSchema } from '@domain/moderation/report';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRequest } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { RadioPills } from '../ui/RadioPills';

interface ReportFormProps {
  target: CallableInput<'createReport'>['target'];
  onSent: () => void;
}

export function ReportForm({ target, onSent }: ReportFormProps): ReactElement {
  const { t } = useTranslation();
  const createReport = useRequest('createReport');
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

const styles = StyleSheet.create({
  details: { minHeight: 88, maxHeight: 176, textAlignVertical: 'top' },
});
