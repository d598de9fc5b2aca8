// ─── fakeJanus ───────────────────────────────────────────────────────────────
// A VideoRoom with one client, behind the native module of React Native's WebSocket.

import { DeviceEventEmitter, NativeModules } from 'react-native';

/** A publisher's mid is the index of its stream's type. */
const STREAM_TYPES = ['audio', 'video'];
const LATENCY_MS = 10;

export function startFakeJanus(feedIds: string[]) {
  const requests = [];
  /** The subscriber's m-lines. */
  const layout = [];
  let socketId: number;
  let objectCount = 0;

  const emitSocketEvent = (name: string, fields = {}) =>
    setTimeout(() => DeviceEventEmitter.emit(name, { id: socketId, ...fields }), LATENCY_MS);
  const sendMessage = (message: object) =>
    emitSocketEvent('websocketMessage', { type: 'text', data: JSON.stringify(message) });

  const updateLayout = ({ subscribe = [], unsubscribe = [] }) => {
    for (const { feed, mid } of unsubscribe)
      delete layout.find(({ feed_id, type }) => feed_id === feed && type === STREAM_TYPES[mid]).feed_id;
    for (const { feed, mid } of subscribe) {
      const unusedStream = layout.find(({ feed_id, type }) => !feed_id && type === STREAM_TYPES[mid]);
      if (unusedStream) unusedStream.feed_id = feed;
      else layout.push({ mid: String(layout.length), type: STREAM_TYPES[mid], feed_id: feed });
    }
    const sdp = layout.map(({ type }) => `m=${type}`).join('\n');
    return { data: { videoroom: 'updated', streams: layout }, jsep: { type: 'offer', sdp } };
  };

  const runPluginRequest = (body) => {
    const streams = STREAM_TYPES.map((type, index) => ({ type, mid: String(index) }));
    if (body.ptype === 'publisher')
      return { data: { videoroom: 'joined', private_id: 1, publishers: feedIds.map((id) => ({ id, streams })) } };
    if (body.ptype === 'subscriber') return updateLayout({ subscribe: body.streams });
    if (body.request === 'update') return updateLayout(body);
    return {
      data: { videoroom: 'event' },
      ...(body.request === 'publish' && { jsep: { type: 'answer', sdp: 'v=0' } }),
    };
  };

  const receiveRequest = (request) => {
    requests.push(request);
    const { janus, transaction, handle_id: sender, body } = request;
    if (janus === 'create' || janus === 'attach')
      return sendMessage({ janus: 'success', transaction, data: { id: ++objectCount } });
    sendMessage({ janus: 'ack', transaction });
    if (janus !== 'message') return;
    const { data, jsep } = runPluginRequest(body);
    sendMessage({ janus: 'event', transaction, sender, plugindata: { data }, jsep });
  };

  NativeModules.WebSocketModule.connect.mockImplementation((_url, _protocols, _options, id) => {
    socketId = id;
    emitSocketEvent('websocketOpen');
  });
  NativeModules.WebSocketModule.send.mockImplementation((text) => receiveRequest(JSON.parse(text)));
  return {
    requests,
    emitSocketEvent,
    /** The equivalent of `joinCallRoom`. */
    joinHandle: ({ handleId, transaction, role }) =>
      receiveRequest({ janus: 'message', transaction, handle_id: handleId, body: { ...role, request: 'join' } }),
  };
}
