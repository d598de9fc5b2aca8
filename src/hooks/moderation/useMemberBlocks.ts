// ─── useMemberBlocks ─────────────────────────────────────────────────────────
// The blocks by and of the user, and the operation that blocks or unblocks a member.

import type { MemberBlock } from '@domain/moderation/memberBlock';
import { requestConfirmation, showErrorToast } from '@/context/overlayStore';
import { useTranslation } from '@/context/TranslationContext';
import { useMemberDirectory } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import {
  buildBlockOperation,
  createIncomingBlockSource,
  createOwnBlocksSource,
} from '@/services/moderation/blockStore';
import { formatMemberName } from '@/utils/formatNames';
import { useLiveQuery } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

interface BlockControl {
  name: string;
  isBlocked: boolean;
  /** Requests confirmation before blocking. The result or the failure is shown as a toast. */
  toggleBlock: () => void;
}

export function useMemberBlocks(): LiveResult<MemberBlock[]> {
  return useLiveQuery(createOwnBlocksSource(useMemberDirectory().currentMember));
}

export function useBlockControl(userId: string): BlockControl {
  const { t } = useTranslation();
  const submitOperation = useSubmitOperation();
  const { blockedUserIds, currentMember, membersById } = useMemberDirectory();
  const name = formatMemberName(membersById.get(userId));
  const isBlocked = blockedUserIds.includes(userId);

  const confirmAndSave = async (): Promise<void> => {
    const isConfirmed =
      isBlocked ||
      (await requestConfirmation({
        title: t('moderation.blockTitle', { name }),
        description: t('moderation.blockWarning'),
        confirmLabel: t('moderation.block'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await submitOperation(buildBlockOperation(currentMember, userId, !isBlocked), {
      text: t(isBlocked ? 'moderation.unblocked' : 'moderation.blocked', { name }),
    });
  };
  return { name, isBlocked, toggleBlock: () => void confirmAndSave().catch(showErrorToast) };
}

/** The block of the user by `blockerId`. A null `blockerId` reads nothing. */
export function useIncomingBlock(blockerId: string | null): LiveResult<MemberBlock | null> {
  const { currentMember } = useMemberDirectory();
  return useLiveQuery(blockerId === null ? null : createIncomingBlockSource(currentMember, blockerId));
}
