// ─── SsoConnectionForm ───────────────────────────────────────────────────────
// The first step of the SSO setup: the protocol, the domain and the identity provider's details.

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import {
  SSO_PROTOCOLS,
  ssoConnectionInputSchema,
  type SsoSetup,
  type SsoConnectionInput,
} from '@domain/sso/ssoConnection';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useAction } from '@/hooks/common/useAction';
import { useDiscardConfirmation } from '@/hooks/common/useDiscardConfirmation';
import { useEditForm } from '@/hooks/common/useEditForm';
import { useGetSsoSetup, useSaveSsoConnection } from '@/hooks/sso/useSsoSetup';
import { pickMetadataFile } from '@/services/sso/pickMetadataFile';
import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { FormCard } from '../ui/FormCard';
import { FormField } from '../ui/FormField';
import { NoticeBanner } from '../ui/NoticeBanner';
import { RadioPills } from '../ui/RadioPills';
import { CopyableValue } from './CopyableValue';

interface MetadataFileFieldProps {
  fileName: string | undefined;
  errorMessage: string | undefined;
  onChange: (file: SsoConnectionInput['metadataFile']) => void;
}

/** Chooses or removes the SAML metadata file, for a provider that has no metadata URL. */
function MetadataFileField({ fileName, errorMessage, onChange }: MetadataFileFieldProps): ReactElement {
  const { t } = useTranslation();
  const pickFileMutation = useAction(pickMetadataFile, onChange);
  if (fileName === undefined) {
    return (
      <Button
        variant="secondary"
        icon="document-outline"
        label={t('sso.chooseFile')}
        onPress={pickFileMutation.mutate}
      />
    );
  }
  return (
    <FieldFrame label={t('sso.metadataFile')} hint={t('sso.metadataFileHint')} errorMessage={errorMessage}>
      <NoticeBanner icon="document-outline" text={fileName}>
        <Button isCompact variant="text" label={t('sso.removeFile')} onPress={() => onChange(null)} />
      </NoticeBanner>
    </FieldFrame>
  );
}

interface SsoConnectionFormProps {
  setup: SsoSetup;
  onSaved: () => Promise<unknown>;
}

export function SsoConnectionForm({ setup, onSaved }: SsoConnectionFormProps): ReactElement {
  const { t } = useTranslation();
  const saveSsoConnection = useSaveSsoConnection();
  const getSsoSetup = useGetSsoSetup();
  const workspaceId = useWorkspace().id;
  const form = useEditForm({
    schema: ssoConnectionInputSchema,
    storedValues: {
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
    onSubmit: async (values, changes) => {
      // The setup is not live, so the untouched fields are read again.
      const { connection } = await getSsoSetup({ workspaceId });
      await saveSsoConnection({ workspaceId, connection: { ...values, ...connection, ...changes } });
      await onSaved();
    },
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
