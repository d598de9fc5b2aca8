// ─── channelReferences ───────────────────────────────────────────────────────
// The stored form of `#channel`: the token `<#conversationId|name>`. The message shows the channel's current name, and
// previews, pushes and search the stored one. A private channel's token has no name, so it reveals none.

import type { Conversation } from '../conversations/conversation';

export const CHANNEL_TOKEN_PATTERN = /<#([A-Za-z\d][\w-]{0,127})(?:\|([\p{L}\p{M}\p{N}%_-]{1,240}))?>/gu;
export const PRIVATE_CHANNEL_LABEL = 'private-channel';
/** A dot would make a name such as `example.com` a link inside its token. */
const ENCODED_DOT = '%2E';
const TYPED_NAME_PATTERN = /(?<![\p{L}\p{M}\p{N}&/<#\\])#([\p{L}\p{M}\p{N}._-]*[\p{L}\p{M}\p{N}])/gu;

export type ReferencedChannel = Pick<Conversation, 'id' | 'name' | 'isPublic'>;

export function createChannelToken({ id, name, isPublic }: ReferencedChannel): string {
  return isPublic && name !== null ? `<#${id}|${name.replaceAll('.', ENCODED_DOT)}>` : `<#${id}>`;
}

/** The channels of the tokens in `text`, each with its stored name. */
export function listReferencedChannels(text: string): ReferencedChannel[] {
  return Array.from(text.matchAll(CHANNEL_TOKEN_PATTERN), ([, id = '', label]) => ({
    id,
    name: label?.replaceAll(ENCODED_DOT, '.') ?? null,
    isPublic: label !== undefined,
  }));
}

export function formatChannelTokens(text: string): string {
  return text.replace(
    CHANNEL_TOKEN_PATTERN,
    (token) => `#${listReferencedChannels(token)[0]?.name ?? PRIVATE_CHANNEL_LABEL}`,
  );
}

/** Each `#name` in a typed text, with the name as a channel would store it. */
export function findTypedChannelNames(text: string): { startIndex: number; endIndex: number; name: string }[] {
  return Array.from(text.matchAll(TYPED_NAME_PATTERN), ({ 0: source, 1: name = '', index }) => ({
    startIndex: index,
    endIndex: index + source.length,
    name: name.normalize('NFKC').toLowerCase(),
  }));
}
