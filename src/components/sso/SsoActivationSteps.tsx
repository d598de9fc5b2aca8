// ─── SsoActivationSteps ──────────────────────────────────────────────────────
// The steps between a saved connection and its use: prove the domain, pass a test sign-in, and turn it on.

import type { ReactElement } from 'react';
import { getVerificationRecord, type SsoSetup } from '@domain/sso/ssoConnection';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useSsoActivation } from '@/hooks/sso/useSsoSetup';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';
import { TitledCard } from '../ui/TitledCard';
import { CopyableValue } from './CopyableValue';
import { OutsideDomainMembers } from './OutsideDomainMembers';

interface SsoActivationStepsProps {
  setup: SsoSetup;
  domain: string;
  onChanged: () => Promise<unknown>;
}

export function SsoActivationSteps({ setup, domain, onChanged }: SsoActivationStepsProps): ReactElement {
  const { t } = useTranslation();
  const { id: workspaceId, ssoConfig } = useWorkspace();
  const record = getVerificationRecord(workspaceId, domain);
  const mode = ssoConfig ? 'update' : 'enable';

  const { verifyDomainMutation, testSignInMutation, enableSsoMutation } = useSsoActivation(mode, onChanged);

  return (
    <>
      <TitledCard
        title={t('sso.domainStep')}
        description={setup.isDomainVerified ? undefined : t('sso.domainDescription', { domain })}
      >
        {setup.isDomainVerified ? (
          <NoticeBanner icon="checkmark-circle" text={t('sso.domainVerified', { domain })} />
        ) : (
          <>
            <CopyableValue label={t('sso.recordName')} value={record.name} />
            <CopyableValue label={t('sso.recordValue')} value={record.value} />
            <Button
              label={t('sso.verifyDomain')}
              isLoading={verifyDomainMutation.isPending}
              onPress={() => verifyDomainMutation.mutate()}
            />
          </>
        )}
      </TitledCard>
      <TitledCard title={t('sso.testStep')} description={setup.isTested ? undefined : t('sso.testDescription')}>
        {setup.isTested ? (
          <NoticeBanner icon="checkmark-circle" text={t('sso.testPassed')} />
        ) : (
          <Button
            label={t('sso.runTest')}
            isDisabled={!setup.isDomainVerified}
            isLoading={testSignInMutation.isPending}
            onPress={testSignInMutation.mutate}
          />
        )}
      </TitledCard>
      <OutsideDomainMembers domain={domain} />
      <TitledCard title={t(`sso.${mode}.step`)} description={t(`sso.${mode}.description`)}>
        <Button
          label={t(`sso.${mode}.action`)}
          isDisabled={!setup.isTested}
          isLoading={enableSsoMutation.isPending}
          onPress={enableSsoMutation.mutate}
        />
      </TitledCard>
    </>
  );
}
