// ─── SettingsMenuScreen ──────────────────────────────────────────────────────
// The user's profile, the entries to all settings, and sign-out.

import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { hasPermission } from '@domain/access/permissions';
import { OwnStatusRow } from '@/components/people/OwnStatusRow';
import { OperatorLinkSection } from '@/components/settings/OperatorLinks';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useCurrentUser, useEmailVerificationRefresh } from '@/hooks/auth/useCurrentUser';
import { useSignOut } from '@/hooks/auth/useSignOut';
import { useLeaveWorkspace } from '@/hooks/workspaces/useLeaveWorkspace';
import type { ScreenProps } from '@/types/navigation';
import { formatGuestTerm } from '@/utils/formatRole';

export function SettingsMenuScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { currentMember } = useMemberDirectory();
  const user = useCurrentUser();
  const signOut = useSignOut();
  const leaveWorkspace = useLeaveWorkspace();
  useEmailVerificationRefresh(user);
  return (
    <DetailScreen title={t('settings.title')}>
      <SectionHeader title={t('settings.profile')} />
      <RowGroupCard>
        <ListRow
          title={currentMember.displayName}
          description={currentMember.email}
          leading={<MemberAvatar userId={currentMember.userId} size={56} />}
          onPress={() => navigation.navigate('ProfileEdit')}
        />
        <OwnStatusRow />
        <ListRow
          icon="lock-closed-outline"
          title={t('security.title')}
          onPress={() => navigation.navigate('SecuritySettings')}
        />
        {user?.emailVerified === false && user.primarySsoWorkspaceId === undefined && (
          <ListRow
            icon="mail-unread-outline"
            title={t('auth.verifyEmail')}
            onPress={() => navigation.navigate('EmailVerification')}
          />
        )}
      </RowGroupCard>

      <SectionHeader title={workspace.name} />
      <RowGroupCard>
        {currentMember.role === 'guest' && (
          <ListRow
            icon="id-card-outline"
            title={formatGuestTerm(currentMember.accessEndsAt)}
            description={t('guests.ownDescription')}
          />
        )}
        <ListRow
          icon="notifications-outline"
          title={t('notifications.preferences')}
          onPress={() => navigation.navigate('NotificationPreferences')}
        />
        <ListRow
          icon="ban-outline"
          title={t('moderation.blockedPeople')}
          onPress={() => navigation.navigate('BlockList')}
        />
        {hasPermission(currentMember, 'makePurchases') && (
          <ListRow icon="card-outline" title={t('billing.title')} onPress={() => navigation.navigate('Plans')} />
        )}
        <ListRow
          icon="download-outline"
          title={t('exports.personal.title')}
          onPress={() => navigation.navigate('PersonalExport')}
        />
        {hasPermission(currentMember, 'manageWorkspace') && (
          <ListRow
            icon="shield-outline"
            title={t('workspaces.adminTitle')}
            onPress={() => navigation.navigate('WorkspaceAdmin')}
          />
        )}
        <ListRow
          isDestructive
          icon="exit-outline"
          title={t('administration.leave')}
          disabled={leaveWorkspace.isPending}
          onPress={() => leaveWorkspace.mutate()}
        />
      </RowGroupCard>

      <SectionHeader title={t('settings.thisDevice')} />
      <RowGroupCard>
        <ListRow
          icon="color-palette-outline"
          title={t('appearance.title')}
          onPress={() => navigation.navigate('ThemeSettings')}
        />
        {Platform.OS === 'web' && (
          <ListRow
            icon="keypad-outline"
            title={t('keyboard.title')}
            onPress={() => navigation.navigate('KeyboardShortcuts')}
          />
        )}
      </RowGroupCard>

      <OperatorLinkSection />

      <SectionHeader title={t('settings.account')} />
      <RowGroupCard>
        <ListRow
          isDestructive
          icon="log-out-outline"
          title={t('settings.signOut')}
          disabled={signOut.isPending}
          onPress={() => signOut.mutate()}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('accountDeletion.title')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </RowGroupCard>
    </DetailScreen>
  );
}
