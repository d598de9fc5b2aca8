// ─── SsoConnectionForm ───────────────────────────────────────────────────────
// The first step of the SSO setup: the protocol, the domain and the identity provider's details.

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { SSO_PROTOCOLS, ssoConnectionInputSchema, type SsoSetup } from '@domain/sso/ssoConnection';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRequest } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { RadioPills } from '../ui/RadioPills';
import { CopyableValue } from './CopyableValue';
import { MetadataFileField } from './MetadataFileField';

interface SsoConnectionFormProps {
  setup: SsoSetup;
  onSaved: () => Promise<unknown>;
}

export function SsoConnectionForm({ setup, onSaved }: SsoConnectionFormProps): ReactElement {
  const { t } = useTranslation();
  const saveSsoConnection = useRequest('saveSsoConnection');
  const workspaceId = useWorkspace().id;
  const form = useSchemaForm({
    schema: ssoConnectionInputSchema,
    defaultValues: {
      protocol: 'oidc',
      domain: '',
      metadataUrl: '',
      metadataFile: null,
      clientId: '',
      clientSecret: '',
      ...setup.connection,
    },
    fieldsByErrorCode: {
      'sso-metadata-invalid': 'metadataUrl',
      'sso-metadata-file-invalid': 'metadataFile',
      'sso-client-secret-required': 'clientSecret',
    },
    onSubmit: (connection) => saveSsoConnection({ workspaceId, connection }).then(onSaved),
  });
  useDiscardConfirmation(form.formState.isDirty);
  const { value: protocol, onChange: setProtocol } = useController({ control: form.control, name: 'protocol' }).field;
  const metadataFile = useController({ control: form.control, name: 'metadataFile' });
  const fieldProps = {
    control: form.control,
    autoCapitalize: 'none',
    autoCorrect: false,
    onSubmitEditing: form.submitForm,
  } as const;
  return (
    <FormCard form={form} title={t('sso.connectionStep')} submitLabel={t('sso.saveConnection')}>
      <RadioPills
        label={t('sso.protocol')}
        values={SSO_PROTOCOLS}
        selectedValue={protocol}
        getLabel={(value) => t(`sso.${value}.name`)}
        onSelect={setProtocol}
      />
      <CopyableValue
        label={t(`sso.${protocol}.callbackUrl`)}
        value={setup.callbackUrl}
        hint={t('sso.callbackUrlHint')}
      />
      <FormField
        {...fieldProps}
        name="domain"
        inputMode="url"
        label={t('sso.emailDomain')}
        hint={t('sso.emailDomainHint')}
      />
      {(protocol === 'oidc' || !metadataFile.field.value) && (
        <FormField
          {...fieldProps}
          name="metadataUrl"
          inputMode="url"
          label={t(`sso.${protocol}.metadataUrl`)}
          hint={t(`sso.${protocol}.metadataUrlHint`)}
        />
      )}
      {protocol === 'saml' && (
        <MetadataFileField
          fileName={metadataFile.field.value?.name}
          errorMessage={metadataFile.fieldState.error?.message}
          onChange={metadataFile.field.onChange}
        />
      )}
      {protocol === 'oidc' && (
        <>
          <FormField {...fieldProps} name="clientId" autoComplete="off" label={t('sso.clientId')} />
          <FormField
            {...fieldProps}
            name="clientSecret"
            secureTextEntry
            autoComplete="new-password"
            label={t('sso.clientSecret')}
            hint={setup.connection?.protocol === 'oidc' ? t('sso.clientSecretHint') : undefined}
          />
        </>
      )}
    </FormCard>
  );
}
