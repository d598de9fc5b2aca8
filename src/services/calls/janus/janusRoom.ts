// ─── janusRoom ───────────────────────────────────────────────────────────────
// Joins a VideoRoom as a publisher, and keeps the list of the other publishers' streams.

import * as z from '@domain/common/zod';
import type { JanusHandle, JanusSession } from './janusSession';

const streamSchema = z.object({ type: z.string(), mid: z.string(), disabled: z.boolean().default(false) });
const roomEventSchema = z.object({
  videoroom: z.string(),
  publishers: z.array(z.object({ id: z.string(), streams: z.array(streamSchema) })).default([]),
  /** Each of these two is the id of a feed that has ended. */
  leaving: z.string().optional(),
  unpublished: z.string().optional(),
});
const joinResponseSchema = z.object({ private_id: z.number() });

/** The streams of each publisher, by feed id. */
export type Feeds = ReadonlyMap<string, z.output<typeof streamSchema>[]>;

export async function joinRoom(
  session: JanusSession,
  onFeeds: (feeds: Feeds) => void,
): Promise<{ handle: JanusHandle; privateId: number }> {
  const feeds = new Map<string, z.output<typeof streamSchema>[]>();
  const handle = await session.attachHandle(({ plugindata }) => {
    const event = roomEventSchema.safeParse(plugindata?.data).data;
    if (!event) return;
    // The subscriber's `connectionState` stays "connected" in a destroyed room.
    if (event.videoroom === 'destroyed') return session.reportLoss();
    for (const { id, streams } of event.publishers) feeds.set(id, streams);
    const endedId = event.leaving ?? event.unpublished;
    if (endedId !== undefined) feeds.delete(endedId);
    onFeeds(feeds);
  });
  const { plugindata } = await handle.requestJoin({ ptype: 'publisher' });
  return { handle, privateId: joinResponseSchema.parse(plugindata?.data).private_id };
}
