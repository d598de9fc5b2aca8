// ─── nativeWebRtc ────────────────────────────────────────────────────────────
// A stand-in for react-native-webrtc's native module, so that a test runs the library's own JavaScript.

import { DeviceEventEmitter, NativeModules } from 'react-native';

const RTP_PARAMETERS = { codecs: [], headerExtensions: [], encodings: [], rtcp: {} };

/** The kind of each transceiver, by peer connection id. A transceiver's index is its mid. */
const transceiverKinds = new Map<number, string[]>();

function addTransceiver(peerConnectionId: number, kind: string) {
  const transceiverOrder = transceiverKinds.get(peerConnectionId).push(kind) - 1;
  const sender = { id: `${peerConnectionId}:${transceiverOrder}`, peerConnectionId, rtpParameters: RTP_PARAMETERS };
  const receiver = { ...sender, track: { id: sender.id, peerConnectionId, kind, remote: true } };
  return { transceiverOrder, transceiver: { peerConnectionId, sender, receiver } };
}

function describeConnection(peerConnectionId: number, sdpInfo: RTCSessionDescriptionInit) {
  const transceiversInfo = transceiverKinds.get(peerConnectionId).map((_kind, index) => ({
    transceiverId: `${peerConnectionId}:${index}`,
    mid: String(index),
    senderRtpParameters: RTP_PARAMETERS,
    receiverRtpParameters: RTP_PARAMETERS,
  }));
  return { sdpInfo, transceiversInfo };
}

export const nativeWebRtc = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  mediaStreamCreate: jest.fn(),
  mediaStreamAddTrack: jest.fn(),
  senderReplaceTrack: jest.fn(),
  peerConnectionClose: jest.fn(),
  peerConnectionGetStats: jest.fn(async () => '[]'),
  peerConnectionInit: jest.fn((_configuration, id) => transceiverKinds.set(id, [])),
  peerConnectionAddTransceiver: (id, { type }) => addTransceiver(id, type),
  peerConnectionCreateOffer: async (id) => describeConnection(id, { type: 'offer', sdp: 'a=fmtp:111 useinbandfec=1' }),
  peerConnectionCreateAnswer: async (id) => describeConnection(id, { type: 'answer', sdp: 'v=0' }),
  peerConnectionSetLocalDescription: async (id, description) => describeConnection(id, description),
  peerConnectionSetRemoteDescription: async (id, description) => {
    const mediaLines = [...description.sdp.matchAll(/^m=(\w+)/gm)].slice(transceiverKinds.get(id).length);
    const newTransceivers = mediaLines.map(([, kind]) => addTransceiver(id, kind));
    return { ...describeConnection(id, description), newTransceivers };
  },
};

/** Defines the WebRTC globals as they are on a phone. */
export function installNativeWebRtc(): void {
  // The library logs every operation.
  jest.spyOn(console, 'log').mockImplementation();
  NativeModules.WebRTCModule = nativeWebRtc;
  globalThis.navigator ??= {};
  jest.requireActual('react-native-webrtc').registerGlobals();
}

/** In order of creation, since the last `jest.clearAllMocks`. */
export function listPeerConnectionIds(): number[] {
  return nativeWebRtc.peerConnectionInit.mock.calls.map(([, id]) => id);
}

export function emitConnectionState(pcId: number, connectionState: RTCPeerConnectionState): void {
  DeviceEventEmitter.emit('peerConnectionStateChanged', { pcId, connectionState });
}
