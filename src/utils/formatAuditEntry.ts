// ─── formatAuditEntry ───────────────────────────────────────────────────────
// The user text of an audit entry.

import { t } from 'i18next';
import type { AuditEntry } from '@domain/audit/auditEntry';
import { retentionPeriodSchema } from '@domain/retention/retentionPolicy';

import { formatDate } from './formatDate';
import { formatMemberName, type MembersById } from './formatNames';
import { formatRetentionPeriod } from './formatRetention';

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

export function formatAuditEntry(entry: AuditEntry, membersById: MembersById): string {
  const { action, subject, targetId } = entry;
  return t([`audit.actions.${action}`, 'audit.unknownAction'], {
    subject: subject ?? t('audit.deletedAddress'),
    channel: subject === null ? t('audit.privateChannel') : `#${subject}`,
    setting: translateKey('settings', subject ?? ''),
    target: targetId === null ? '' : formatMemberName(membersById.get(targetId)),
    value: formatValue(entry),
  });
}
