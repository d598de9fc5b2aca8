// ─── GuestAccessScreen ───────────────────────────────────────────────────────
// Makes a member a guest, or changes a guest's public channels and last day.

import type { ReactElement } from 'react';
import type { Member } from '@domain/workspaces/workspace';
import { workspaceCallables } from '@domain/workspaces/workspaceCallables';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { EmptyState, PendingState } from '@/components/ui/StateViews';
import { ChannelsField, LastDayField } from '@/components/workspaces/AccessFields';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useMemberChannelIds } from '@/hooks/conversations/useConversationMembers';
import { useSetMemberRole } from '@/hooks/workspaces/useWorkspaceSettings';
import type { ScreenProps } from '@/types/navigation';

function GuestAccessForm({ member, joinedIds }: { member: Member; joinedIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const requestSetMemberRole = useSetMemberRole();
  const { workspaceId, userId, displayName: name, accessEndsAt = null } = member;
  const isGuest = member.role === 'guest';
  const form = useEditForm({
    schema: workspaceCallables.setMemberRole.request,
    // A member has joined channels without anyone's approval, so none is preselected.
    storedValues: { workspaceId, userId, role: 'guest', channelIds: isGuest ? joinedIds : [], accessEndsAt },
    fieldsByErrorCode: { 'time-in-past': 'accessEndsAt' },
    onSubmit: async (values, changes) => {
      await requestSetMemberRole({ ...(isGuest ? changes : values), workspaceId, userId, role: 'guest' });
      showToast({ text: isGuest ? t('common.saved') : t('guests.madeGuest', { name }) });
      closeScreen();
    },
  });
  const closeScreen = useDiscardConfirmation(form.formState.isDirty);
  return (
    <FormCard
      form={form}
      description={t('guests.accessDescription', { name })}
      submitLabel={t(isGuest ? 'common.save' : 'guests.makeGuest')}
    >
      <ChannelsField isPublicOnly control={form.control} name="channelIds" />
      <LastDayField control={form.control} name="accessEndsAt" />
    </FormCard>
  );
}

export function GuestAccessScreen({ route: { params } }: ScreenProps<'GuestAccess'>): ReactElement {
  const { t } = useTranslation();
  const member = useMemberDirectory().membersById.get(params.userId);
  const { data, error, refetch } = useMemberChannelIds(params);
  return (
    <DetailScreen title={t('guests.access')} subtitle={member?.displayName}>
      {!data && <PendingState error={error} onRetry={() => void refetch()} />}
      {data && member?.status === 'active' && <GuestAccessForm member={member} joinedIds={data} />}
      {data && member?.status !== 'active' && <EmptyState icon="person-outline" title={t('errors.member-not-found')} />}
    </DetailScreen>
  );
}
