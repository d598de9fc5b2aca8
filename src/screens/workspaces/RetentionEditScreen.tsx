// ─── RetentionEditScreen ────────────────────────────────────────────────────
// Chooses the period of the workspace or of one channel, shows the count of affected messages, and requires a
// re-authentication.

import { union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { RetentionChange } from '@domain/retention/retentionCallables';
import {
  DEFAULT_RETENTION_POLICY,
  hasRetentionException,
  getRetentionPeriod,
  type RetentionPeriod,
} from '@domain/retention/retentionPolicy';
import { DeletionEffectRow } from '@/components/auth/AccountDeletionNotices';
import { ReauthenticationCard } from '@/components/auth/ReauthenticationCard';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { RadioPills } from '@/components/ui/RadioPills';
import { PendingState } from '@/components/ui/StateViews';
import { TitledCard } from '@/components/ui/TitledCard';
import { RetentionScopeCard } from '@/components/workspaces/RetentionScopeCard';
import { showToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useConversation } from '@/hooks/conversations/useConversation';
import { useRetentionChange, type RetentionPreview } from '@/hooks/workspaces/useRetentionChange';
import type { ScreenProps } from '@/types/navigation';
import { formatRetentionPeriod } from '@/utils/formatRetention';

const OFFERED_DAY_COUNTS = [1, 7, 30, 90, 180, 365, 2 * 365, 5 * 365, 7 * 365];

/** `inherited` is a channel without an override. */
type PeriodChoice = RetentionPeriod | 'inherited';

function PreviewCard({ preview, dayCount }: { preview: RetentionPreview; dayCount: number }): ReactElement {
  const { t } = useTranslation();
  const { messageCount, fileCount, conversationCount } = preview;
  const counts = {
    files: t('retention.fileCount', { count: fileCount }),
    conversations: t('retention.conversationCount', { count: conversationCount }),
  };
  return (
    <RetentionScopeCard
      role="status"
      title={messageCount === 0 ? t('retention.nothingExpired') : t('retention.expiredCount', { count: messageCount })}
      description={
        messageCount === 0
          ? undefined
          : t(fileCount > 0 ? 'retention.expiredDetails' : 'retention.expiredDetailsWithoutFiles', counts)
      }
    >
      <DeletionEffectRow
        isWarning
        icon="warning-outline"
        text={t('retention.warning', { period: formatRetentionPeriod(dayCount) })}
      />
    </RetentionScopeCard>
  );
}

interface ConfirmationProps {
  change: RetentionChange;
  effectivePeriod: RetentionPeriod;
  onApplied: () => void;
}

function Confirmation({ change, effectivePeriod, onApplied }: ConfirmationProps): ReactElement {
  const { t } = useTranslation();
  const {
    preview: { data: preview, error, refetch },
    applyChange,
  } = useRetentionChange(change);
  if (!preview) return <PendingState error={error} onRetry={refetch} />;
  const isDeleting = preview.messageCount > 0;
  return (
    <>
      {effectivePeriod !== 'forever' && <PreviewCard preview={preview} dayCount={effectivePeriod} />}
      <ReauthenticationCard
        title={t('retention.confirmTitle')}
        submitLabel={isDeleting ? t('retention.submitDeletion', { count: preview.messageCount }) : t('common.save')}
        submitVariant={isDeleting ? 'destructive' : 'primary'}
        onSubmit={async (reauthentication) => {
          await applyChange(preview, reauthentication);
          showToast({ text: t(isDeleting ? 'retention.deletionStarted' : 'common.saved') });
          onApplied();
        }}
      />
    </>
  );
}

export function RetentionEditScreen({ navigation, route }: ScreenProps<'RetentionEdit'>): ReactElement {
  const { t } = useTranslation();
  const { workspaceId, channelId = null } = route.params;
  const { name, retentionPolicy: policy = DEFAULT_RETENTION_POLICY } = useWorkspace();
  const channel = useConversation(channelId);
  const [selectedChoice, setSelectedChoice] = useState<PeriodChoice | null>(null);
  const storedPeriod = channelId === null ? policy.period : getRetentionPeriod(policy, channelId);
  const storedChoice = channelId === null || hasRetentionException(policy, channelId) ? storedPeriod : 'inherited';
  const choice = selectedChoice ?? storedChoice;
  const dayCounts = union(OFFERED_DAY_COUNTS, storedPeriod === 'forever' ? [] : [storedPeriod]).sort(
    (left, right) => left - right,
  );
  const periods: PeriodChoice[] = channelId === null || channel ? ['forever', ...dayCounts] : [storedChoice];
  const channelTitle = channel ? `#${channel.name}` : t('retention.privateChannel');
  return (
    <DetailScreen title={t('retention.title')} subtitle={channelId === null ? name : channelTitle}>
      <TitledCard description={channelId === null ? t('retention.workspaceHint') : undefined}>
        <RadioPills<PeriodChoice>
          label={t('retention.periodLabel')}
          values={channelId === null ? periods : union<PeriodChoice>(['inherited'], periods)}
          selectedValue={choice}
          getLabel={(value) =>
            value === 'inherited'
              ? t('retention.inherited', { period: formatRetentionPeriod(policy.period) })
              : formatRetentionPeriod(value)
          }
          onSelect={setSelectedChoice}
        />
      </TitledCard>
      {choice !== storedChoice && (
        <Confirmation
          change={{ workspaceId, channelId, period: choice === 'inherited' ? null : choice }}
          effectivePeriod={choice === 'inherited' ? policy.period : choice}
          onApplied={() => navigation.isFocused() && navigation.goBack()}
        />
      )}
    </DetailScreen>
  );
}
