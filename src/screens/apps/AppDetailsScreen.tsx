// ─── AppDetailsScreen ────────────────────────────────────────────────────────
// One app: its picture and name, its channels, its bot, its failures and its deletion.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AppDetails, AppKey } from '@domain/apps/app';
import { appNameFieldsSchema } from '@domain/apps/appCallables';
import { AppBotSection } from '@/components/apps/AppBotSection';
import { AppChannelRow } from '@/components/apps/AppChannelRow';
import { AppScreenFrame } from '@/components/apps/AppScreenFrame';
import { ProfilePhotoButtons } from '@/components/media/uploads/ProfilePhotoButtons';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useDeleteApp, useRenameApp, useSetAppPicture } from '@/hooks/apps/useApps';
import { useAction } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { spacing } from '@/theme/tokens';
import type { ScreenProps } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';
import { formatFailure, formatLastUse } from '@/utils/formatApp';
import { formatDateTime } from '@/utils/formatDate';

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
      {app.recentFailures.map((failure, index) => (
        <ListRow
          key={index}
          icon="warning-outline"
          title={formatFailure(failure)}
          titleLineCount={2}
          description={joinTexts([failure.source, failure.errorName, formatDateTime(failure.time)])}
        />
      ))}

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
