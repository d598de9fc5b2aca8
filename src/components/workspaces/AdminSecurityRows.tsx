// ─── AdminSecurityRows ──────────────────────────────────────────────────────
// Workspace Admin's rows for required two-step verification, the audit log and retention.

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DEFAULT_RETENTION_POLICY, isRetentionActive } from '@domain/retention/retentionPolicy';
import { useWorkspace } from '@/context/WorkspaceContext';
import { useRootNavigation } from '@/hooks/common/useRootNavigation';
import { useTwoStepRequirement } from '@/hooks/workspaces/useMemberSecurity';
import { formatRetentionPeriod } from '@/utils/formatRetention';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { SwitchRow } from '../ui/SwitchRow';

export function AdminSecurityRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isTwoStepRequired = false, retentionPolicy = DEFAULT_RETENTION_POLICY } = useWorkspace();
  const requirement = useTwoStepRequirement();
  const { period } = retentionPolicy;
  return (
    <>
      <SectionHeader title={t('administration.security')} />
      <SwitchRow
        icon="shield-checkmark-outline"
        title={t('administration.twoStep.title')}
        description={t('administration.twoStep.hint')}
        value={isTwoStepRequired}
        isDisabled={requirement.isPending}
        onChange={(isRequired) => requirement.mutate(isRequired)}
      />
      <ListRow
        icon="reader-outline"
        title={t('audit.title')}
        description={t('audit.description')}
        onPress={() => navigation.navigate('AuditLog')}
      />
      <ListRow
        icon="time-outline"
        title={t('retention.title')}
        description={
          period === 'forever'
            ? t(isRetentionActive(retentionPolicy) ? 'retention.onlyExceptions' : 'retention.off')
            : t('retention.summary', { period: formatRetentionPeriod(period) })
        }
        onPress={() => navigation.navigate('Retention')}
      />
    </>
  );
}
