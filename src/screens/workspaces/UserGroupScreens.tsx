// ─── UserGroupScreens ────────────────────────────────────────────────────────
// The list of user groups, the form of one, and its members.

import type { ReactElement } from 'react';
import { userGroupSchema, type UserGroup } from '@domain/userGroups/userGroup';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { RowGroupCard } from '@/components/ui/GroupedList';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { MemberAvatar } from '@/components/workspaces/MemberAvatar';
import { MemberPicker } from '@/components/workspaces/MemberPicker';
import { requestConfirmation, showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import {
  useCreateUserGroup,
  useDeleteUserGroupMutation,
  useUpdateUserGroup,
  useUpdateUserGroupMutation,
  useUserGroups,
} from '@/hooks/workspaces/useUserGroups';
import type { ScreenProps } from '@/types/navigation';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';

const NO_MEMBER_CHANGES = { addedIds: [], removedIds: [] };

export function UserGroupListScreen({ navigation }: ScreenProps<'UserGroups'>): ReactElement {
  const { t } = useTranslation();
  const { data: groups, error } = useUserGroups();
  return (
    <DetailScreen title={t('userGroups.title')}>
      <Button icon="add" label={t('userGroups.new')} onPress={() => navigation.navigate('UserGroupEdit')} />
      {!groups && <PendingState error={error} />}
      {groups?.length === 0 && (
        <EmptyState
          icon="people-outline"
          title={t('userGroups.emptyTitle')}
          description={t('userGroups.emptyDescription')}
        />
      )}
      <RowGroupCard>
        {groups?.map(({ id, handle, description, memberIds }) => (
          <ListRow
            key={id}
            icon="people-outline"
            title={`@${handle}`}
            description={joinTexts([t('userGroups.memberCount', { count: memberIds.length }), description])}
            onPress={() => navigation.navigate('UserGroupEdit', { groupId: id })}
          />
        ))}
      </RowGroupCard>
    </DetailScreen>
  );
}

function GroupMemberRows({ group: { id: groupId, memberIds } }: { group: UserGroup }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const workspaceId = useWorkspace().id;
  const { membersById } = useMemberDirectory();
  const updateMutation = useUpdateUserGroupMutation();
  return (
    <>
      <SectionHeader title={t('userGroups.memberCount', { count: memberIds.length })} />
      <RowGroupCard>
        <ListRow
          icon="person-add-outline"
          title={t('userGroups.addPeople')}
          onPress={() => navigation.navigate('UserGroupMembers', { groupId })}
        />
        {memberIds.map((userId) => {
          const name = formatMemberName(membersById.get(userId));
          const removeMember = (): void =>
            updateMutation.mutate({ workspaceId, groupId, addedIds: [], removedIds: [userId] });
          return (
            <ListRow
              key={userId}
              title={name}
              description={membersById.get(userId)?.email}
              leading={<MemberAvatar userId={userId} />}
              trailing={
                <IconButton
                  variant="plain"
                  icon="close"
                  label={t('userGroups.removePerson', { name })}
                  onPress={removeMember}
                />
              }
            />
          );
        })}
      </RowGroupCard>
    </>
  );
}

/** Without `group`, it creates one. */
function GroupForm({ group }: { group: UserGroup | undefined }): ReactElement {
  const { t } = useTranslation();
  const createUserGroup = useCreateUserGroup();
  const updateUserGroup = useUpdateUserGroup();
  const navigation = useRootNavigation();
  const workspaceId = useWorkspace().id;
  const form = useEditForm({
    schema: userGroupSchema,
    storedValues: { handle: group?.handle ?? '', description: group?.description ?? '' },
    fieldsByErrorCode: { 'group-handle-taken': 'handle' },
    onSubmit: async (values, changes) => {
      if (!group) return navigation.setParams(await createUserGroup({ workspaceId, ...values, memberIds: [] }));
      await updateUserGroup({
        workspaceId,
        groupId: group.id,
        ...changes,
        ...NO_MEMBER_CHANGES,
      });
      showToast({ text: t('common.saved') });
    },
  });
  const closeScreen = useDiscardConfirmation(form.formState.isDirty);
  const deleteMutation = useDeleteUserGroupMutation(closeScreen);
  const confirmDeletion = async ({ id: groupId, handle }: UserGroup): Promise<void> => {
    const texts = {
      title: t('userGroups.deleteTitle', { handle }),
      description: t('userGroups.deleteWarning'),
      confirmLabel: t('common.delete'),
    };
    if (await requestConfirmation({ ...texts, isDestructive: true })) deleteMutation.mutate({ workspaceId, groupId });
  };
  return (
    <>
      <FormCard form={form} submitLabel={t(group ? 'common.save' : 'userGroups.create')}>
        <FormField
          control={form.control}
          name="handle"
          label={t('userGroups.handle')}
          hint={t('userGroups.handleHint')}
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormField
          control={form.control}
          name="description"
          label={t('userGroups.description')}
          onSubmitEditing={form.submitForm}
        />
      </FormCard>
      {group && <GroupMemberRows group={group} />}
      {group && (
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('userGroups.delete')}
          onPress={() => void confirmDeletion(group)}
        />
      )}
    </>
  );
}

export function UserGroupEditScreen({ route: { params } }: ScreenProps<'UserGroupEdit'>): ReactElement {
  const { t } = useTranslation();
  const { data: groups, error } = useUserGroups();
  const groupId = params?.groupId;
  const group = groups?.find(({ id }) => id === groupId);
  const missingState = groups ? (
    <EmptyState icon="people-outline" title={t('userGroups.missing')} />
  ) : (
    <PendingState error={error} />
  );
  return (
    <DetailScreen title={group ? `@${group.handle}` : t(groupId ? 'userGroups.title' : 'userGroups.new')}>
      {group || groupId === undefined ? <GroupForm key={groupId} group={group} /> : missingState}
    </DetailScreen>
  );
}

export function UserGroupMembersScreen({
  navigation,
  route: { params },
}: ScreenProps<'UserGroupMembers'>): ReactElement {
  const { t } = useTranslation();
  const workspaceId = useWorkspace().id;
  const group = useUserGroups().data?.find(({ id }) => id === params.groupId);
  const updateMutation = useUpdateUserGroupMutation(() => navigation.isFocused() && navigation.goBack());
  return (
    <DetailScreen title={t('userGroups.addPeople')} subtitle={group && `@${group.handle}`} isScrollable={false}>
      <MemberPicker
        isListed={({ userId }) => !group?.memberIds.includes(userId)}
        submitLabel={t('userGroups.add')}
        isSubmitting={updateMutation.isPending}
        onSubmit={(addedIds) =>
          updateMutation.mutate({ workspaceId, groupId: params.groupId, addedIds, removedIds: [] })
        }
      />
    </DetailScreen>
  );
}
