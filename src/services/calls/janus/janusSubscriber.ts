// ─── janusSubscriber ─────────────────────────────────────────────────────────
// Receives all remote media over one link. Janus makes every offer, and reuses the m-lines of dropped streams.

import { differenceWith, isEqual, memoize } from 'es-toolkit';
import * as z from '@domain/common/zod';
import { ignoreJanusErrors } from '@domain/calls/janus';
import type { RemoteMedia } from '../callTransport';
import type { JanusLink } from './janusLink';

const layoutSchema = z.object({
  /** An unused m-line has no `feed_id`. */
  streams: z.array(z.object({ mid: z.string(), type: z.string(), feed_id: z.string().optional() })),
});

/** One track of a publisher. `mid` is its m-line on the publisher's own link. */
export interface FeedStream {
  feed: string;
  mid: string;
}

interface ReceivedTrack {
  feedId: string;
  type: string;
  mid: string;
  track: MediaStreamTrack;
}

interface JanusSubscriberOptions {
  privateId: number;
  onChange: () => void;
}

function isSameAssignment(left: ReceivedTrack, right: ReceivedTrack): boolean {
  return left.mid === right.mid && left.feedId === right.feedId;
}

export class JanusSubscriber {
  private requestedStreams: FeedStream[] = [];
  private subscribedStreams: FeedStream[] = [];
  private receivedTracks: ReceivedTrack[] = [];
  private hasJoined = false;
  /** One stream per m-line, since react-native-webrtc's streams are native objects that are never garbage-collected. */
  private readonly getTrackStream = memoize((track: MediaStreamTrack) => new MediaStream([track]));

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
    // Janus rejects the whole request if one feed has just left. That feed's event sets the streams again.
    this.link.enqueueOperation(() => this.updateSubscription().catch(ignoreJanusErrors('noSuchFeed')));
  }

  getRemoteMedia(feedId: string): RemoteMedia {
    const tracks = this.receivedTracks.filter((receivedTrack) => receivedTrack.feedId === feedId);
    const findStream = (type: string): MediaStream | null => {
      const track = tracks.find((receivedTrack) => receivedTrack.type === type)?.track;
      return track ? this.getTrackStream(track) : null;
    };
    const isConnected = tracks.length > 0 && this.link.connection.connectionState === 'connected';
    return {
      status: isConnected ? 'connected' : 'connecting',
      audioStream: findStream('audio'),
      videoStream: findStream('video'),
    };
  }

  /** By feed id. */
  async readAudioLevels(): Promise<Map<string, number>> {
    const levels = new Map<string, number>();
    for (const { mid, audioLevel = 0 } of await this.link.readAudioReports('inbound-rtp')) {
      const feedId = this.receivedTracks.find((receivedTrack) => receivedTrack.mid === mid)?.feedId;
      if (feedId !== undefined) levels.set(feedId, audioLevel);
    }
    return levels;
  }

  /** Answers the request's offer in the same operation, so that negotiations never overlap. */
  private async updateSubscription(): Promise<void> {
    // A renegotiation before the first handshake has finished can prevent the link from connecting. `autoupdate: false`
    // stops Janus from starting one itself.
    if (this.hasJoined && this.link.connection.connectionState !== 'connected') return;
    const { handle } = this.link;
    const { privateId } = this.options;
    const streams = this.requestedStreams;
    const subscribe = differenceWith(streams, this.subscribedStreams, isEqual);
    const unsubscribe = differenceWith(this.subscribedStreams, streams, isEqual);
    if (subscribe.length + unsubscribe.length === 0) return;
    // Janus rejects an empty list.
    const changes = { ...(subscribe.length > 0 && { subscribe }), ...(unsubscribe.length > 0 && { unsubscribe }) };
    const { jsep, plugindata } = await (this.hasJoined
      ? handle.sendMessage({ request: 'update', ...changes })
      : handle.requestJoin({ ptype: 'subscriber', private_id: privateId, autoupdate: false, streams }));
    this.hasJoined = true;
    this.subscribedStreams = streams;
    if (jsep) await this.answerOffer(jsep, layoutSchema.parse(plugindata?.data));
  }

  private async answerOffer(offer: RTCSessionDescriptionInit, layout: z.output<typeof layoutSchema>): Promise<void> {
    const { connection, handle } = this.link;
    await connection.setRemoteDescription(offer);
    const answer = await connection.createAnswer();
    await this.link.setLocalDescription(answer);
    await handle.sendMessage({ request: 'start' }, answer);

    const tracks = new Map(connection.getTransceivers().map(({ mid, receiver }) => [mid, receiver.track]));
    const previousTracks = this.receivedTracks;
    this.receivedTracks = layout.streams.flatMap(({ mid, type, feed_id: feedId }) => {
      const track = tracks.get(mid);
      return track && feedId !== undefined ? { feedId, type, mid, track } : [];
    });
    this.options.onChange();
    // `send` makes Janus request a key frame. Without one, a reused m-line continues to show its previous feed.
    const streams = differenceWith(this.receivedTracks, previousTracks, isSameAssignment)
      .filter(({ type }) => type === 'video')
      .map(({ mid }) => ({ mid, send: true }));
    if (streams.length > 0) await handle.sendMessage({ request: 'configure', streams });
  }
}
