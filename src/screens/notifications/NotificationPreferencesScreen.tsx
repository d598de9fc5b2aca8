// ─── NotificationPreferencesScreen ───────────────────────────────────────────
// The user's notification types in the active workspace, and the times at which pushes are suppressed.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  getConversationLevel,
  isTypeOffered,
  resolvePreferences,
  EMAIL_DELAY_MINUTES,
  MAX_KEYWORDS_LENGTH,
  type NotificationPreferences,
  type PreferenceType,
} from '@domain/notifications/preferences';
import { ConversationLevelRow } from '@/components/notifications/ConversationLevelRow';
import { NOTIFICATION_TYPE_ICONS } from '@/components/notifications/notificationIcons';
import { PauseRow } from '@/components/notifications/PauseRow';
import { PushStatusBanner } from '@/components/notifications/PushStatusBanner';
import { QuietHoursSettings } from '@/components/notifications/QuietHoursSettings';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { showToast } from '@/context/overlayStore';
import { useConversationList, useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useCurrentUser, useEmailVerificationRefresh } from '@/hooks/auth/useCurrentUser';
import { useEditForm } from '@/hooks/common/useEditForm';
import {
  useNotificationPreferences,
  useSavePreferences,
  useIsMailConfigured,
  useSubmitPreferences,
} from '@/hooks/notifications/useNotificationPreferences';
import { formatConversationTitle } from '@/utils/formatNames';
import * as z from '@domain/common/zod';

const PREFERENCE_TYPES = Object.keys(NOTIFICATION_TYPE_ICONS) as PreferenceType[];

const keywordsSchema = z.object({ keywords: z.string().trim().max(MAX_KEYWORDS_LENGTH, 'keywords-length') });

/** Edits the words that notify the user wherever they appear. */
function KeywordSettings({ keywords }: { keywords: string }): ReactElement {
  const { t } = useTranslation();
  const submitPreferences = useSubmitPreferences();
  const form = useEditForm({
    schema: keywordsSchema,
    storedValues: { keywords },
    onSubmit: async (values) => {
      if (await submitPreferences({ keywords: values.keywords }))
        showToast({ text: t('notifications.keywords.saved') });
    },
  });
  return (
    <FormCard form={form} submitLabel={t('notifications.keywords.save')}>
      <FormField
        control={form.control}
        name="keywords"
        label={t('notifications.keywords.label')}
        hint={t('notifications.keywords.hint')}
        placeholder={t('notifications.keywords.placeholder')}
        autoCapitalize="none"
        onSubmitEditing={form.submitForm}
      />
    </FormCard>
  );
}

/** The switch for emails about unread notifications, and the condition that blocks them. */
function EmailSettings({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const user = useCurrentUser();
  useEmailVerificationRefresh(user);
  if (useIsMailConfigured() === false)
    return <NoticeBanner icon="mail-outline" text={t('notifications.email.unconfigured')} />;
  return (
    <>
      <SwitchRow
        icon="mail-outline"
        title={t('notifications.email.title')}
        description={t('notifications.email.description', { count: EMAIL_DELAY_MINUTES })}
        value={isEnabled}
        onChange={(isEmailEnabled) => savePreferences({ isEmailEnabled })}
      />
      {isEnabled && user?.emailVerified === false && (
        <NoticeBanner icon="alert-circle-outline" text={t('notifications.email.unverified', { email: user.email })} />
      )}
    </>
  );
}

function PreferenceSections({ preferences }: { preferences: NotificationPreferences }): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const { membersById, currentMember } = useMemberDirectory();
  const customizedConversations = useConversationList().conversations.filter(
    (conversation) =>
      getConversationLevel(preferences, conversation) !== getConversationLevel(resolvePreferences(), conversation),
  );
  return (
    <>
      <SectionHeader title={t('notifications.doNotDisturb')} />
      <PauseRow pausedUntil={preferences.pausedUntil} />
      <QuietHoursSettings savedHours={preferences.quietHours} />

      <SectionHeader title={t('notifications.typesTitle')} />
      {PREFERENCE_TYPES.filter((type) => isTypeOffered(currentMember, type)).map((type) => (
        <SwitchRow
          key={type}
          icon={NOTIFICATION_TYPE_ICONS[type]}
          title={t(`notifications.types.${type}.title`)}
          description={t(`notifications.types.${type}.description`)}
          value={preferences.enabledTypes[type] !== false}
          onChange={(isEnabled) => savePreferences({ enabledTypes: { [type]: isEnabled } })}
        />
      ))}
      {preferences.enabledTypes.keyword !== false && <KeywordSettings keywords={preferences.keywords} />}

      <SectionHeader title={t('notifications.email.sectionTitle')} />
      <EmailSettings isEnabled={preferences.isEmailEnabled} />

      <SectionHeader title={t('notifications.conversationsTitle')} />
      {customizedConversations.map((conversation) => (
        <ConversationLevelRow
          key={conversation.id}
          conversation={conversation}
          title={formatConversationTitle(conversation, membersById, currentMember.userId)}
        />
      ))}
      <ThemedText variant="secondary" tone="secondaryText" style={styles.hint}>
        {t('notifications.conversationsHint')}
      </ThemedText>
    </>
  );
}

export function NotificationPreferencesScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace();
  const { data: preferences, error } = useNotificationPreferences();
  return (
    <DetailScreen title={t('notifications.preferences')} subtitle={name}>
      <PushStatusBanner />
      {preferences ? <PreferenceSections preferences={preferences} /> : <PendingState error={error} />}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  hint: { paddingHorizontal: 6 },
});
