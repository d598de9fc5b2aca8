// ─── AuditFilterBar ─────────────────────────────────────────────────────────
// The audit log's filters by category, person and date.

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { AuditFilter } from '@domain/audit/auditCallables';
import { AUDIT_CATEGORIES } from '@domain/audit/auditEntry';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { spacing } from '@/theme/tokens';
import { convertToDayRange, formatDayRange } from '@/utils/dayRange';
import { formatMemberName } from '@/utils/formatNames';
import { DateFilterForm } from '../search/DateFilterForm';
import { FilterValuePill } from '../search/FilterValuePill';
import { Button } from '../ui/Button';
import { FilterPills } from '../ui/FilterPills';
import { ListSheet } from '../ui/ListSheet';
import { MemberList } from '../workspaces/MemberList';

const CATEGORY_CHOICES = ['all', ...AUDIT_CATEGORIES] as const;
const SHEET_NAMES = ['person', 'date'] as const;
const CLEARED_FILTERS = { person: { userId: null }, date: { startTime: null, endTime: null } };

interface AuditFilterBarProps {
  filter: AuditFilter;
  onChange: (changes: Partial<AuditFilter>) => void;
}

export function AuditFilterBar({ filter, onChange }: AuditFilterBarProps): ReactElement {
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
  pill: { maxWidth: 240 },
  sheet: { flex: 1, gap: spacing.small },
});
