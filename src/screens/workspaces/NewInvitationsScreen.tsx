// ─── NewInvitationsScreen ────────────────────────────────────────────────────
// Invites a pasted list of addresses, with a role and channels.

import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { CallableResponse } from '@domain/callables';
import { invitationFormSchema } from '@domain/workspaces/inviteCallables';
import { parseAddressList } from '@domain/workspaces/parseAddressList';
import { PERSON_ROLES } from '@domain/workspaces/workspace';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ErrorText } from '@/components/ui/ErrorText';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { RadioPills } from '@/components/ui/RadioPills';
import { ThemedText } from '@/components/ui/ThemedText';
import { ChannelsField, LastDayField } from '@/components/workspaces/AccessFields';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { useCreateInvitations, useInvitations } from '@/hooks/workspaces/useInvitations';
import type { ScreenProps } from '@/types/navigation';

export function NewInvitationsScreen({ navigation }: ScreenProps<'NewInvitations'>): ReactElement {
  const { t } = useTranslation();
  const createInvitations = useCreateInvitations();
  const { id: workspaceId, name } = useWorkspace();
  const canSendMail = useInvitations().data?.canSendMail !== false;
  const [result, setResult] = useState<CallableResponse<'createInvitations'> & { isComplete: boolean }>();
  const form = useSchemaForm({
    schema: invitationFormSchema,
    defaultValues: { addressText: '', role: 'member', channelIds: [], accessEndsAt: null },
    fieldsByErrorCode: { 'guest-channel-required': 'channelIds', 'time-in-past': 'accessEndsAt' },
    onSubmit: async ({ addressText, ...terms }) => {
      const { emails, invalidEntries } = parseAddressList(addressText);
      const response = await createInvitations({ workspaceId, emails, ...terms });
      // The invalid entries stay in the field, to be corrected.
      form.setValue('addressText', invalidEntries.join('\n'));
      if (response.invitedCount > 0)
        showToast({ text: t('invitations.invitedCount', { count: response.invitedCount }) });
      setResult({ ...response, isComplete: invalidEntries.length === 0 && response.memberEmails.length === 0 });
    },
  });
  const { control } = form;
  const addressText = useWatch({ control, name: 'addressText' });
  const { field: roleField } = useController({ control, name: 'role' });
  const role = roleField.value;
  const { emails, invalidEntries } = useMemo(() => parseAddressList(addressText), [addressText]);
  useDiscardConfirmation(addressText.trim() !== '' && !result?.isComplete);
  useEffect(() => {
    if (result?.isComplete && navigation.isFocused()) navigation.replace('InvitationList');
  }, [navigation, result]);

  return (
    <DetailScreen title={t('invitations.byEmail')} subtitle={name}>
      {!canSendMail && <NoticeBanner icon="link-outline" text={t('invitations.noMailServer')} />}
      <FormCard
        form={form}
        submitLabel={
          emails.length > 0 ? t('invitations.submitCount', { count: emails.length }) : t('invitations.submit')
        }
      >
        <FormField
          multiline
          control={control}
          name="addressText"
          label={t('invitations.addresses')}
          hint={t('invitations.addressesHint')}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.addresses}
        />
        {invalidEntries.length > 0 && (emails.length > 0 || result !== undefined || form.formState.isSubmitted) && (
          <ErrorText
            text={t('invitations.invalidEntries', { count: invalidEntries.length, entries: invalidEntries.join(', ') })}
          />
        )}
        <RadioPills
          label={t('invitations.role')}
          values={PERSON_ROLES}
          selectedValue={role}
          getLabel={(value) => t(`invitations.roles.${value}`)}
          onSelect={(value) => {
            roleField.onChange(value);
            if (value !== 'guest') form.resetField('accessEndsAt');
          }}
        />
        <ThemedText variant="secondary" tone="secondaryText">
          {t(`invitations.roleHints.${role}`)}
        </ThemedText>
        <ChannelsField
          control={control}
          name="channelIds"
          hint={role === 'guest' ? undefined : t('invitations.channelsHint')}
        />
        {role === 'guest' && <LastDayField control={control} name="accessEndsAt" />}
      </FormCard>
      {result && result.memberEmails.length > 0 && (
        <NoticeBanner
          icon="people-outline"
          text={t('invitations.alreadyMembers', { emails: result.memberEmails.join(', ') })}
        />
      )}
      {result && result.invitedCount > 0 && (
        <NoticeBanner
          icon="checkmark-circle-outline"
          text={t('invitations.invitedCount', { count: result.invitedCount })}
        >
          <Button
            isCompact
            variant="text"
            label={t('invitations.viewPending')}
            onPress={() => navigation.navigate('InvitationList')}
          />
        </NoticeBanner>
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  addresses: { minHeight: 96, maxHeight: 220, textAlignVertical: 'top' },
});
