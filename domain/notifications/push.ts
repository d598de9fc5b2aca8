// ─── push ────────────────────────────────────────────────────────────────────
// The payload of a push, and the token that addresses the device.

import * as z from '../common/zod';
import { idSchema } from '../common/validation';
import { isolateText } from '../common/isolateText';
import type { Conversation, MessagePreview } from '../conversations/conversation';
import { formatMentions, type NameLookup } from '../messages/mentions';

export const ANDROID_CHANNEL_IDS = { activity: 'activity', call: 'calls' };
/** The notification category that has the Answer and Decline buttons. */
export const CALL_CATEGORY_ID = 'call';
export const RINGTONE_FILE_NAME = 'ringtone.wav';

const conversationKeyShape = { workspaceId: idSchema, conversationId: idSchema };

const notificationTargetSchema = z.discriminatedUnion('kind', [
  // A call that is ringing.
  z.object({
    kind: z.literal('call'),
    ...conversationKeyShape,
    callId: idSchema,
    callKind: z.enum(['voice', 'video']),
  }),
  z.object({ kind: z.literal('conversation'), ...conversationKeyShape }),
  z.object({ kind: z.literal('message'), ...conversationKeyShape, parentId: idSchema.nullable(), messageId: idSchema }),
  z.object({ kind: z.literal('task'), workspaceId: idSchema, taskId: idSchema }),
  z.object({ kind: z.literal('reports'), workspaceId: idSchema }),
]);

export const pushMessageSchema = z.object({
  /** A push replaces an earlier one of the same id. APNs allows 64 bytes. */
  id: z.string().max(64),
  title: z.string(),
  body: z.string(),
  target: notificationTargetSchema,
  /** Shows the push in the foreground even while its target is on screen. */
  isAlwaysShown: z.boolean().optional(),
  badgeCount: z.int().optional(),
});

/** A silent push that removes the notifications of some groups from a phone. */
export const pushDismissalSchema = z.object({ dismissedGroupIds: z.array(z.string()), badgeCount: z.int() });

/** Follows a change of a delivered push's source. Null `content` withdraws the push. */
export const pushRevisionSchema = z.object({
  revised: pushMessageSchema.pick({ id: true, target: true, isAlwaysShown: true }),
  content: pushMessageSchema.pick({ title: true, body: true }).nullable(),
});

export const pushAddressSchema = z.discriminatedUnion('platform', [
  z.object({ platform: z.enum(['ios', 'android']), token: z.string().regex(/^[\w:.-]{1,1024}$/) }),
  z.object({
    platform: z.literal('web'),
    /** The endpoint of the Web Push subscription. */
    token: z.url({ protocol: /^https?$/ }).max(1400),
    keys: z.object({ p256dh: z.base64url().length(87), auth: z.base64url().length(22) }),
  }),
]);

export type NotificationTarget = z.output<typeof notificationTargetSchema>;
export type CallTarget = Extract<NotificationTarget, { kind: 'call' }>;
export type PushMessage = z.output<typeof pushMessageSchema>;
export type PushDismissal = z.output<typeof pushDismissalSchema>;
export type PushRevision = z.output<typeof pushRevisionSchema>;
export type PushAddress = z.output<typeof pushAddressSchema>;

function formatPushBody({ text, files }: MessagePreview): string {
  if (!files) return text;
  const fileNames = files.count > 1 ? `${files.name} +${files.count - 1}` : files.name;
  return `${files.kind === 'voice' ? '🎤' : '📎'} ${text || fileNames}`;
}

/** Consists of names and the message only, so it needs no translation. */
export function formatMessagePush(
  { name }: Conversation,
  authorName: string,
  preview: MessagePreview,
  getName: NameLookup,
): Pick<PushMessage, 'title' | 'body'> {
  const sender = preview.kind === 'app' ? `${isolateText(authorName)} (App)` : authorName;
  return {
    title: name === null ? sender : `${isolateText(sender)} · ${isolateText(`#${name}`)}`,
    body: formatMentions(formatPushBody(preview), getName),
  };
}

/** Marks the result of `formatMessagePush` as a reminder. */
export function formatReminderPush({
  title,
  body,
}: Pick<PushMessage, 'title' | 'body'>): Omit<PushMessage, 'id' | 'target'> {
  return { title: `⏰ ${title}`, body, isAlwaysShown: true };
}
