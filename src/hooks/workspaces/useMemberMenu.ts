// ─── useMemberMenu ───────────────────────────────────────────────────────────
// The menu in which an admin changes a member's role, signs them out or removes them.

import type { Member } from '@domain/workspaces/workspace';
import { requestConfirmation, showActionMenu, showToast, type MenuAction } from '@/context/overlayStore';
import { useSession } from '@/context/ServicesContext';
import { useTranslation } from '@/context/TranslationContext';
import { callFunction } from '@/services/common/requests';
import { useRootNavigation } from '../common/useRootNavigation';
import { useOpenMemberProfile } from '../people/useOpenMemberProfile';

export function useMemberMenu(): (member: Member) => void {
  const { t } = useTranslation();
  const { firebase, userId: currentUserId } = useSession();
  const navigation = useRootNavigation();
  const openMemberProfile = useOpenMemberProfile();

  const promoteMember = async ({ workspaceId, userId, displayName: name }: Member): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('administration.promoteTitle', { name }),
      description: t('administration.promoteWarning'),
      confirmLabel: t('administration.promote'),
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'setMemberRole', { workspaceId, userId, role: 'admin' });
    showToast({ text: t('administration.promoted', { name }) });
  };

  const demoteMember = async ({ workspaceId, userId, displayName: name }: Member): Promise<void> => {
    const isConfirmed =
      userId !== currentUserId ||
      (await requestConfirmation({
        title: t('administration.stepDownTitle'),
        description: t('administration.stepDownWarning'),
        confirmLabel: t('administration.demote'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await callFunction(firebase, 'setMemberRole', { workspaceId, userId, role: 'member' });
    showToast({ text: t('administration.demoted', { name }) });
  };

  const admitGuest = async ({ workspaceId, userId, displayName: name }: Member): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('guests.makeMemberTitle', { name }),
      description: t('guests.makeMemberWarning'),
      confirmLabel: t('guests.makeMember'),
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'setMemberRole', { workspaceId, userId, role: 'member' });
    showToast({ text: t('guests.madeMember', { name }) });
  };

  const getRoleAction = (member: Member): MenuAction => {
    if (member.role === 'guest')
      return { label: t('guests.makeMember'), icon: 'people-outline', onPress: () => admitGuest(member) };
    return member.role === 'admin'
      ? { label: t('administration.demote'), icon: 'shield-outline', onPress: () => demoteMember(member) }
      : { label: t('administration.promote'), icon: 'shield-checkmark-outline', onPress: () => promoteMember(member) };
  };

  const confirmSignOut = async ({ workspaceId, userId, displayName: name }: Member): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('administration.signOutTitle', { name }),
      description: t('administration.signOutWarning'),
      confirmLabel: t('settings.signOut'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'signOutMember', { workspaceId, userId });
    showToast({ text: t('administration.signedOut', { name }) });
  };

  const confirmRemoval = async ({ workspaceId, userId, displayName: name }: Member): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('administration.removeTitle', { name }),
      description: t('administration.removeWarning'),
      confirmLabel: t('administration.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await callFunction(firebase, 'removeWorkspaceMember', { workspaceId, userId });
    showToast({ text: t('administration.removed', { name }) });
  };

  return (member) => {
    const actions: MenuAction[] = [
      {
        label: t('administration.viewProfile'),
        icon: 'person-outline',
        onPress: () => openMemberProfile(member.userId),
      },
      getRoleAction(member),
    ];
    if (member.userId !== currentUserId) {
      actions.push({
        label: t(member.role === 'guest' ? 'guests.access' : 'guests.makeGuest'),
        icon: 'id-card-outline',
        onPress: () => navigation.navigate('GuestAccess', { workspaceId: member.workspaceId, userId: member.userId }),
      });
      actions.push({
        label: t('administration.signOut'),
        icon: 'log-out-outline',
        onPress: () => confirmSignOut(member),
      });
      actions.push({
        label: t('administration.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress: () => confirmRemoval(member),
      });
    }
    showActionMenu({ title: member.displayName, actions });
  };
}
