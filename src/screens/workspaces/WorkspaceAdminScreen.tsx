// ─── WorkspaceAdminScreen ────────────────────────────────────────────────────
// The settings that only a workspace's admins can change.

import type { ReactElement } from 'react';
import { DEFAULT_RETENTION_POLICY, isRetentionActive } from '@domain/retention/retentionPolicy';
import { StorageMeter } from '@/components/billing/StorageMeter';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { ListRow } from '@/components/ui/ListRow';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace, useMemberDirectory } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useReports } from '@/hooks/moderation/useReports';
import { useActiveMemberCount } from '@/hooks/people/useMemberSearch';
import { useTwoStepRequirement } from '@/hooks/workspaces/useMemberSecurity';
import { useMissingFeatures, useUpdateWorkspaceMutation } from '@/hooks/workspaces/useWorkspaceSettings';
import type { ScreenProps } from '@/types/navigation';
import { formatRetentionPeriod } from '@/utils/formatRetention';

/** Workspace Admin's rows for required two-step verification, the audit log and retention. */
function AdminSecurityRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isTwoStepRequired = false, retentionPolicy = DEFAULT_RETENTION_POLICY } = useWorkspace();
  const requirement = useTwoStepRequirement();
  const { period } = retentionPolicy;
  return (
    <>
      <SectionHeader title={t('administration.security')} />
      <RowGroupCard>
        <SwitchRow
          icon="shield-checkmark-outline"
          title={t('administration.twoStep.title')}
          description={t('administration.twoStep.hint')}
          value={isTwoStepRequired}
          isDisabled={requirement.isPending}
          onChange={(isRequired) => requirement.mutate(isRequired)}
        />
        <ListRow
          icon="reader-outline"
          title={t('audit.title')}
          description={t('audit.description')}
          onPress={() => navigation.navigate('AuditLog')}
        />
        <ListRow
          icon="time-outline"
          title={t('retention.title')}
          description={
            period === 'forever'
              ? t(isRetentionActive(retentionPolicy) ? 'retention.onlyExceptions' : 'retention.off')
              : t('retention.summary', { period: formatRetentionPeriod(period) })
          }
          onPress={() => navigation.navigate('Retention')}
        />
      </RowGroupCard>
    </>
  );
}

/** The row of Workspace Admin that shows whether company SSO is on and links to its settings. */
function SsoSettingsRow(): ReactElement {
  const { t } = useTranslation();
  const { ssoConfig } = useWorkspace();
  const navigation = useRootNavigation();
  return (
    <ListRow
      icon="key-outline"
      title={t('sso.title')}
      description={ssoConfig ? t('sso.enabledFor', { domain: ssoConfig.domain }) : t('sso.disabled')}
      onPress={() => navigation.navigate('SsoSettings')}
    />
  );
}

/** The row of Workspace Admin that counts the open reports and links to them. */
function ReportsRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { currentMember } = useMemberDirectory();
  const { data: openReports, hasMore } = useReports('open');
  return (
    <ListRow
      icon={openReports?.length ? 'flag' : 'flag-outline'}
      title={t('moderation.reports')}
      description={
        openReports &&
        t(hasMore ? 'moderation.minimumOpenCount' : 'moderation.openCount', { count: openReports.length })
      }
      onPress={() => navigation.navigate('ReportList', { workspaceId: currentMember.workspaceId })}
    />
  );
}

export function WorkspaceAdminScreen({ navigation }: ScreenProps<'WorkspaceAdmin'>): ReactElement {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const memberCount = useActiveMemberCount();
  const updateMutation = useUpdateWorkspaceMutation();
  const missingNames = useMissingFeatures().map((feature) => t(`administration.missingFeatures.names.${feature}`));
  return (
    <DetailScreen title={t('workspaces.adminTitle')} subtitle={workspace.name}>
      <SectionHeader title={t('administration.people')} />
      <RowGroupCard>
        <ListRow
          icon="people-outline"
          title={t('administration.members')}
          description={t('administration.memberCount', { count: memberCount })}
          onPress={() => navigation.navigate('WorkspaceMembers', { workspaceId: workspace.id })}
        />
        <ListRow
          icon="person-add-outline"
          title={t('workspaces.invitePeople')}
          onPress={() => navigation.navigate('Invites')}
        />
        <ListRow icon="at" title={t('userGroups.title')} onPress={() => navigation.navigate('UserGroups')} />
        <ReportsRow />
      </RowGroupCard>

      <SectionHeader title={t('administration.workspace')} />
      <RowGroupCard>
        <ListRow
          icon="create-outline"
          title={t('administration.rename')}
          description={workspace.name}
          onPress={() => navigation.navigate('WorkspaceRename')}
        />
        <ListRow icon="happy-outline" title={t('emoji.title')} onPress={() => navigation.navigate('CustomEmoji')} />
        <SsoSettingsRow />
        <ListRow
          icon="extension-puzzle-outline"
          title={t('apps.title')}
          description={t('apps.rowHint')}
          onPress={() => navigation.navigate('AppList')}
        />
        <SwitchRow
          icon="add-circle-outline"
          title={t('workspaces.channelPermission')}
          description={t('workspaces.channelPermissionHint')}
          value={workspace.membersCanCreateChannels}
          isDisabled={updateMutation.isPending}
          onChange={(membersCanCreateChannels) =>
            updateMutation.mutate({ workspaceId: workspace.id, membersCanCreateChannels })
          }
        />
      </RowGroupCard>

      <AdminSecurityRows />

      <SectionHeader title={t('imports.section')} />
      <RowGroupCard>
        <ListRow
          icon="cloud-upload-outline"
          title={t('imports.title')}
          onPress={() => navigation.navigate('SlackImport')}
        />
        <ListRow
          icon="download-outline"
          title={t('exports.workspace.title')}
          onPress={() => navigation.navigate('WorkspaceExport')}
        />
      </RowGroupCard>

      <SectionHeader title={t('billing.storage')} />
      <StorageMeter />
      <ListRow icon="card-outline" title={t('billing.title')} onPress={() => navigation.navigate('Plans')} />

      {missingNames.length > 0 && (
        <NoticeBanner
          icon="construct-outline"
          text={t('administration.missingFeatures.notice', { names: missingNames.join(', ') })}
        />
      )}

      <SectionHeader title={t('administration.deletion.section')} />
      <ListRow
        isDestructive
        icon="trash-outline"
        title={t('administration.deletion.title')}
        onPress={() => navigation.navigate('WorkspaceDeletion')}
      />
    </DetailScreen>
  );
}
