// ─── AppChannelRow ───────────────────────────────────────────────────────────
// A channel that an app is in, with the menu for its webhook URL, a test message and the app's removal.

import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { AppDetails, AppKey } from '@domain/apps/app';
import { requestConfirmation, showActionMenu, showToast, type MenuAction } from '@/context/overlayStore';
import {
  useRemoveAppFromChannel,
  useRevokeWebhookUrl,
  useRotateWebhookUrl,
  useSendAppTestMessage,
} from '@/hooks/apps/useApps';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SecretCard } from './SecretCard';

interface AppChannelRowProps {
  appKey: AppKey;
  channel: AppDetails['channels'][number];
}

export function AppChannelRow({
  appKey,
  channel: { id, name, isPublic, hasWebhook },
}: AppChannelRowProps): ReactElement {
  const { t } = useTranslation();
  const rotateWebhookUrl = useRotateWebhookUrl();
  const revokeWebhookUrl = useRevokeWebhookUrl();
  const sendAppTestMessage = useSendAppTestMessage();
  const removeAppFromChannel = useRemoveAppFromChannel();
  const [webhookUrl, setWebhookUrl] = useState<string | null>(null);
  const key = { ...appKey, conversationId: id };
  const channel = name === null ? t('apps.privateChannel') : `#${name}`;
  const confirmChange = (label: string, description: string): Promise<boolean> =>
    requestConfirmation({ title: `${label}?`, description, confirmLabel: label, isDestructive: true });

  const rotateUrl = async (): Promise<void> => {
    if (hasWebhook && !(await confirmChange(t('apps.replaceWebhook'), t('apps.webhookWarning')))) return;
    setWebhookUrl((await rotateWebhookUrl(key)).secret);
  };
  const revokeUrl = async (): Promise<void> => {
    if (!(await confirmChange(t('apps.revokeWebhook'), t('apps.webhookWarning')))) return;
    await revokeWebhookUrl(key);
    setWebhookUrl(null);
  };
  const sendTestMessage = async (): Promise<void> => {
    await sendAppTestMessage(key);
    showToast({ text: t('apps.testSent', { channel }) });
  };
  const removeApp = async (): Promise<void> => {
    if (await confirmChange(t('apps.removeFromChannel'), t('apps.removeWarning', { channel })))
      await removeAppFromChannel(key);
  };
  const actions = compact<MenuAction | false>([
    name !== null && {
      label: t(hasWebhook ? 'apps.replaceWebhook' : 'apps.createWebhook'),
      icon: 'link-outline',
      onPress: rotateUrl,
    },
    name !== null && { label: t('apps.sendTest'), icon: 'paper-plane-outline', onPress: sendTestMessage },
    hasWebhook && { label: t('apps.revokeWebhook'), icon: 'unlink-outline', isDestructive: true, onPress: revokeUrl },
    { label: t('apps.removeFromChannel'), icon: 'exit-outline', isDestructive: true, onPress: removeApp },
  ]);

  return (
    <>
      <ListRow
        icon={isPublic ? 'chatbubbles-outline' : 'lock-closed-outline'}
        title={channel}
        description={t(hasWebhook ? 'apps.hasWebhook' : 'apps.noWebhook')}
        trailing={<Icon name="ellipsis-horizontal" size={20} tone="secondaryText" />}
        onPress={() => showActionMenu({ title: channel, actions })}
      />
      {webhookUrl !== null && (
        <SecretCard
          secrets={[{ label: t('apps.webhookUrl'), value: webhookUrl }]}
          onClose={() => setWebhookUrl(null)}
        />
      )}
    </>
  );
}
