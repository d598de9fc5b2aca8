// ─── janusSubscriber ─────────────────────────────────────────────────────────
// Receives all remote media over one link. Janus makes every offer, and reuses the m-lines of dropped streams.

import { difference, differenceWith, isEqual } from 'es-toolkit';
import { z } from 'zod';
import { ignoreJanusErrors } from '@domain/calls/janus';
import type { RemoteMedia } from '../callTransport';
import type { JanusLink } from './janusLink';
import type { JanusMessage } from './janusSession';

const layoutSchema = z.object({
  /** An unused m-line has no `feed_id`. */
  streams: z.array(z.object({ mid: z.string(), type: z.string(), feed_id: z.string().optional() })),
});

/** One track of a publisher. `mid` is its m-line on the publisher's own link. */
export interface FeedStream {
  feed: string;
  mid: string;
}

interface ReceivedStream {
  feedId: string;
  type: string;
  mid: string;
  stream: MediaStream;
}

interface JanusSubscriberOptions {
  privateId: number;
  onChange: () => void;
}

export class JanusSubscriber {
  private requestedStreams: FeedStream[] = [];
  private subscribedStreams: FeedStream[] = [];
  private receivedStreams: ReceivedStream[] = [];
  private hasJoined = false;

  constructor(
    private readonly link: JanusLink,
    private readonly options: JanusSubscriberOptions,
  ) {
    link.connection.addEventListener('connectionstatechange', () => {
      if (link.connection.connectionState === 'closed') return;
      this.setStreams(this.requestedStreams);
      options.onChange();
    });
  }

  setStreams(streams: FeedStream[]): void {
    this.requestedStreams = streams;
    // Janus refuses the whole request if one feed has just left. That feed's event sets the streams again.
    this.link.enqueueOperation(() => this.updateSubscription().catch(ignoreJanusErrors('noSuchFeed')));
  }

  handleEvent({ jsep, plugindata }: JanusMessage): void {
    if (jsep) this.link.enqueueOperation(() => this.answerOffer(jsep, layoutSchema.parse(plugindata?.data)));
  }

  getRemoteMedia(feedId: string): RemoteMedia {
    const streams = this.receivedStreams.filter((received) => received.feedId === feedId);
    const isConnected = streams.length > 0 && this.link.connection.connectionState === 'connected';
    return {
      status: isConnected ? 'connected' : 'connecting',
      audioStream: streams.find(({ type }) => type === 'audio')?.stream ?? null,
      videoStream: streams.find(({ type }) => type === 'video')?.stream ?? null,
    };
  }

  /** By feed id. */
  async readAudioLevels(): Promise<Map<string, number>> {
    const levels = new Map<string, number>();
    for (const { mid, audioLevel = 0 } of await this.link.readAudioReports('inbound-rtp')) {
      const feedId = this.receivedStreams.find((received) => received.mid === mid)?.feedId;
      if (feedId !== undefined) levels.set(feedId, audioLevel);
    }
    return levels;
  }

  private async updateSubscription(): Promise<void> {
    // A renegotiation before the first handshake has finished can keep the link from ever connecting.
    // `autoupdate: false` stops Janus from starting one itself.
    if (this.hasJoined && this.link.connection.connectionState !== 'connected') return;
    const { handle } = this.link;
    const streams = this.requestedStreams;
    const subscribe = differenceWith(streams, this.subscribedStreams, isEqual);
    const unsubscribe = differenceWith(this.subscribedStreams, streams, isEqual);
    if (subscribe.length + unsubscribe.length === 0) return;
    // Janus refuses an empty list.
    const changes = { ...(subscribe.length > 0 && { subscribe }), ...(unsubscribe.length > 0 && { unsubscribe }) };
    if (this.hasJoined) await handle.sendMessage({ request: 'update', ...changes });
    else
      await handle.requestJoin({ ptype: 'subscriber', private_id: this.options.privateId, autoupdate: false, streams });
    this.hasJoined = true;
    this.subscribedStreams = streams;
  }

  private async answerOffer(offer: RTCSessionDescriptionInit, layout: z.output<typeof layoutSchema>): Promise<void> {
    const { connection, handle } = this.link;
    await connection.setRemoteDescription(offer);
    const answer = await connection.createAnswer();
    await this.link.setLocalDescription(answer);
    await handle.sendMessage({ request: 'start' }, answer);

    const tracks = new Map(connection.getTransceivers().map(({ mid, receiver }) => [mid, receiver.track]));
    const previousStreams = this.receivedStreams;
    this.receivedStreams = layout.streams.flatMap(({ mid, type, feed_id: feedId }) => {
      const track = tracks.get(mid);
      if (!track || feedId === undefined) return [];
      const existing = previousStreams.find((received) => received.mid === mid && received.feedId === feedId);
      return existing ?? { feedId, type, mid, stream: new MediaStream([track]) };
    });
    this.options.onChange();
    // `send` makes Janus request a key frame. Without one, a reused m-line goes on showing its previous feed.
    const streams = difference(this.receivedStreams, previousStreams)
      .filter(({ type }) => type === 'video')
      .map(({ mid }) => ({ mid, send: true }));
    if (streams.length > 0) await handle.sendMessage({ request: 'configure', streams });
  }
}
