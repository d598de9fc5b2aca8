// ─── ChannelDetailsForm ──────────────────────────────────────────────────────
// The name and topic of a new or existing channel.

import type { ReactElement, ReactNode } from 'react';
import type * as z from '@domain/common/zod';
import { channelDetailsSchema } from '@domain/conversations/conversationCallables';
import { useTranslation } from '@/context/TranslationContext';
import { useEditForm } from '@/hooks/common/useEditForm';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';

type ChannelDetails = z.output<typeof channelDetailsSchema>;

interface ChannelDetailsFormProps {
  storedValues: ChannelDetails;
  canEditName: boolean;
  autoFocus?: boolean;
  submitLabel: string;
  onSubmit: (details: ChannelDetails, changes: Partial<ChannelDetails>) => Promise<void>;
  children?: ReactNode;
}

export function ChannelDetailsForm({
  storedValues,
  canEditName,
  autoFocus = false,
  submitLabel,
  onSubmit,
  children,
}: ChannelDetailsFormProps): ReactElement {
  const { t } = useTranslation();
  const form = useEditForm({
    schema: channelDetailsSchema,
    storedValues,
    fieldsByErrorCode: { 'channel-name-taken': 'name' },
    onSubmit,
  });
  return (
    <FormCard form={form} submitLabel={submitLabel}>
      {canEditName && (
        <FormField
          control={form.control}
          name="name"
          label={t('conversations.channelName')}
          hint={t('conversations.channelNameHint')}
          autoFocus={autoFocus}
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={form.submitForm}
        />
      )}
      <FormField
        control={form.control}
        name="topic"
        label={t('conversations.topic')}
        autoFocus={autoFocus && !canEditName}
        onSubmitEditing={form.submitForm}
      />
      {children}
    </FormCard>
  );
}
