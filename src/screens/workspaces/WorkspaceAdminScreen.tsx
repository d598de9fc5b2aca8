// ─── WorkspaceAdminScreen ────────────────────────────────────────────────────
// The settings that only a workspace's admins can change.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportsRow } from '@/components/moderation/ReportsRow';
import { SsoSettingsRow } from '@/components/sso/SsoSettingsRow';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { ListRow } from '@/components/ui/ListRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useCallable } from '@/hooks/common/useAction';
import type { ScreenProps } from '@/types/navigation';

export function WorkspaceAdminScreen({ navigation }: ScreenProps<'WorkspaceAdmin'>): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const update = useCallable('updateWorkspace');
  return (
    <DetailScreen title={t('workspaces.adminTitle')} subtitle={workspace.name}>
      <ListRow
        icon="person-add-outline"
        title={t('workspaces.invitePeople')}
        onPress={() => navigation.navigate('Invites')}
      />
      <ReportsRow />
      <SsoSettingsRow />
      <SwitchRow
        icon="add-circle-outline"
        title={t('workspaces.channelPermission')}
        description={t('workspaces.channelPermissionHint')}
        value={workspace.membersCanCreateChannels}
        isDisabled={update.isPending}
        onChange={(membersCanCreateChannels) => update.mutate({ workspaceId: workspace.id, membersCanCreateChannels })}
      />
    </DetailScreen>
  );
}
