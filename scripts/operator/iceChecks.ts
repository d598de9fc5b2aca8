// ─── iceChecks ───────────────────────────────────────────────────────────────
// A STUN binding (RFC 8489) and a TURN allocation (RFC 8656) against the operator's ICE servers.

import { createHash, createHmac, randomBytes } from 'node:crypto';
import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { connect as connectTcp } from 'node:net';
import { connect as connectTls } from 'node:tls';
import { SECOND_MS } from '@domain/common/durations';

const TIMEOUT_MS = 8 * SECOND_MS;
const HEADER_BYTES = 20;
const MAGIC_COOKIE = 0x2112a442;
const METHODS = { binding: 0x1, allocate: 0x3, refresh: 0x4 };
const ATTRIBUTES = {
  username: 0x6,
  integrity: 0x8,
  errorCode: 0x9,
  lifetime: 0xd,
  realm: 0x14,
  nonce: 0x15,
  transport: 0x19,
};
const INTEGRITY_ATTRIBUTE_BYTES = 24;
const UDP_PROTOCOL_NUMBER = 17;

type SendRequest = (message: Buffer) => Promise<Map<number, Buffer>>;

function encodeAttribute(type: number, value: Buffer): Buffer {
  const attribute = Buffer.alloc(4 + Math.ceil(value.length / 4) * 4);
  attribute.writeUInt16BE(type);
  attribute.writeUInt16BE(value.length, 2);
  value.copy(attribute, 4);
  return attribute;
}

function encodeRequest(method: number, attributes: Buffer[], integrityKey?: Buffer): Buffer {
  const message = Buffer.concat([randomBytes(HEADER_BYTES), ...attributes]);
  message.writeUInt16BE(method);
  message.writeUInt16BE(message.length - HEADER_BYTES + (integrityKey ? INTEGRITY_ATTRIBUTE_BYTES : 0), 2);
  message.writeUInt32BE(MAGIC_COOKIE, 4);
  if (!integrityKey) return message;
  return Buffer.concat([
    message,
    encodeAttribute(ATTRIBUTES.integrity, createHmac('sha1', integrityKey).update(message).digest()),
  ]);
}

function decodeAttributes(message: Buffer): Map<number, Buffer> {
  if (message.readUInt32BE(4) !== MAGIC_COOKIE) throw new Error('The response is not STUN');
  const attributes = new Map<number, Buffer>();
  for (let offset = HEADER_BYTES; offset < message.length;) {
    const length = message.readUInt16BE(offset + 2);
    attributes.set(message.readUInt16BE(offset), message.subarray(offset + 4, offset + 4 + length));
    offset += 4 + Math.ceil(length / 4) * 4;
  }
  return attributes;
}

function assertSuccess(response: Map<number, Buffer>): void {
  const error = response.get(ATTRIBUTES.errorCode);
  if (error)
    throw new Error(
      `Error ${error.readUInt8(2) * 100 + error.readUInt8(3)} ${error.subarray(4).toString().replaceAll('\0', '')}`,
    );
}

async function runExchange(
  iceUrl: string,
  exchangeMessages: (sendRequest: SendRequest) => Promise<void>,
): Promise<void> {
  const url = new URL(iceUrl.replace(':', '://'));
  const isTls = url.protocol.endsWith('s:');
  const address = { host: url.hostname, port: Number(url.port || (isTls ? 5349 : 3478)) };
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const isTcp = url.searchParams.get('transport') === 'tcp';
  const socket = isTls
    ? connectTls({ ...address, servername: address.host })
    : isTcp
      ? connectTcp(address)
      : createSocket('udp4');
  try {
    if ('send' in socket) socket.connect(address.port, address.host);
    await once(socket, isTls ? 'secureConnect' : 'connect', { signal });
    await exchangeMessages(async (message) => {
      const chunks = on(socket, 'send' in socket ? 'message' : 'data', { signal }) as AsyncIterable<[Buffer]>;
      if ('send' in socket) socket.send(message);
      else socket.write(message);
      let response = Buffer.alloc(0);
      for await (const [chunk] of chunks) {
        response = Buffer.concat([response, chunk]);
        if (response.length >= HEADER_BYTES && response.length >= HEADER_BYTES + response.readUInt16BE(2)) break;
      }
      return decodeAttributes(response);
    });
  } catch (cause) {
    throw new Error(`${iceUrl} ${signal.aborted ? `did not answer in ${TIMEOUT_MS} ms` : 'failed'}`, { cause });
  } finally {
    if ('send' in socket) socket.close();
    else socket.destroy();
  }
}

export function checkStunServer(url: string): Promise<void> {
  return runExchange(url, async (sendRequest) => assertSuccess(await sendRequest(encodeRequest(METHODS.binding, []))));
}

/** Allocates a relay address with the credential of an app, and releases it. */
export function checkTurnServer(url: string, username: string, credential: string): Promise<void> {
  return runExchange(url, async (sendRequest) => {
    const transport = encodeAttribute(ATTRIBUTES.transport, Buffer.from([UDP_PROTOCOL_NUMBER, 0, 0, 0]));
    const challenge = await sendRequest(encodeRequest(METHODS.allocate, [transport]));
    const [realm, nonce] = [challenge.get(ATTRIBUTES.realm), challenge.get(ATTRIBUTES.nonce)];
    if (!realm || !nonce) {
      assertSuccess(challenge);
      throw new Error('The server relays without a credential');
    }
    const key = createHash('md5').update(`${username}:${realm.toString()}:${credential}`).digest();
    const identity = [
      encodeAttribute(ATTRIBUTES.username, Buffer.from(username)),
      encodeAttribute(ATTRIBUTES.realm, realm),
      encodeAttribute(ATTRIBUTES.nonce, nonce),
    ];
    assertSuccess(await sendRequest(encodeRequest(METHODS.allocate, [transport, ...identity], key)));
    await sendRequest(
      encodeRequest(METHODS.refresh, [encodeAttribute(ATTRIBUTES.lifetime, Buffer.alloc(4)), ...identity], key),
    );
  });
}
