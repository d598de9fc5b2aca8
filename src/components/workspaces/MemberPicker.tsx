// ─── MemberPicker ────────────────────────────────────────────────────────────
// Picks several people and submits them.

import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import type { Member } from '@domain/workspaces/workspace';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { joinTexts } from '@/utils/bidiText';
import { formatMemberName } from '@/utils/formatNames';
import { Button } from '../ui/Button';
import { ThemedText } from '../ui/ThemedText';
import { MemberList } from './MemberList';

interface MemberPickerProps {
  members: Member[];
  submitLabel: string;
  isSubmitting: boolean;
  onSubmit: (userIds: string[]) => void;
}

export function MemberPicker({ members, submitLabel, isSubmitting, onSubmit }: MemberPickerProps): ReactElement {
  const { membersById } = useMemberDirectory();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  return (
    <>
      <MemberList
        members={members}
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
