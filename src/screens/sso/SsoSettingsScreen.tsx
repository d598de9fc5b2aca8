// ─── SsoSettingsScreen ───────────────────────────────────────────────────────
// Lets an admin connect the workspace to an identity provider, change that connection, or turn it off.

import { useState, type ReactElement } from 'react';
import type { SsoSetup } from '@domain/sso/ssoConnection';
import { OutsideDomainMembers } from '@/components/sso/OutsideDomainMembers';
import { SsoActivationSteps } from '@/components/sso/SsoActivationSteps';
import { SsoConnectionForm } from '@/components/sso/SsoConnectionForm';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { PendingState } from '@/components/ui/StateViews';
import { TitledCard } from '@/components/ui/TitledCard';
import { requestConfirmation } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useDisableSsoMutation, useSsoSetup } from '@/hooks/sso/useSsoSetup';

interface SsoStatusCardProps {
  workspaceId: string;
  domain: string;
  onDisabled: () => unknown;
}

/** Shows that company SSO is on, and turns it off after a confirmation. */
function SsoStatusCard({ workspaceId, domain, onDisabled }: SsoStatusCardProps): ReactElement {
  const { t } = useTranslation();
  const disableSsoMutation = useDisableSsoMutation(onDisabled);
  const confirmDeactivation = async (): Promise<void> => {
    const isConfirmed = await requestConfirmation({
      title: t('sso.disable.question'),
      description: t('sso.disable.warning'),
      confirmLabel: t('sso.disable.action'),
      isDestructive: true,
    });
    if (isConfirmed) disableSsoMutation.mutate({ workspaceId });
  };
  return (
    <TitledCard title={t('sso.enabledHeadline')} description={t('sso.enabledDescription', { domain })}>
      <Button
        variant="secondary"
        label={t('sso.disable.action')}
        isLoading={disableSsoMutation.isPending}
        onPress={() => void confirmDeactivation()}
      />
    </TitledCard>
  );
}

function SetupSteps({ setup, onChanged }: { setup: SsoSetup; onChanged: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const [isEditing, setIsEditing] = useState(false);
  const { connection, isActive } = setup;
  if (!connection || isEditing) {
    return (
      <>
        <SsoConnectionForm setup={setup} onSaved={() => onChanged().then(() => setIsEditing(false))} />
        {isEditing && <Button variant="text" label={t('common.cancel')} onPress={() => setIsEditing(false)} />}
      </>
    );
  }
  const { protocol, domain, metadataUrl, metadataFile } = connection;
  const protocolName = t(`sso.${protocol}.name`);
  const summary = metadataFile
    ? t('sso.fileConnectionSummary', { protocol: protocolName, fileName: metadataFile.name })
    : t('sso.connectionSummary', { protocol: protocolName, host: new URL(metadataUrl).host });
  return (
    <>
      <TitledCard title={t(isActive ? 'sso.provider' : 'sso.connectionStep')}>
        <NoticeBanner icon="checkmark-circle" text={summary}>
          <Button isCompact variant="text" label={t('sso.editConnection')} onPress={() => setIsEditing(true)} />
        </NoticeBanner>
      </TitledCard>
      {isActive ? (
        <OutsideDomainMembers domain={domain} />
      ) : (
        <SsoActivationSteps setup={setup} domain={domain} onChanged={onChanged} />
      )}
    </>
  );
}

export function SsoSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { id: workspaceId, name, ssoConfig } = useWorkspace();
  const setupQuery = useSsoSetup(workspaceId);
  // A new stage replaces the content, and the key returns the scroll position to its top.
  const stageKey = `${Boolean(setupQuery.data?.connection)}:${setupQuery.data?.isActive === true}`;

  return (
    <DetailScreen key={stageKey} title={t('sso.title')} subtitle={name}>
      {ssoConfig && (
        <SsoStatusCard workspaceId={workspaceId} domain={ssoConfig.domain} onDisabled={() => setupQuery.refetch()} />
      )}
      {setupQuery.data ? (
        <SetupSteps setup={setupQuery.data} onChanged={() => setupQuery.refetch({ throwOnError: true })} />
      ) : (
        <PendingState error={setupQuery.error} onRetry={() => setupQuery.refetch()} />
      )}
    </DetailScreen>
  );
}
