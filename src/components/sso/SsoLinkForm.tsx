// ─── SsoLinkForm ─────────────────────────────────────────────────────────────
// Asks a member who never verified their email for their password, once, to link the account to company SSO.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { currentPasswordSchema } from '@domain/auth/user';
import { useServices } from '@/context/ServicesContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { fetchPasswordToken } from '@/services/auth/passwordAuth';
import { PasswordField } from '../auth/CredentialFields';
import { Button } from '../ui/Button';
import { FormCard } from '../ui/FormCard';

const linkFormSchema = z.object({ password: currentPasswordSchema });

interface SsoLinkFormProps {
  email: string;
  onSubmit: (passwordToken: string) => Promise<void>;
}

export function SsoLinkForm({ email, onSubmit }: SsoLinkFormProps): ReactElement {
  const { t } = useTranslation();
  const { firebase } = useServices();
  const navigation = useRootNavigation();
  const form = useSchemaForm({
    schema: linkFormSchema,
    defaultValues: { password: '' },
    onSubmit: ({ password }) => fetchPasswordToken(firebase, { email, password }).then(onSubmit),
  });
  return (
    <>
      <FormCard
        form={form}
        title={t('sso.linkHeadline')}
        description={t('sso.linkDescription', { email })}
        submitLabel={t('sso.link')}
      >
        <PasswordField control={form.control} name="password" autoFocus onSubmitEditing={form.submitForm} />
      </FormCard>
      <Button variant="text" label={t('auth.forgotPassword')} onPress={() => navigation.navigate('PasswordReset')} />
    </>
  );
}
