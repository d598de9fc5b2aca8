// ─── ProfileEditScreen ───────────────────────────────────────────────────────
// Changes how the user appears to teammates.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { displayNameSchema } from '@domain/auth/user';
import { ProfilePhotoButtons } from '@/components/media/uploads/lazyUploadControls';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { updateUserProfile } from '@/services/auth/account';
import { spacing } from '@/theme/tokens';

const profileSchema = z.object({ displayName: displayNameSchema });

export function ProfileEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { firebase, userId } = useSession();
  const { displayName, email } = useMemberDirectory().currentMember;
  const form = useSchemaForm({
    schema: profileSchema,
    defaultValues: { displayName },
    onSubmit: (profile) =>
      updateUserProfile(firebase, userId, profile).then(() => showToast({ text: t('common.saved') })),
  });
  return (
    <DetailScreen title={t('settings.profile')}>
      <View style={styles.identity}>
        <MemberAvatar userId={userId} size={96} />
        <ProfilePhotoButtons />
        <ThemedText tone="secondaryText">{email}</ThemedText>
      </View>
      <FormCard form={form} submitLabel={t('common.save')}>
        <FormField
          control={form.control}
          name="displayName"
          label={t('auth.displayName')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.large },
});
