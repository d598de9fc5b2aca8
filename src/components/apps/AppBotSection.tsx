// ─── AppBotSection ───────────────────────────────────────────────────────────
// An app's token and signing secret, and the events and commands that depend on them.

import { useState, type ReactElement } from 'react';
import type { AppDetails, AppKey } from '@domain/apps/app';
import type { CallableResponse } from '@domain/callables';
import { requestConfirmation } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useRevokeAppCredentials, useRotateAppCredentials } from '@/hooks/apps/useApps';
import { useAction } from '@/hooks/common/useAction';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { CopyableValue } from '../sso/CopyableValue';
import { Button } from '../ui/Button';
import { RowGroupCard } from '../ui/GroupedList';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { TitledCard } from '../ui/TitledCard';
import { SecretCard } from './SecretCard';

export function AppBotSection({ appKey, app }: { appKey: AppKey; app: AppDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const rotateAppCredentials = useRotateAppCredentials();
  const revokeAppCredentials = useRevokeAppCredentials();
  const [credentials, setCredentials] = useState<CallableResponse<'rotateAppCredentials'> | null>(null);
  const confirmChange = (label: string, description: string): Promise<boolean> =>
    requestConfirmation({ title: `${label}?`, description, confirmLabel: label, isDestructive: true });
  const rotateTokenMutation = useAction(async () => {
    if (app.hasToken && !(await confirmChange(t('apps.replaceToken'), t('apps.replaceTokenWarning')))) return;
    setCredentials(await rotateAppCredentials(appKey));
  });
  const revokeMutation = useAction(async () => {
    if (!(await confirmChange(t('apps.revokeToken'), t('apps.revokeTokenWarning')))) return;
    await revokeAppCredentials(appKey);
    setCredentials(null);
  });
  return (
    <>
      <SectionHeader title={t('apps.bot')} />
      {credentials && (
        <SecretCard
          secrets={[
            { label: t('apps.token'), value: credentials.token },
            { label: t('apps.signingSecret'), value: credentials.signingSecret },
          ]}
          onClose={() => setCredentials(null)}
        />
      )}
      <TitledCard description={t('apps.botHint')}>
        {app.hasToken && <CopyableValue label={t('apps.apiUrl')} value={app.apiUrl} />}
        <Button
          variant="secondary"
          icon="key-outline"
          label={t(app.hasToken ? 'apps.replaceToken' : 'apps.createToken')}
          isDisabled={credentials !== null}
          isLoading={rotateTokenMutation.isPending}
          onPress={() => rotateTokenMutation.mutate()}
        />
        {app.hasToken && (
          <Button
            variant="text"
            label={t('apps.revokeToken')}
            isLoading={revokeMutation.isPending}
            onPress={() => revokeMutation.mutate()}
          />
        )}
      </TitledCard>
      {app.hasToken && (
        <RowGroupCard>
          <ListRow
            icon="flash-outline"
            title={t('apps.events')}
            description={app.eventUrl ?? t('apps.eventsOff')}
            onPress={() => navigation.navigate('AppEvents', appKey)}
          />
          {app.commands.map(({ name, description }) => (
            <ListRow
              key={name}
              icon="terminal-outline"
              title={`/${name}`}
              description={description || undefined}
              onPress={() => navigation.navigate('AppCommandEdit', { ...appKey, commandName: name })}
            />
          ))}
          <ListRow
            icon="add"
            title={t('apps.addCommand')}
            onPress={() => navigation.navigate('AppCommandEdit', appKey)}
          />
        </RowGroupCard>
      )}
    </>
  );
}
