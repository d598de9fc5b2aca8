// ─── TwoStepPromptScreen ─────────────────────────────────────────────────────
// The second step of a sign-in: an authenticator code or a recovery code.

import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { recoveryCodeSchema, totpCodeSchema } from '@domain/auth/twoStep';
import * as z from '@domain/common/zod';
import { formatDuration } from '@domain/media/formatMedia';
import { TotpCodeField } from '@/components/auth/TotpCodeField';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FormCard } from '@/components/ui/FormCard';
import { FormField } from '@/components/ui/FormField';
import { EmptyState } from '@/components/ui/StateViews';
import { useTranslation } from '@/context/TranslationContext';
import { useSignInCompletion } from '@/hooks/auth/useSignInCompletion';
import { useCompleteSecondStep } from '@/hooks/auth/useTwoStep';
import { useRemainingSeconds } from '@/hooks/common/useRemainingSeconds';
import { useSchemaForm } from '@/hooks/common/useSchemaForm';
import { signInChallengeStore } from '@/services/auth/signInChallengeStore';
import { normalizeError } from '@/services/common/normalizeError';
import type { ScreenProps } from '@/types/navigation';

const FORM_SCHEMAS = { totp: z.object({ code: totpCodeSchema }), recovery: z.object({ code: recoveryCodeSchema }) };

type CodeKind = keyof typeof FORM_SCHEMAS;

function handleChallengeError(error: unknown): void {
  const { code, values } = normalizeError(error);
  if (code === 'second-step-locked')
    signInChallengeStore.setState({ lockEndsAt: Date.now() + Number(values.lockRemainingMs) });
  else if (code === 'sign-in-challenge-expired') signInChallengeStore.setState({ challengeToken: null });
  else throw error;
}

function CodeForm({ codeKind, challengeToken }: { codeKind: CodeKind; challengeToken: string }): ReactElement {
  const { t } = useTranslation();
  const completeSignIn = useSignInCompletion();
  const completeSecondStep = useCompleteSecondStep();
  const form = useSchemaForm({
    schema: FORM_SCHEMAS[codeKind],
    defaultValues: { code: '' },
    fieldsByErrorCode: { 'second-step-invalid': 'code' },
    onSubmit: ({ code }) => completeSecondStep({ challengeToken, code }).then(completeSignIn, handleChallengeError),
  });
  return (
    <FormCard
      form={form}
      title={t(`security.prompt.${codeKind}.title`)}
      description={t(`security.prompt.${codeKind}.description`)}
      submitLabel={t('security.verify')}
    >
      {codeKind === 'totp' ? (
        <TotpCodeField control={form.control} autoFocus onComplete={form.submitForm} />
      ) : (
        <FormField
          control={form.control}
          name="code"
          label={t('security.recoveryCode')}
          autoFocus
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      )}
    </FormCard>
  );
}

export function TwoStepPromptScreen({ navigation }: ScreenProps<'TwoStepPrompt'>): ReactElement {
  const { t } = useTranslation();
  const { challengeToken, lockEndsAt } = useStore(signInChallengeStore);
  const lockSeconds = useRemainingSeconds(lockEndsAt);
  const [codeKind, setCodeKind] = useState<CodeKind>('totp');
  return (
    <DetailScreen title={t('security.twoStep')}>
      {challengeToken === null && (
        <EmptyState icon="time-outline" title={t('errors.sign-in-challenge-expired')}>
          <Button label={t('auth.backToSignIn')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
      {challengeToken !== null && lockSeconds > 0 && (
        <EmptyState
          icon="lock-closed-outline"
          title={t('security.prompt.lockedTitle')}
          description={t('security.prompt.lockedDescription', { time: formatDuration(lockSeconds) })}
        />
      )}
      {challengeToken !== null && lockSeconds === 0 && (
        <>
          <CodeForm key={codeKind} codeKind={codeKind} challengeToken={challengeToken} />
          <Button
            variant="text"
            label={t(`security.prompt.${codeKind}.alternative`)}
            onPress={() => setCodeKind(codeKind === 'totp' ? 'recovery' : 'totp')}
          />
        </>
      )}
    </DetailScreen>
  );
}
