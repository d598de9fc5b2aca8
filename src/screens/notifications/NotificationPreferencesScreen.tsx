// ─── NotificationPreferencesScreen ───────────────────────────────────────────
// The user's notification types in the active workspace, and the times at which pushes are suppressed.

import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import * as z from '@domain/common/zod';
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
import { PushStatusBanner } from '@/components/notifications/PushStatusBanner';
import { QuietHoursSettings } from '@/components/notifications/QuietHoursSettings';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { PendingState } from '@/components/ui/StateViews';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { showActionMenu, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useConversationList, useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useCurrentUser, useEmailVerificationRefresh } from '@/hooks/auth/useCurrentUser';
import { useEditForm } from '@/hooks/common/useEditForm';
import { subscribeToClock } from '@/hooks/common/useRemainingSeconds';
import { useServerClock } from '@/hooks/common/useServerClock';
import {
  useIsMailConfigured,
  useNotificationPreferences,
  useSavePreferences,
  useSubmitPreferences,
} from '@/hooks/notifications/useNotificationPreferences';
import { getServerTime } from '@/services/common/serverClock';
import { formatDateTime } from '@/utils/formatDate';
import { formatConversationTitle } from '@/utils/formatNames';

const PREFERENCE_TYPES = Object.keys(NOTIFICATION_TYPE_ICONS) as PreferenceType[];

const keywordsSchema = z.object({ keywords: z.string().trim().max(MAX_KEYWORDS_LENGTH, 'keywords-length') });

const UNIT_DURATIONS_MS = { minute: MINUTE_MS, hour: HOUR_MS, day: DAY_MS };
const PAUSE_CHOICES = [
  [30, 'minute'],
  [1, 'hour'],
  [2, 'hour'],
  [8, 'hour'],
  [1, 'day'],
  [7, 'day'],
] as const;

/** Pauses pushes for a chosen duration, or resumes them. */
function PauseRow({ pausedUntil }: { pausedUntil: number }): ReactElement {
  const { t } = useTranslation();
  const savePreferences = useSavePreferences();
  const loadServerTime = useServerClock();
  const isPaused = useSyncExternalStore(subscribeToClock, () => pausedUntil > getServerTime());

  if (isPaused) {
    return (
      <ListRow
        icon="pause"
        title={t('notifications.paused')}
        description={t('notifications.pausedUntil', { time: formatDateTime(pausedUntil) })}
        trailing={
          <Button isCompact label={t('notifications.resume')} onPress={() => savePreferences({ pausedUntil: 0 })} />
        }
      />
    );
  }
  const openMenu = (): void =>
    showActionMenu({
      title: t('notifications.pause'),
      actions: PAUSE_CHOICES.map(([count, unit]) => ({
        label: t(`notifications.pauseDurations.${unit}`, { count }),
        icon: 'time-outline',
        onPress: async () =>
          savePreferences({ pausedUntil: (await loadServerTime()) + count * UNIT_DURATIONS_MS[unit] }),
      })),
    });
  return (
    <ListRow
      icon="pause-outline"
      title={t('notifications.pause')}
      description={t('notifications.pauseDescription')}
      onPress={openMenu}
    />
  );
}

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
      <RowGroupCard>
        <PauseRow pausedUntil={preferences.pausedUntil} />
        <QuietHoursSettings savedHours={preferences.quietHours} />
      </RowGroupCard>

      <SectionHeader title={t('notifications.typesTitle')} />
      <RowGroupCard>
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
      </RowGroupCard>
      {preferences.enabledTypes.keyword !== false && <KeywordSettings keywords={preferences.keywords} />}

      <SectionHeader title={t('notifications.email.sectionTitle')} />
      <EmailSettings isEnabled={preferences.isEmailEnabled} />

      <SectionHeader title={t('notifications.conversationsTitle')} />
      <RowGroupCard>
        {customizedConversations.map((conversation) => (
          <ConversationLevelRow
            key={conversation.id}
            conversation={conversation}
            title={formatConversationTitle(conversation, membersById, currentMember.userId)}
          />
        ))}
      </RowGroupCard>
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
