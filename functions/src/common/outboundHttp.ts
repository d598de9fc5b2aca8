// ─── outboundHttp ────────────────────────────────────────────────────────────
// The HTTP client for URLs that users supply. The check is part of opening a socket, so it covers literal addresses,
// DNS responses and every redirect, and a second DNS response cannot replace the checked one.

import type { LookupAddress } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { SECOND_MS } from '@domain/common/durations';

const DEFAULT_TIMEOUT_MS = 5 * SECOND_MS;
const DEFAULT_MAX_BODY_BYTES = 1024 * 1024;

export interface OutboundRequest {
  method?: string;
  headers?: Record<string, string>;
  body?: string | URLSearchParams | Uint8Array | null;
  redirect?: 'follow' | 'manual' | 'error';
  /** Covers DNS, all redirects and the body. */
  timeoutMs?: number;
  /** Counted after decompression. */
  maxBodyBytes?: number;
  /** Whether a longer body is truncated at `maxBodyBytes`. Otherwise the request fails. */
  isTruncationAllowed?: boolean;
}

/** Like `fetch`, but it resolves once the body has been read. `url` of the response is the one after redirects. */
export type OutboundFetch = (url: string, request?: OutboundRequest) => Promise<Response>;

export interface Destination {
  address: string;
  port: number;
}

export interface NetworkPolicy {
  resolveHostname: (hostname: string) => Promise<LookupAddress[]>;
  isAllowedDestination: (destination: Destination) => boolean;
}

const GLOBAL_IPV6_RANGE = ipaddr.IPv6.parseCIDR('2000::/3');

/** False for private, loopback, link-local and all other special ranges, also when IPv6 embeds one. */
export function isPublicDestination({ address }: Destination): boolean {
  const parsedAddress = ipaddr.process(address);
  return (
    parsedAddress.range() === 'unicast' && (parsedAddress.kind() === 'ipv4' || parsedAddress.match(GLOBAL_IPV6_RANGE))
  );
}

/** Resolves `hostname` once, checks every address, and returns a lookup that returns exactly those. */
async function createCheckedLookup(policy: NetworkPolicy, hostname: string, port: number): Promise<LookupFunction> {
  const family = isIP(hostname);
  const addresses = family === 0 ? await policy.resolveHostname(hostname) : [{ address: hostname, family }];
  if (addresses.length === 0) throw new Error(`hostname ${hostname} has no address`);
  const deniedAddress = addresses.find(({ address }) => !policy.isAllowedDestination({ address, port }));
  if (deniedAddress) throw new Error(`Refused address ${deniedAddress.address}, port ${port} for hostname ${hostname}`);
  return (_hostname, _options, callback) => setImmediate(() => callback(null, addresses));
}

async function readBody(
  chunks: AsyncIterable<Uint8Array>,
  maxBodyBytes: number,
  isTruncationAllowed: boolean,
): Promise<Uint8Array<ArrayBuffer>> {
  const receivedChunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of chunks) {
    receivedChunks.push(chunk);
    byteCount += chunk.length;
    if (byteCount <= maxBodyBytes) continue;
    if (isTruncationAllowed) break;
    throw new Error(`The response body exceeds maxBodyBytes ${maxBodyBytes}`);
  }
  return Buffer.concat(receivedChunks, Math.min(byteCount, maxBodyBytes));
}

export function createOutboundFetch(policy: NetworkPolicy): OutboundFetch {
  return async (url, request = {}) => {
    const {
      timeoutMs = DEFAULT_TIMEOUT_MS,
      maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
      isTruncationAllowed = false,
      ...fetchOptions
    } = request;
    if (!/^https?:\/\//i.test(url)) throw new Error('url must start with http:// or https://');
    const { Agent, buildConnector, fetch } = await import('undici');
    const dispatcher = new Agent({
      connect: (options, callback) => {
        const port = Number(options.port || (options.protocol === 'https:' ? 443 : 80));
        createCheckedLookup(policy, options.hostname, port)
          .then((lookup) => buildConnector({ lookup, autoSelectFamily: true, timeout: timeoutMs })(options, callback))
          .catch((error: Error) => callback(error, null));
      },
    });
    try {
      const response = await fetch(url, { ...fetchOptions, dispatcher, signal: AbortSignal.timeout(timeoutMs) });
      const body = response.body && (await readBody(response.body, maxBodyBytes, isTruncationAllowed));
      const bufferedResponse = new Response(body, { status: response.status, headers: [...response.headers] });
      return Object.defineProperty(bufferedResponse, 'url', { value: response.url });
    } finally {
      void dispatcher.destroy();
    }
  };
}
