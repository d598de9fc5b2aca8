// ─── MemberPicker ────────────────────────────────────────────────────────────
// Picks several people and submits them.

import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { MemberScope } from '@/hooks/people/useMemberSearch';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import { MemberList } from './MemberList';

interface MemberPickerProps extends MemberScope {
  initialIds?: string[];
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (userIds: string[]) => void;
}

export function MemberPicker({
  initialIds = [],
  submitLabel,
  isSubmitting,
  onSubmit,
  ...scope
}: MemberPickerProps): ReactElement {
  const { membersById } = useMemberDirectory();
  const [selectedIds, setSelectedIds] = useState(initialIds);
  return (
    <>
      <MemberList
        {...scope}
        selectedIds={selectedIds}
        onPressMember={({ userId }) => setSelectedIds(xor(selectedIds, [userId]))}
      />
      {selectedIds.length > 0 && (
        <ThemedText variant="secondary" tone="secondaryText" numberOfLines={2}>
          {joinTexts(
            selectedIds.map((userId) => formatMemberName(membersById.get(userId))),
            ', ',
          )}
        </ThemedText>
      )}
      <Button
        label={submitLabel}
        isDisabled={selectedIds.length === 0}
        isLoading={isSubmitting}
        onPress={() => onSubmit(selectedIds)}
      />
    </>
  );
}
