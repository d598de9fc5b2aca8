// ─── janusSession ────────────────────────────────────────────────────────────
// One Janus session over a WebSocket: requests and their responses, plugin handles, and the keepalive.

import { attempt, noop } from 'es-toolkit';
import pTimeout from 'p-timeout';
import * as z from '@domain/common/zod';
import type { JanusAdmission } from '@domain/calls/callAdmission';
import {
  assertJanusSuccess,
  JanusError,
  janusResponseSchema,
  VIDEO_ROOM_PLUGIN,
  type RoomJoin,
} from '@domain/calls/janus';
import { SECOND_MS } from '@domain/common/durations';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Janus ends a session after 60 seconds without a request. */
const KEEPALIVE_INTERVAL_MS = 20 * SECOND_MS;
const TERMINATION_EVENTS = ['hangup', 'detached', 'timeout'];

const messageSchema = janusResponseSchema.extend({
  transaction: z.string().optional(),
  sender: z.number().optional(),
  data: z.object({ id: z.number() }).optional(),
  jsep: z.object({ type: z.enum(['offer', 'answer']), sdp: z.string() }).optional(),
});

type JanusMessage = z.output<typeof messageSchema>;

type MessageListener = (message: JanusMessage) => void;

/** Calls `joinCallRoom`. */
type RoomJoinSender = (join: RoomJoin) => Promise<void>;

export interface JanusHandle {
  /** Has the functions send the `join`, and resolves with Janus's response to it. */
  requestJoin: (role: RoomJoin['role']) => Promise<JanusMessage>;
  sendMessage: (body: object, jsep?: RTCSessionDescriptionInit) => Promise<JanusMessage>;
  /** Null marks the end of gathering. */
  sendCandidate: (candidate: RTCIceCandidate | null) => Promise<unknown>;
}

function applyTimeout<Result>(promise: Promise<Result>, operation: string): Promise<Result> {
  const message = new JanusError(`Janus operation "${operation}" exceeded ${REQUEST_TIMEOUT_MS} ms`);
  return pTimeout(promise, { milliseconds: REQUEST_TIMEOUT_MS, message });
}

export class JanusSession {
  private readonly socket: WebSocket;
  private readonly pendingRequests = new Map<string, { onResponse: MessageListener; reject: (error: Error) => void }>();
  private readonly eventListeners = new Map<number | undefined, MessageListener>();
  private keepaliveTimer: ReturnType<typeof setInterval> | undefined;
  private sessionId: number | undefined;
  private requestCount = 0;
  private isClosed = false;

  /** `onLost` is called at most once, when an open session ends other than by `close`. */
  constructor(
    private readonly admission: JanusAdmission,
    private readonly sendRoomJoin: RoomJoinSender,
    private readonly onLost: () => void,
  ) {
    this.socket = new WebSocket(admission.url, 'janus-protocol');
    this.socket.addEventListener('message', ({ data }) => this.dispatchMessage(String(data)));
    this.socket.addEventListener('close', () => this.reportLoss());
    // Android ignores `close` on a socket that is still connecting.
    this.socket.addEventListener('open', () => this.isClosed && this.socket.close());
  }

  async open(): Promise<void> {
    const socketOpened = new Promise((resolve, reject) => {
      this.socket.addEventListener('open', resolve);
      this.socket.addEventListener('close', () => reject(new JanusError(`Cannot connect to ${this.admission.url}`)));
    });
    await applyTimeout(socketOpened, 'connect');
    this.sessionId = (await this.sendRequest('create', { id: this.admission.sessionId })).data?.id;
    this.keepaliveTimer = setInterval(
      () => void this.sendRequest('keepalive').catch(() => this.reportLoss()),
      KEEPALIVE_INTERVAL_MS,
    );
  }

  /** `onEvent` gets the handle's plugin events in order, including those that respond to a request. */
  async attachHandle(onEvent: MessageListener = noop): Promise<JanusHandle> {
    const handleId = (await this.sendRequest('attach', { plugin: VIDEO_ROOM_PLUGIN })).data?.id;
    if (handleId === undefined) throw new JanusError('The response to "attach" has no id');
    this.eventListeners.set(handleId, onEvent);
    return {
      requestJoin: (role) =>
        this.runTransaction('message', (transaction) => this.sendRoomJoin({ handleId, transaction, role })),
      sendMessage: (body, jsep) => this.sendRequest('message', { handle_id: handleId, body, jsep }),
      sendCandidate: (candidate) =>
        this.sendRequest('trickle', { handle_id: handleId, candidate: candidate ?? { completed: true } }),
    };
  }

  reportLoss(): void {
    if (this.isClosed) return;
    this.close();
    if (this.sessionId !== undefined) this.onLost();
  }

  /** Janus destroys the session and its handles when the socket closes. */
  close(): void {
    this.isClosed = true;
    clearInterval(this.keepaliveTimer);
    this.socket.close();
    this.pendingRequests.forEach(({ reject }) => reject(new JanusError('The Janus session closed during a request')));
  }

  private sendRequest(janus: string, fields: object = {}): Promise<JanusMessage> {
    const token = this.admission.sessionToken;
    return this.runTransaction(janus, (transaction) =>
      this.socket.send(JSON.stringify({ janus, transaction, token, session_id: this.sessionId, ...fields })),
    );
  }

  private async runTransaction(
    janus: string,
    startRequest: (transaction: string) => Promise<void> | void,
  ): Promise<JanusMessage> {
    if (this.isClosed) throw new JanusError(`Janus request "${janus}" on a closed session`);
    const transaction = String(++this.requestCount);
    const response = new Promise<JanusMessage>((resolve, reject) => {
      const onResponse: MessageListener = (message) => {
        // A plugin acknowledges a message first, and responds to it with an event.
        if (janus !== 'message' || message.janus !== 'ack') resolve(message);
      };
      this.pendingRequests.set(transaction, { onResponse, reject });
    });
    // The timeout starts after `startRequest`, since `joinCallRoom` has a longer one that allows for a cold start.
    const sendAndWait = async (): Promise<JanusMessage> => {
      await startRequest(transaction);
      return applyTimeout(response, janus);
    };
    const message = await Promise.race([response, sendAndWait()]).finally(() =>
      this.pendingRequests.delete(transaction),
    );
    assertJanusSuccess(message);
    return message;
  }

  private dispatchMessage(text: string): void {
    const message = messageSchema.safeParse(attempt((): unknown => JSON.parse(text))[1]).data;
    if (!message || this.isClosed) return;
    if (TERMINATION_EVENTS.includes(message.janus)) return this.reportLoss();
    if (message.janus === 'event') this.eventListeners.get(message.sender)?.(message);
    if (message.transaction !== undefined) this.pendingRequests.get(message.transaction)?.onResponse(message);
  }
}
