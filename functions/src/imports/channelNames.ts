// ─── channelNames ────────────────────────────────────────────────────────────
// The name that a Slack channel gets in a workspace.

import type { Firestore, Transaction } from 'firebase-admin/firestore';
import {
  channelNameSchema,
  getConversationsPath,
  MAX_CHANNEL_NAME_LENGTH,
  type Conversation,
} from '@domain/conversations/conversation';
import { getCollection } from '../common/collections';
import { parseLine } from './archiveCatalog';

const SUFFIX_RESERVE_LENGTH = 12;

export function convertChannelName(name: string): string {
  const allowedText = name.normalize('NFKC').replace(/[^\p{L}\p{M}\p{N}._-]+/gu, '-');
  return channelNameSchema.safeParse(parseLine(allowedText.toLowerCase(), MAX_CHANNEL_NAME_LENGTH)).data ?? 'channel';
}

export async function listChannelsByName(
  firestore: Firestore,
  transaction: Transaction,
  workspaceId: string,
  name: string,
): Promise<Conversation[]> {
  const { docs } = await transaction.get(
    getCollection(firestore, getConversationsPath(workspaceId)).where('name', '==', name),
  );
  return docs.map((document) => document.data());
}

/** `name`, or else `name-slack`, `name-slack-2` and so on, so that no other channel than `ownId` has it. */
export async function findAvailableName(
  firestore: Firestore,
  transaction: Transaction,
  { workspaceId, id: ownId, name }: Pick<Conversation, 'workspaceId' | 'id'> & { name: string },
): Promise<string> {
  const base = `${parseLine(name, MAX_CHANNEL_NAME_LENGTH - SUFFIX_RESERVE_LENGTH)}-slack`;
  for (let index = 0; ; index++) {
    const candidate = [name, base][index] ?? `${base}-${index}`;
    if ((await listChannelsByName(firestore, transaction, workspaceId, candidate)).every(({ id }) => id === ownId))
      return candidate;
  }
}
