// ─── SecretCard ──────────────────────────────────────────────────────────────
// Secrets that the server has just issued and cannot show again.

import type { ReactElement } from 'react';
import { useTranslation } from '@/context/TranslationContext';
import { CopyableValue } from '../sso/CopyableValue';
import { Button } from '../ui/Button';
import { TitledCard } from '../ui/TitledCard';

interface SecretCardProps {
  secrets: { label: string; value: string }[];
  onClose: () => void;
}

export function SecretCard({ secrets, onClose }: SecretCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TitledCard role="status" description={t('apps.shownOnce')}>
      {secrets.map((secret) => (
        <CopyableValue key={secret.label} {...secret} />
      ))}
      <Button variant="secondary" label={t('apps.hideSecret')} onPress={onClose} />
    </TitledCard>
  );
}
