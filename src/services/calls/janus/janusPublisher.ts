// ─── janusPublisher ──────────────────────────────────────────────────────────
// Sends this device's media to Janus. Both tracks are negotiated once, and switched with `replaceTrack` alone.

import { JanusError } from '@domain/calls/janus';
import type { LocalTracks } from '../callTransport';
import type { JanusLink } from './janusLink';

async function publishFeed(link: JanusLink): Promise<void> {
  const offer = await link.connection.createOffer();
  await link.setLocalDescription(offer);
  // Janus enables Opus DTX only if the offer names it. With DTX a silent participant sends almost no packets.
  const sdp = offer.sdp?.replace('useinbandfec=1', 'useinbandfec=1;usedtx=1');
  const { jsep } = await link.handle.sendMessage({ request: 'publish' }, { type: 'offer', sdp });
  if (!jsep) throw new JanusError('The response to "publish" has no jsep');
  await link.connection.setRemoteDescription(jsep);
}

/** Returns the function that sets the published tracks. */
export function startPublishing(link: JanusLink): (tracks: LocalTracks) => void {
  const senders = (['audio', 'video'] as const).map((kind) => ({
    kind,
    sender: link.connection.addTransceiver(kind, { direction: 'sendonly' }).sender,
  }));
  link.enqueueOperation(() => publishFeed(link));
  return (tracks) =>
    link.enqueueOperation(async () => {
      for (const { kind, sender } of senders)
        if (sender.track !== tracks[kind]) await sender.replaceTrack(tracks[kind]);
    });
}
