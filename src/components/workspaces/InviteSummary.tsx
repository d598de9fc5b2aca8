// ─── InviteSummary ───────────────────────────────────────────────────────────
// Names the workspace and the inviter of an invite link, or shows the reason that the link is invalid.

import type { ReactElement, ReactNode } from 'react';
import type { InvitePreview } from '@domain/workspaces/inviteCallables';
import { useTranslation } from '@/context/TranslationContext';
import { useInvitePreview } from '@/hooks/workspaces/useInvitePreview';
import { isConnectionError } from '@/services/common/normalizeError';
import { formatError } from '@/utils/formatError';
import { Button } from '../ui/Button';
import { NoticeBanner } from '../ui/NoticeBanner';
import { ThemedText } from '../ui/ThemedText';
import { TitledCard } from '../ui/TitledCard';

interface InviteSummaryProps {
  code: string;
  /** The next step for a usable invite. */
  children?: (preview: InvitePreview) => ReactNode;
}

export function InviteSummary({ code, children }: InviteSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { data: preview, error, refetch } = useInvitePreview(code);
  if (error) {
    return (
      <NoticeBanner icon="alert-circle-outline" text={formatError(error)}>
        {isConnectionError(error) && (
          <Button isCompact variant="text" label={t('common.retry')} onPress={() => void refetch()} />
        )}
      </NoticeBanner>
    );
  }
  if (!preview) return <NoticeBanner icon="mail-open-outline" text={t('workspaces.invite.checking')} />;
  const { workspaceName, inviterName, email, allowedDomains } = preview;
  return (
    <TitledCard
      role="status"
      title={t('workspaces.invite.title', { workspaceName })}
      description={inviterName === null ? undefined : t('workspaces.invite.inviter', { inviterName })}
    >
      {email !== undefined && <ThemedText>{t('invitations.forAddress', { email })}</ThemedText>}
      {allowedDomains && <ThemedText>{t('invitations.forDomains', { domains: allowedDomains.join(', ') })}</ThemedText>}
      {children?.(preview)}
    </TitledCard>
  );
}
