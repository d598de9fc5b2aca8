// ─── AuditLogScreen ─────────────────────────────────────────────────────────
// The workspace's audit log, newest first, for its admins.

import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { View, StyleSheet } from 'react-native';
import type { AuditFilter } from '@domain/audit/auditCallables';
import { AUDIT_CATEGORIES, type AuditCategory, type AuditEntry } from '@domain/audit/auditEntry';
import { retentionPeriodSchema } from '@domain/retention/retentionPolicy';
import { DateFilterForm } from '@/components/search/DateFilterForm';
import { FilterValuePill } from '@/components/search/FilterValuePill';
import { Button } from '@/components/ui/Button';
import { CardList } from '@/components/ui/CardList';
import { DetailScreen } from '@/components/ui/DetailScreen';
import { FilterPills } from '@/components/ui/FilterPills';
import { GlassCard } from '@/components/ui/GlassCard';
import { IconTile } from '@/components/ui/IconTile';
import { rowStyles } from '@/components/ui/ListRow';
import { ListSheet } from '@/components/ui/ListSheet';
import { ThemedText } from '@/components/ui/ThemedText';
import { MemberList } from '@/components/workspaces/MemberList';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory, useWorkspace } from '@/context/WorkspaceContext';
import { useAuditLog } from '@/hooks/workspaces/useAuditLog';
import { spacing } from '@/theme/tokens';
import type { IconName } from '@/types/icons';
import { convertToDayRange, formatDayRange } from '@/utils/dayRange';
import { formatDateTime, formatDate } from '@/utils/formatDate';
import { formatMemberName, type MembersById } from '@/utils/formatNames';
import { formatRetentionPeriod } from '@/utils/formatRetention';

const CATEGORY_ICONS: Partial<Record<AuditCategory, IconName>> = {
  signIns: 'log-in-outline',
  roles: 'shield-outline',
  invitations: 'person-add-outline',
  apps: 'apps-outline',
  imports: 'cloud-upload-outline',
  exports: 'download-outline',
  removals: 'trash-outline',
};

const CATEGORY_CHOICES = ['all', ...AUDIT_CATEGORIES] as const;
const SHEET_NAMES = ['person', 'date'] as const;
const CLEARED_FILTERS = { person: { userId: null }, date: { startTime: null, endTime: null } };

/** A key from a newer release is shown as it is stored. */
function translateKey(group: 'settings' | 'values', key: string): string {
  const labels: Record<string, string | undefined> = t(`audit.${group}`, { returnObjects: true });
  return (Object.hasOwn(labels, key) && labels[key]) || key;
}

function formatValue({ action, value }: AuditEntry): string {
  if (action === 'retentionChanged' || action === 'channelRetentionChanged') {
    const period = retentionPeriodSchema.safeParse(value).data;
    return period ? formatRetentionPeriod(period) : t('audit.inheritedPeriod');
  }
  if (value === null) return t('audit.none');
  if (typeof value === 'boolean') return t(value ? 'audit.on' : 'audit.off');
  if (typeof value === 'number') return action === 'guestEndDateChanged' ? formatDate(value) : value.toLocaleString();
  return action === 'workspaceRenamed' ? value : translateKey('values', value);
}

/** The user text of an audit entry. */
function formatAuditEntry(entry: AuditEntry, membersById: MembersById): string {
  const { action, subject, targetId } = entry;
  return t([`audit.actions.${action}`, 'audit.unknownAction'], {
    subject: subject ?? t('audit.deletedAddress'),
    channel: subject === null ? t('audit.privateChannel') : `#${subject}`,
    setting: translateKey('settings', subject ?? ''),
    target: targetId === null ? '' : formatMemberName(membersById.get(targetId)),
    value: formatValue(entry),
  });
}

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (changes: Partial<AuditFilter>) => void;
}

/** The audit log's filters by category, person and date. */
function AuditFilterBar({ filter, onChange }: AuditFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { membersById } = useMemberDirectory();
  const [sheetName, setSheetName] = useState<(typeof SHEET_NAMES)[number] | null>(null);
  const valueLabels = {
    person: filter.userId === null ? null : formatMemberName(membersById.get(filter.userId)),
    date: formatDayRange(convertToDayRange(filter)),
  };
  return (
    <View>
      <FilterPills
        values={CATEGORY_CHOICES}
        selectedValue={filter.category ?? 'all'}
        getLabel={(value) => t(`audit.categories.${value}`)}
        onSelect={(value) => onChange({ category: value === 'all' ? null : value })}
      />
      <View style={styles.row}>
        {SHEET_NAMES.map((name) => (
          <FilterValuePill
            key={name}
            label={t(`audit.filters.${name}`)}
            value={valueLabels[name]}
            surfaceStyle={styles.pill}
            onPress={() => setSheetName(name)}
          />
        ))}
      </View>
      {sheetName && (
        <ListSheet title={t(`audit.filters.${sheetName}`)} onClose={() => setSheetName(null)}>
          {(closeSheet) => {
            const applyChanges = (changes: Partial<AuditFilter>): void => {
              onChange(changes);
              closeSheet();
            };
            return (
              <View style={styles.sheet}>
                {sheetName === 'date' ? (
                  <DateFilterForm initialBounds={filter} onSubmit={applyChanges} />
                ) : (
                  <MemberList includesRemoved onPressMember={({ userId }) => applyChanges({ userId })} />
                )}
                {valueLabels[sheetName] !== null && (
                  <Button
                    variant="text"
                    label={t('search.removeFilter')}
                    onPress={() => applyChanges(CLEARED_FILTERS[sheetName])}
                  />
                )}
              </View>
            );
          }}
        </ListSheet>
      )}
    </View>
  );
}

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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  pill: { maxWidth: 240 },
  sheet: { flex: 1, gap: spacing.small },
});
