// ─── peerTransport ───────────────────────────────────────────────────────────
// A full mesh of peer links, signalled through Firestore. The participant who joins later makes the offer.

import { attempt, isEqual, noop } from 'es-toolkit';
import type { CallConnection } from '@domain/calls/call';
import { getSignalsPath, type CallSignal } from '@domain/calls/callSignals';
import { DAY_MS } from '@domain/common/durations';
import type { FirebaseClient } from '@/config/firebaseClient';
import { query, setDoc, where } from '@/config/firebaseSdk';
import { getCollection, getDocumentReference, subscribeToQuery } from '../../common/collections';
import type { CallTransport, CallTransportOptions, LocalTracks } from '../callTransport';
import { linkStateSchema, PeerLink, type LinkState } from './peerLink';

export function createPeerTransport(
  firebase: FirebaseClient,
  { callKey, localConnection, iceServers, onRemoteMedia, onFailure }: CallTransportOptions,
): CallTransport {
  const signalsPath = getSignalsPath(callKey);
  const peers = new Map<string, { connection: CallConnection; link: PeerLink }>();
  let localTracks: LocalTracks = { audio: null, video: null };
  let visibleUserIds: string[] = [];
  let hasInitialConnections = false;
  let signals: CallSignal[] = [];

  const sendSignal = (recipient: CallConnection, state: LinkState): void => {
    const id = `${localConnection.userId}:${recipient.userId}`;
    const payload = JSON.stringify(state);
    const signal = { id, sender: localConnection, recipient, payload, expiresAt: Date.now() + DAY_MS };
    // The rules reject a signal once either side has left, which the call's own listener reports.
    setDoc(getDocumentReference(firebase, signalsPath, id), signal).catch(noop);
  };

  // A signal can arrive before the call lists its sender, so both kinds of change deliver the signals.
  const deliverSignals = (): void => {
    for (const { sender, recipient, payload } of signals) {
      const peer = peers.get(sender.userId);
      if (!peer || !isEqual([sender, recipient], [peer.connection, localConnection])) continue;
      const state = linkStateSchema.safeParse(attempt((): unknown => JSON.parse(payload))[1]).data;
      if (state) peer.link.receiveState(state);
    }
  };

  const unsubscribe = subscribeToQuery(
    query(getCollection(firebase, signalsPath), where('recipient.userId', '==', localConnection.userId)),
    {
      onData: (receivedSignals) => {
        signals = receivedSignals;
        deliverSignals();
      },
      onError: onFailure,
    },
  );

  return {
    setRemoteConnections: (connections) => {
      for (const [userId, peer] of peers) {
        if (connections.some((connection) => isEqual(connection, peer.connection))) continue;
        peer.link.close();
        peers.delete(userId);
      }
      for (const connection of connections.filter(({ userId }) => !peers.has(userId))) {
        const link = new PeerLink({
          isOfferer: !hasInitialConnections,
          iceServers,
          getLocalTracks: () => localTracks,
          onLocalState: (state) => sendSignal(connection, state),
          onRemoteMedia: (changes) => onRemoteMedia(connection.userId, changes),
        });
        link.setVideoRequested(visibleUserIds.includes(connection.userId));
        peers.set(connection.userId, { connection, link });
      }
      hasInitialConnections = true;
      deliverSignals();
    },
    setLocalTracks: (tracks) => {
      localTracks = tracks;
      peers.forEach(({ link }) => link.updateTracks());
    },
    setVisibleUserIds: (userIds) => {
      visibleUserIds = userIds;
      peers.forEach(({ link }, userId) => link.setVideoRequested(userIds.includes(userId)));
    },
    readAudioLevels: async () => {
      const levels: Record<string, number> = {};
      for (const [userId, { link }] of peers) {
        const { local, remote } = await link.readAudioLevels();
        Object.assign(levels, { [localConnection.userId]: local, [userId]: remote });
      }
      return levels;
    },
    close: () => {
      unsubscribe();
      peers.forEach(({ link }) => link.close());
    },
  };
}
