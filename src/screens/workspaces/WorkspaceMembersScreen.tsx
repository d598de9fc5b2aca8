// ─── WorkspaceMembersScreen ──────────────────────────────────────────────────
// The workspace's members. A tap opens the admin's menu for that person.

import type { ReactElement } from 'react';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { IconButton } from '@/components/ui/IconButton';
import { AdminMemberList } from '@/components/workspaces/AdminMemberList';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useMemberMenu } from '@/hooks/workspaces/useMemberMenu';
import type { ScreenProps } from '@/types/navigation';

export function WorkspaceMembersScreen({ navigation }: ScreenProps<'WorkspaceMembers'>): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace();
  const openMemberMenu = useMemberMenu();
  return (
    <DetailScreen
      title={t('administration.members')}
      subtitle={name}
      isScrollable={false}
      actions={
        <IconButton
          icon="person-add-outline"
          label={t('workspaces.invitePeople')}
          onPress={() => navigation.navigate('Invites')}
        />
      }
    >
      <AdminMemberList onPressMember={openMemberMenu} />
    </DetailScreen>
  );
}
