// ─── ProfileEditScreen ───────────────────────────────────────────────────────
// Changes the user's profile.

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { displayNameSchema } from '@domain/auth/user';
import * as z from '@domain/common/zod';
import { jobTitleSchema } from '@domain/people/memberProfile';
import { ProfilePhotoButtons } from '@/components/media/uploads/ProfilePhotoButtons';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { showToast } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useUserRename } from '@/hooks/auth/useCurrentUser';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useSetProfilePhoto, useUpdateMemberProfile } from '@/hooks/people/useProfileChanges';
import { spacing } from '@/theme/tokens';

const profileSchema = z.object({ displayName: displayNameSchema, jobTitle: jobTitleSchema });

export function ProfileEditScreen(): ReactElement {
  const { t } = useTranslation();
  const { userId } = useSession();
  const renameUser = useUserRename();
  const updateMemberProfile = useUpdateMemberProfile();
  const setProfilePhoto = useSetProfilePhoto();
  const workspace = useWorkspace();
  const { displayName, email, jobTitle = '' } = useMemberDirectory().currentMember;
  const form = useEditForm({
    schema: profileSchema,
    storedValues: { displayName, jobTitle },
    onSubmit: async (_profile, changes) => {
      const [isNameApplied] = await Promise.all([
        changes.displayName === undefined || renameUser(changes.displayName),
        changes.jobTitle !== undefined &&
          updateMemberProfile({ workspaceId: workspace.id, jobTitle: changes.jobTitle }),
      ]);
      if (isNameApplied) showToast({ text: t('common.saved') });
    },
  });
  useDiscardConfirmation(form.formState.isDirty);
  return (
    <DetailScreen title={t('settings.profile')}>
      <View style={styles.identity}>
        <MemberAvatar userId={userId} size={96} />
        <ProfilePhotoButtons userId={userId} savePhoto={(jpegBase64) => setProfilePhoto({ jpegBase64 })} />
        <ThemedText tone="secondaryText" style={styles.email}>
          {email}
        </ThemedText>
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
        <FormField
          control={form.control}
          name="jobTitle"
          label={t('people.jobTitle')}
          hint={t('people.jobTitleHint', { workspace: workspace.name })}
          autoComplete="organization-title"
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.small, paddingVertical: spacing.large },
  email: { textAlign: 'center' },
});
