// ─── SsoContinueCard ─────────────────────────────────────────────────────────
// Opens a known identity provider, with its current account or with a choice of account.

import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatError } from '@/utils/formatError';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { TitledCard } from '../ui/TitledCard';

interface SsoContinueCardProps {
  title: string;
  description: string;
  onSignIn: (choosesAccount: boolean) => Promise<void>;
}

export function SsoContinueCard({ onSignIn, ...cardProps }: SsoContinueCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({ mutationFn: onSignIn });
  return (
    <>
      <TitledCard {...cardProps}>
        {error && <ErrorText text={formatError(error)} />}
        <Button label={t('sso.continueWithSso')} isLoading={isPending} onPress={() => mutate(false)} />
      </TitledCard>
      <Button variant="text" label={t('sso.chooseAccount')} isDisabled={isPending} onPress={() => mutate(true)} />
    </>
  );
}
