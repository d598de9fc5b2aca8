// ─── DefaultChannelsScreen ───────────────────────────────────────────────────
// Chooses the public channels that every new member joins.

import type { ReactElement } from 'react';
import { inviteCallables } from '@domain/workspaces/inviteCallables';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { ChannelsField } from '@/components/workspaces/AccessFields';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useSetDefaultChannels } from '@/hooks/workspaces/useWorkspaceSettings';

export function DefaultChannelsScreen(): ReactElement {
  const { t } = useTranslation();
  const requestSetDefaultChannels = useSetDefaultChannels();
  const { id: workspaceId, name, defaultChannelIds = [] } = useWorkspace();
  const form = useEditForm({
    schema: inviteCallables.setDefaultChannels.request,
    storedValues: { workspaceId, channelIds: defaultChannelIds },
    onSubmit: async (request, changes) => {
      if (changes.channelIds) await requestSetDefaultChannels(request);
      showToast({ text: t('common.saved') });
      closeScreen();
    },
  });
  const closeScreen = useDiscardConfirmation(form.formState.isDirty);
  return (
    <DetailScreen title={t('invitations.defaultChannels')} subtitle={name}>
      <FormCard form={form} description={t('invitations.defaultChannelsHint')} submitLabel={t('common.save')}>
        <ChannelsField isPublicOnly control={form.control} name="channelIds" />
      </FormCard>
    </DetailScreen>
  );
}
