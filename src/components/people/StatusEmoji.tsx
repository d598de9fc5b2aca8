// ─── StatusEmoji ─────────────────────────────────────────────────────────────
// The emoji of a person's status, beside their name.

import type { ReactElement } from 'react';
import type { Member } from '@domain/workspaces/workspace';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import { useCustomStatus } from '@/hooks/people/usePresence';
import { ThemedText } from '../ui/ThemedText';

function ExpiringEmoji({ member }: { member: Member }): ReactElement | null {
  const status = useCustomStatus(member);
  return (
    status && (
      <ThemedText role="img" aria-label={status.text} variant="secondary">
        {status.emoji}
      </ThemedText>
    )
  );
}

/** Starts no timer for a member without a status. */
export function StatusEmoji({ userId }: { userId: string | null }): ReactElement | null {
  const { membersById } = useMemberDirectory();
  const member = userId === null ? undefined : membersById.get(userId);
  return member?.customStatus ? <ExpiringEmoji member={member} /> : null;
}
