// ─── s3ObjectStore ───────────────────────────────────────────────────────────
// An ObjectStore over the S3 protocol. Every request, the functions' own too, uses a presigned URL.

import { AwsV4Signer } from 'aws4fetch';
import formatContentDisposition from 'content-disposition';
import { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { GENERIC_MIME } from '@domain/media/attachment';
import type { Settings } from '../settings';
import type { ObjectStore } from '../ports/objectStore';

const REQUEST_TIMEOUT_MS = 50 * SECOND_MS;
const DEFAULT_LIFETIME_MS = 5 * MINUTE_MS;
const READ_PROBE_KEY = 'read-probe';
/** Types that cannot execute a script for the store's origin. HTML, SVG and all others are served as GENERIC_MIME. */
const INERT_MIME_PATTERN = /^(image\/(jpeg|png|gif|webp|avif|hei[cf]|bmp)|(video|audio)\/[\w.-]+|application\/pdf)$/;

interface S3Request {
  method: 'GET' | 'HEAD' | 'PUT' | 'POST' | 'DELETE';
  key: string;
  query?: Record<string, string>;
  headers?: Record<string, string>;
  signedAt?: number;
  lifetimeMs?: number;
}

const createdUploadSchema = z.object({ InitiateMultipartUploadResult: z.object({ UploadId: z.string() }) });
const completedUploadSchema = z.object({ CompleteMultipartUploadResult: z.object({}) });
const partListSchema = z.object({
  ListPartsResult: z.object({
    Part: z.array(z.object({ PartNumber: z.coerce.number(), Size: z.coerce.number(), ETag: z.string() })).default([]),
  }),
});

function assertSuccess(response: Response): Response {
  if (response.ok) return response;
  throw new Error(`The object store answered status ${response.status} for ${new URL(response.url).pathname}`);
}

async function parseXml<Schema extends z.ZodType>(response: Response, schema: Schema): Promise<z.output<Schema>> {
  const { XMLParser } = await import('fast-xml-parser');
  const parser = new XMLParser({ parseTagValue: false, htmlEntities: true, isArray: (tagName) => tagName === 'Part' });
  return schema.parse(parser.parse(await assertSuccess(response).text()));
}

/** `getSettings` runs at each operation, so a store that is not configured fails only the features that use it. */
export function createS3ObjectStore(getSettings: () => Settings<'objectStore'>): ObjectStore {
  const signingKeyCache = new Map<string, ArrayBuffer>();

  const signRequest = async (request: S3Request): Promise<string> => {
    const { method, key, query, headers, signedAt = Date.now(), lifetimeMs = DEFAULT_LIFETIME_MS } = request;
    const settings = getSettings();
    const parameters = new URLSearchParams({ ...query, 'X-Amz-Expires': String(lifetimeMs / SECOND_MS) });
    const { url } = await new AwsV4Signer({
      method,
      url: `${settings.S3_BUCKET_URL.replace(/\/$/, '')}/${key}?${parameters.toString()}`,
      headers,
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
      region: settings.S3_REGION,
      service: 's3',
      datetime: new Date(signedAt).toISOString().replace(/[:-]|\.\d+/g, ''),
      cache: signingKeyCache,
      signQuery: true,
      // Otherwise Content-Length stays unsigned, and the store accepts an oversized part.
      allHeaders: true,
    }).sign();
    // Not every store decodes `+` in a query as a space.
    return url.href.replaceAll('+', '%20');
  };

  const sendRequest = async (request: S3Request, body?: BodyInit, unsignedHeaders?: HeadersInit): Promise<Response> =>
    fetch(await signRequest(request), {
      method: request.method,
      headers: unsignedHeaders,
      body,
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });

  /** Resolves to null when the object or upload does not exist. */
  const sendOptionalRequest = async (request: S3Request): Promise<Response | null> => {
    const response = await sendRequest(request);
    return response.status === 404 ? null : assertSuccess(response);
  };

  const assertObjectsReadable = async (): Promise<void> => {
    if ((await sendRequest({ method: 'HEAD', key: READ_PROBE_KEY })).ok) return;
    assertSuccess(await sendRequest({ method: 'PUT', key: READ_PROBE_KEY }, new Uint8Array(1)));
    assertSuccess(await sendRequest({ method: 'HEAD', key: READ_PROBE_KEY }));
  };

  return {
    createUpload: async (key) => {
      const response = await sendRequest({ method: 'POST', key, query: { uploads: '' } });
      return (await parseXml(response, createdUploadSchema)).InitiateMultipartUploadResult.UploadId;
    },
    signPartUrl: ({ key, uploadId }, { partNumber, sizeBytes }, lifetimeMs) =>
      signRequest({
        method: 'PUT',
        key,
        query: { uploadId, partNumber: String(partNumber) },
        headers: { 'Content-Length': String(sizeBytes) },
        lifetimeMs,
      }),
    // One page lists 1,000 parts, which is more than the largest file has.
    listParts: async ({ key, uploadId }) => {
      const response = await sendOptionalRequest({ method: 'GET', key, query: { uploadId } });
      if (!response) return null;
      const { Part } = (await parseXml(response, partListSchema)).ListPartsResult;
      return Part.map(({ PartNumber, Size, ETag }) => ({ partNumber: PartNumber, sizeBytes: Size, etag: ETag }));
    },
    putPart: async ({ key, uploadId }, partNumber, content) => {
      const query = { uploadId, partNumber: String(partNumber) };
      const { headers } = assertSuccess(await sendRequest({ method: 'PUT', key, query }, content));
      return { partNumber, sizeBytes: content.length, etag: headers.get('ETag') ?? '' };
    },
    completeUpload: async ({ key, uploadId }, parts) => {
      const { XMLBuilder } = await import('fast-xml-parser');
      const body = new XMLBuilder().build({
        CompleteMultipartUpload: {
          Part: parts.map(({ partNumber, etag }) => ({ PartNumber: partNumber, ETag: etag })),
        },
      });
      // This operation can report its failure in the body of a response with status 200.
      await parseXml(await sendRequest({ method: 'POST', key, query: { uploadId } }, body), completedUploadSchema);
    },
    abortUpload: async ({ key, uploadId }) => {
      await sendOptionalRequest({ method: 'DELETE', key, query: { uploadId } });
    },
    putObject: async (key, content) => {
      assertSuccess(await sendRequest({ method: 'PUT', key }, content));
    },
    readObject: async (key, range) => {
      const headers = range && { Range: `bytes=${range.offset}-${range.offset + range.sizeBytes - 1}` };
      const response = await sendRequest({ method: 'GET', key }, undefined, headers);
      return Buffer.from(await assertSuccess(response).arrayBuffer());
    },
    getObjectSize: async (key) => {
      const response = await sendRequest({ method: 'HEAD', key });
      // Without s3:ListBucket, AWS responds with 403 for a missing key, as it does for invalid credentials.
      if (response.status === 403) await assertObjectsReadable();
      if (response.status === 403 || response.status === 404) return null;
      return Number(assertSuccess(response).headers.get('Content-Length'));
    },
    signDownloadUrl: (key, { fileName, mime, signedAt, lifetimeMs }) =>
      signRequest({
        method: 'GET',
        key,
        query: {
          // A page cannot clear the browser's HTTP cache at sign-out.
          'response-cache-control': 'no-store',
          'response-content-disposition': formatContentDisposition(fileName, {
            fallback: fileName.replace(/[^\w .-]/g, '_'),
          }),
          'response-content-type': INERT_MIME_PATTERN.test(mime) ? mime : GENERIC_MIME,
        },
        signedAt,
        lifetimeMs,
      }),
    deleteObject: async (key) => {
      await sendOptionalRequest({ method: 'DELETE', key });
    },
  };
}
