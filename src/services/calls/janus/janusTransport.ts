// ─── janusTransport ──────────────────────────────────────────────────────────
// Carries a call through Janus, with one link that sends and one that receives. It does not reconnect: after any
// failure the session requests a new admission, so the server decides again.

import { noop } from 'es-toolkit';
import type { CallConnection } from '@domain/calls/call';
import type { JanusAdmission } from '@domain/calls/callAdmission';
import { getFeedId, JanusError } from '@domain/calls/janus';
import { DomainError } from '@domain/common/errors';
import type { FirebaseClient } from '@/config/firebaseClient';
import { callFunction } from '../../common/requests';
import type { CallTransport, CallTransportOptions, LocalTracks } from '../callTransport';
import { JanusLink } from './janusLink';
import { startPublishing } from './janusPublisher';
import { joinRoom, type Feeds } from './janusRoom';
import { JanusSession } from './janusSession';
import { JanusSubscriber, type FeedStream } from './janusSubscriber';

function isCallableError(error: unknown): boolean {
  return error instanceof DomainError && !(error instanceof JanusError);
}

class JanusTransport implements CallTransport {
  setLocalTracks: (tracks: LocalTracks) => void = noop;
  private readonly session: JanusSession;
  private links: Record<'publisher' | 'subscriber', JanusLink> | null = null;
  private subscriber: JanusSubscriber | null = null;
  private feeds: Feeds = new Map();
  private connections: CallConnection[] = [];
  private visibleUserIds: string[] = [];

  constructor(
    firebase: FirebaseClient,
    admission: JanusAdmission,
    private readonly options: CallTransportOptions,
  ) {
    const connectionKey = { ...options.callKey, connectionId: options.localConnection.connectionId };
    this.session = new JanusSession(
      admission,
      (join) => callFunction(firebase, 'joinCallRoom', { ...connectionKey, join }),
      options.onAdmissionLost,
    );
  }

  async open(): Promise<void> {
    const { session } = this;
    await session.open();
    const [{ handle, privateId }, subscriberHandle] = await Promise.all([
      joinRoom(session, (feeds) => {
        this.feeds = feeds;
        this.updateStreams();
      }),
      session.attachHandle(),
    ]);
    const linkOptions = {
      iceServers: this.options.iceServers,
      onError: (error: unknown) => this.handleLinkError(error),
    };
    this.links = {
      publisher: new JanusLink(handle, linkOptions),
      subscriber: new JanusLink(subscriberHandle, linkOptions),
    };
    this.setLocalTracks = startPublishing(this.links.publisher);
    const onChange = (): void => this.reportRemoteMedia();
    this.subscriber = new JanusSubscriber(this.links.subscriber, { privateId, onChange });
  }

  setRemoteConnections(connections: CallConnection[]): void {
    this.connections = connections;
    this.updateStreams();
    this.reportRemoteMedia();
  }

  setVisibleUserIds(userIds: string[]): void {
    this.visibleUserIds = userIds;
    this.updateStreams();
  }

  async readAudioLevels(): Promise<Record<string, number>> {
    const [localReports, remoteLevels] = await Promise.all([
      this.links?.publisher.readAudioReports('media-source'),
      this.subscriber?.readAudioLevels(),
    ]);
    const levels = { [this.options.localConnection.userId]: localReports?.[0]?.audioLevel ?? 0 };
    for (const connection of this.connections)
      levels[connection.userId] = remoteLevels?.get(getFeedId(connection)) ?? 0;
    return levels;
  }

  close(): void {
    this.links?.publisher.close();
    this.links?.subscriber.close();
    this.session.close();
  }

  /** A link that has connected shows that the network carries media, so another admission can succeed. */
  private handleLinkError(error: unknown): void {
    const hasConnected = this.links?.publisher.hasConnected || this.links?.subscriber.hasConnected;
    if (hasConnected || isCallableError(error)) this.session.reportLoss();
    else this.options.onFailure(new JanusError(`No media link to Janus has connected: ${String(error)}`));
  }

  /** Only the connections that the server lists are received, regardless of the room's other feeds. */
  private updateStreams(): void {
    this.subscriber?.setStreams(this.connections.flatMap((connection) => this.listRequiredStreams(connection)));
  }

  private listRequiredStreams(connection: CallConnection): FeedStream[] {
    const feed = getFeedId(connection);
    const types = this.visibleUserIds.includes(connection.userId) ? ['audio', 'video'] : ['audio'];
    return (this.feeds.get(feed) ?? [])
      .filter(({ type, disabled }) => !disabled && types.includes(type))
      .map(({ mid }) => ({ feed, mid }));
  }

  private reportRemoteMedia(): void {
    const { subscriber } = this;
    if (!subscriber) return;
    for (const connection of this.connections)
      this.options.onRemoteMedia(connection.userId, subscriber.getRemoteMedia(getFeedId(connection)));
  }
}

/** Resolves once the room is joined, and rejects with `call-server-unreachable` if it cannot be. */
export async function createJanusTransport(
  firebase: FirebaseClient,
  admission: JanusAdmission,
  options: CallTransportOptions,
): Promise<CallTransport> {
  const transport = new JanusTransport(firebase, admission, options);
  await transport.open().catch((error: unknown) => {
    transport.close();
    throw error;
  });
  return transport;
}
