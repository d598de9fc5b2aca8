// ─── channelAssignment ───────────────────────────────────────────────────────
// The channels that an admin can assign to another user, by an invitation or with a role.

import { uniq } from 'es-toolkit';
import type { Transaction } from 'firebase-admin/firestore';
import { DomainError } from '@domain/common/errors';
import { GENERAL_CHANNEL_ID, type Conversation } from '@domain/conversations/conversation';
import type { PersonRole } from '@domain/workspaces/workspace';
import type { CallContext, MemberCaller } from '../common/callable';
import { loadChannel } from '../conversations/channels';

/** Throws unless the caller can read each channel and someone with `role` can be in it. Omits archived channels. */
export async function loadAssignableChannels(
  context: CallContext<MemberCaller>,
  channelIds: string[],
  role: PersonRole,
  transaction?: Transaction,
): Promise<Conversation[]> {
  const { workspaceId } = context.caller.member;
  if (role === 'guest' && channelIds.includes(GENERAL_CHANNEL_ID)) throw new DomainError('guest-general-channel');
  const channels = await Promise.all(
    uniq(channelIds).map((conversationId) => loadChannel(context, { workspaceId, conversationId }, transaction)),
  );
  return channels.filter(({ archivedAt }) => archivedAt === null);
}
