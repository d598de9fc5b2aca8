// ─── AuditLogScreen ─────────────────────────────────────────────────────────
// The workspace's audit log, newest first, for its admins.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AuditFilter } from '@domain/audit/auditCallables';
import type { AuditCategory, AuditEntry } from '@domain/audit/auditEntry';
import { AuditFilterBar } from '@/components/audit/AuditFilterBar';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconTile } from '@/components/ui/IconTile';
import { rowStyles } from '@/components/ui/ListRow';
import { ThemedText } from '@/components/ui/ThemedText';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useAuditLog } from '@/hooks/audit/useAuditLog';
import type { IconName } from '@/types/icons';
import { formatAuditEntry } from '@/utils/formatAuditEntry';
import { formatDateTime } from '@/utils/formatDate';
import { formatMemberName } from '@/utils/formatNames';

const CATEGORY_ICONS: Partial<Record<AuditCategory, IconName>> = {
  signIns: 'log-in-outline',
  roles: 'shield-outline',
  invitations: 'person-add-outline',
  apps: 'apps-outline',
  imports: 'cloud-upload-outline',
  exports: 'download-outline',
  removals: 'trash-outline',
};

function AuditRow({ entry }: { entry: AuditEntry }): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const { actorId, category, createdAt } = entry;
  return (
    <GlassCard testID="audit-row" style={rowStyles.card}>
      <IconTile icon={CATEGORY_ICONS[category] ?? 'settings-outline'} tone="link" />
      <View style={rowStyles.texts}>
        <ThemedText variant="bodyStrong" numberOfLines={1}>
          {actorId === null ? t('common.appName') : formatMemberName(membersById.get(actorId))}
        </ThemedText>
        <ThemedText selectable>{formatAuditEntry(entry, membersById)}</ThemedText>
        <ThemedText variant="secondary" tone="secondaryText">
          {formatDateTime(createdAt)}
        </ThemedText>
      </View>
    </GlassCard>
  );
}

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { name } = useWorkspace();
  const [filter, setFilter] = useState<AuditFilter>({ category: null, userId: null, startTime: null, endTime: null });
  const { data: entries, error, isLoadingMore, loadMore, download } = useAuditLog(filter);
  return (
    <DetailScreen
      title={t('audit.title')}
      subtitle={name}
      isScrollable={false}
      actions={
        <Button
          isCompact
          variant="secondary"
          icon="download-outline"
          label={t('audit.csv')}
          accessibleLabel={t('audit.download')}
          isLoading={download.isPending}
          onPress={() => download.mutate()}
        />
      }
    >
      <AuditFilterBar filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      <CardList
        key={JSON.stringify(filter)}
        items={entries}
        error={error}
        emptyState={{ icon: 'reader-outline', title: t('audit.emptyTitle'), description: t('audit.emptyDescription') }}
        isLoadingMore={isLoadingMore}
        onEndReached={loadMore}
        getKey={({ id }) => id}
        renderCard={(entry) => <AuditRow entry={entry} />}
      />
    </DetailScreen>
  );
}
