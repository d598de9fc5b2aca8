// ─── AppDetailsScreen ────────────────────────────────────────────────────────
// One app: its picture and name, its channels, its bot, its failures and its deletion.

import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AppDetails, AppKey } from '@domain/apps/app';
import { appNameFieldsSchema } from '@domain/apps/appCallables';
import { AppBotSection } from '@/components/apps/AppBotSection';
import { AppScreenFrame } from '@/components/apps/AppScreenFrame';
import { SecretCard } from '@/components/apps/SecretCard';
import { ProfilePhotoButtons } from '@/components/media/uploads/ProfilePhotoButtons';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { requestConfirmation, showActionMenu, showToast, type MenuAction } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import {
  useDeleteApp,
  useRemoveAppFromChannel,
  useRenameApp,
  useRevokeWebhookUrl,
  useRotateWebhookUrl,
  useSendAppTestMessage,
  useSetAppPicture,
} from '@/hooks/apps/useApps';
import { useAction } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';
import { formatFailure, formatLastUse } from '@/utils/formatApp';
import { formatDateTime } from '@/utils/formatDate';

interface AppChannelRowProps {
  appKey: AppKey;
  channel: AppDetails['channels'][number];
}

/** A channel that an app is in, with the menu for its webhook URL, a test message and the app's removal. */
function AppChannelRow({ appKey, channel: { id, name, isPublic, hasWebhook } }: AppChannelRowProps): ReactElement {
  const { t } = useTranslation();
  const rotateWebhookUrl = useRotateWebhookUrl();
  const revokeWebhookUrl = useRevokeWebhookUrl();
  const sendAppTestMessage = useSendAppTestMessage();
  const removeAppFromChannel = useRemoveAppFromChannel();
  const [webhookUrl, setWebhookUrl] = useState<string | null>(null);
  const key = { ...appKey, conversationId: id };
  const channel = name === null ? t('apps.privateChannel') : `#${name}`;
  const confirmChange = (label: string, description: string): Promise<boolean> =>
    requestConfirmation({ title: `${label}?`, description, confirmLabel: label, isDestructive: true });

  const rotateUrl = async (): Promise<void> => {
    if (hasWebhook && !(await confirmChange(t('apps.replaceWebhook'), t('apps.webhookWarning')))) return;
    setWebhookUrl((await rotateWebhookUrl(key)).secret);
  };
  const revokeUrl = async (): Promise<void> => {
    if (!(await confirmChange(t('apps.revokeWebhook'), t('apps.webhookWarning')))) return;
    await revokeWebhookUrl(key);
    setWebhookUrl(null);
  };
  const sendTestMessage = async (): Promise<void> => {
    await sendAppTestMessage(key);
    showToast({ text: t('apps.testSent', { channel }) });
  };
  const removeApp = async (): Promise<void> => {
    if (await confirmChange(t('apps.removeFromChannel'), t('apps.removeWarning', { channel })))
      await removeAppFromChannel(key);
  };
  const actions = compact<MenuAction | false>([
    name !== null && {
      label: t(hasWebhook ? 'apps.replaceWebhook' : 'apps.createWebhook'),
      icon: 'link-outline',
      onPress: rotateUrl,
    },
    name !== null && { label: t('apps.sendTest'), icon: 'paper-plane-outline', onPress: sendTestMessage },
    hasWebhook && { label: t('apps.revokeWebhook'), icon: 'unlink-outline', isDestructive: true, onPress: revokeUrl },
    { label: t('apps.removeFromChannel'), icon: 'exit-outline', isDestructive: true, onPress: removeApp },
  ]);

  return (
    <>
      <ListRow
        icon={isPublic ? 'chatbubbles-outline' : 'lock-closed-outline'}
        title={channel}
        description={t(hasWebhook ? 'apps.hasWebhook' : 'apps.noWebhook')}
        trailing={<Icon name="ellipsis-horizontal" size={20} tone="secondaryText" />}
        onPress={() => showActionMenu({ title: channel, actions })}
      />
      {webhookUrl !== null && (
        <SecretCard
          secrets={[{ label: t('apps.webhookUrl'), value: webhookUrl }]}
          onClose={() => setWebhookUrl(null)}
        />
      )}
    </>
  );
}

function AppSettings({ appKey, app }: { appKey: AppKey; app: AppDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const renameApp = useRenameApp();
  const deleteApp = useDeleteApp();
  const setAppPicture = useSetAppPicture();
  const form = useEditForm({
    schema: appNameFieldsSchema,
    storedValues: { name: app.name },
    onSubmit: async (_values, { name }) => {
      if (name !== undefined) await renameApp({ ...appKey, name });
      showToast({ text: t('common.saved') });
    },
  });
  const closeScreen = useDiscardConfirmation(form.formState.isDirty);
  const deleteMutation = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('apps.deleteTitle', { name: app.name }),
      description: t('apps.deleteWarning'),
      confirmLabel: t('apps.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteApp(appKey);
    closeScreen();
  });
  return (
    <>
      <View style={styles.identity}>
        <MemberAvatar userId={app.id} size={72} />
        <ProfilePhotoButtons userId={app.id} savePhoto={(jpegBase64) => setAppPicture({ ...appKey, jpegBase64 })} />
        <ThemedText variant="secondary" tone="secondaryText">
          {formatLastUse(app)}
        </ThemedText>
      </View>

      <SectionHeader title={t('apps.channels')} />
      {app.channels.length === 0 && <NoticeBanner icon="information-circle-outline" text={t('apps.channelsHint')} />}
      {app.channels.map((channel) => (
        <AppChannelRow key={channel.id} appKey={appKey} channel={channel} />
      ))}
      <ListRow
        icon="add"
        title={t('apps.addToChannel')}
        onPress={() => navigation.navigate('AppChannelPicker', appKey)}
      />

      <AppBotSection appKey={appKey} app={app} />

      <SectionHeader title={t('apps.failures')} />
      {app.recentFailures.length === 0 && <NoticeBanner icon="checkmark-circle-outline" text={t('apps.noFailures')} />}
      <RowGroupCard>
        {app.recentFailures.map((failure, index) => (
          <ListRow
            key={index}
            icon="warning-outline"
            title={formatFailure(failure)}
            titleLineCount={2}
            description={joinTexts([failure.source, failure.errorName, formatDateTime(failure.time)])}
          />
        ))}
      </RowGroupCard>

      <SectionHeader title={t('settings.title')} />
      <FormCard form={form} submitLabel={t('common.save')} submitVariant="secondary">
        <FormField control={form.control} name="name" label={t('apps.name')} onSubmitEditing={form.submitForm} />
      </FormCard>
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('apps.delete')}
        disabled={deleteMutation.isPending}
        onPress={() => deleteMutation.mutate()}
      />
    </>
  );
}

export function AppDetailsScreen({ route: { params } }: ScreenProps<'AppDetails'>): ReactElement {
  return (
    <AppScreenFrame appKey={params}>{(app) => <AppSettings key={app.id} appKey={params} app={app} />}</AppScreenFrame>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.small },
});
