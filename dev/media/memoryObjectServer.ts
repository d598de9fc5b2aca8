// ─── memoryObjectServer ──────────────────────────────────────────────────────
// A stand-in for an S3 server that keeps files in memory. It checks signatures and expiry as a real one does.

import { randomUUID } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeaders, RequestListener } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { AwsV4Signer } from 'aws4fetch';
import { parseISO } from 'date-fns/parseISO';
import { sortBy } from 'es-toolkit';
import { XMLBuilder } from 'fast-xml-parser';
import parseRange from 'range-parser';
import type { z } from 'zod';
import { SECOND_MS } from '@domain/common/durations';
import { getObjectStoreSettings } from './objectStoreSettings';
import { FAULT_PATH, uploadFaultSchema } from './uploadFaults';

const CORS_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Methods': '*',
  'Access-Control-Allow-Headers': '*',
  'Access-Control-Expose-Headers': '*',
};
const HEADER_OVERRIDE_PREFIX = 'response-';

interface Reply {
  status: number;
  headers?: OutgoingHttpHeaders;
  body?: Buffer | string;
}

function createXmlReply(document: object): Reply {
  return { status: 200, body: new XMLBuilder().build(document) };
}

async function isAuthorized({ method, headers }: IncomingMessage, url: URL): Promise<boolean> {
  const getParameter = (name: string): string => url.searchParams.get(`X-Amz-${name}`) ?? '';
  const settings = getObjectStoreSettings();
  const unsignedUrl = new URL(url);
  unsignedUrl.searchParams.delete('X-Amz-Signature');
  const signer = new AwsV4Signer({
    method,
    url: unsignedUrl.href,
    headers: getParameter('SignedHeaders')
      .split(';')
      .filter((name) => name in headers)
      .map((name): [string, string] => [name, String(headers[name])]),
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION,
    service: 's3',
    datetime: getParameter('Date'),
    signQuery: true,
    allHeaders: true,
  });
  const expiresAt = parseISO(getParameter('Date')).getTime() + Number(getParameter('Expires')) * SECOND_MS;
  return Date.now() < expiresAt && (await signer.signature()) === getParameter('Signature');
}

function createDownloadReply(content: Buffer, { searchParams }: URL, rangeHeader: string | undefined): Reply {
  const headers: OutgoingHttpHeaders = { 'Accept-Ranges': 'bytes' };
  for (const [name, value] of searchParams) {
    if (name.startsWith(HEADER_OVERRIDE_PREFIX)) headers[name.slice(HEADER_OVERRIDE_PREFIX.length)] = value;
  }
  if (rangeHeader === undefined) return { status: 200, headers, body: content };
  const ranges = parseRange(content.length, rangeHeader);
  const range = typeof ranges === 'number' ? undefined : ranges[0];
  if (!range) return { status: 416 };
  return {
    status: 206,
    headers: { ...headers, 'Content-Range': `bytes ${range.start}-${range.end}/${content.length}` },
    body: content.subarray(range.start, range.end + 1),
  };
}

export class MemoryObjectServer {
  /** Contents by URL path. */
  readonly objects = new Map<string, Buffer>();

  /** Parts by upload id and part number. */
  private readonly uploads = new Map<string, Map<number, Buffer>>();
  private readonly faultsByWorkspaceId = new Map<string, z.output<typeof uploadFaultSchema>>();

  readonly handleRequest: RequestListener = (request, response) => {
    void this.routeRequest(request)
      .catch((error: unknown): Reply => ({ status: 500, body: String(error) }))
      .then((reply) => {
        if (reply === null) return;
        const { status, headers, body = '' } = reply;
        response
          .writeHead(status, { ...CORS_HEADERS, ...headers, 'Content-Length': Buffer.byteLength(body) })
          .end(body);
      });
  };

  /** Resolves to null for a request that receives no response. */
  private async routeRequest(request: IncomingMessage): Promise<Reply | null> {
    const url = new URL(request.url ?? '', `http://${request.headers.host}`);
    if (request.method === 'OPTIONS') return { status: 200 };
    if (url.pathname === FAULT_PATH) {
      const fault = uploadFaultSchema.parse(await json(request));
      this.faultsByWorkspaceId.set(fault.workspaceId, fault);
      return { status: 200 };
    }
    if (!(await isAuthorized(request, url))) return { status: 403 };
    if (url.searchParams.has('uploads')) {
      const uploadId = randomUUID();
      this.uploads.set(uploadId, new Map());
      return createXmlReply({ InitiateMultipartUploadResult: { UploadId: uploadId } });
    }
    const uploadId = url.searchParams.get('uploadId');
    return uploadId === null
      ? this.handleObjectRequest(request, url)
      : this.handleUploadRequest(request, url, uploadId);
  }

  private async handleObjectRequest(request: IncomingMessage, url: URL): Promise<Reply> {
    if (request.method === 'GET' || request.method === 'HEAD') {
      const content = this.objects.get(url.pathname);
      return content ? createDownloadReply(content, url, request.headers.range) : { status: 404 };
    }
    if (request.method === 'PUT') this.objects.set(url.pathname, await buffer(request));
    else this.objects.delete(url.pathname);
    return { status: 200 };
  }

  private async handleUploadRequest(request: IncomingMessage, url: URL, uploadId: string): Promise<Reply | null> {
    const parts = this.uploads.get(uploadId);
    if (!parts) return { status: 404 };
    if (request.method === 'PUT') {
      const partNumber = Number(url.searchParams.get('partNumber'));
      const content = await buffer(request);
      const fault = this.faultsByWorkspaceId.get(url.pathname.split('/').at(-2) ?? '');
      if (fault && fault.mode !== 'none' && partNumber >= fault.firstPartNumber)
        return fault.mode === 'fail' ? { status: 503 } : null;
      parts.set(partNumber, content);
      return { status: 200, headers: { ETag: `"${partNumber}"` } };
    }
    const sortedParts = sortBy([...parts], [([partNumber]) => partNumber]);
    if (request.method === 'GET') {
      const Part = sortedParts.map(([PartNumber, { length }]) => ({
        PartNumber,
        Size: length,
        ETag: `"${PartNumber}"`,
      }));
      return createXmlReply({ ListPartsResult: { UploadId: uploadId, Part } });
    }
    this.uploads.delete(uploadId);
    if (request.method === 'DELETE') return { status: 200 };
    this.objects.set(url.pathname, Buffer.concat(sortedParts.map(([, content]) => content)));
    return createXmlReply({ CompleteMultipartUploadResult: { Key: url.pathname } });
  }
}
