// ─── requestInference ────────────────────────────────────────────────────────
// One request to a model server that the operator runs.

import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';
import { DomainError, type ErrorCode } from '@domain/common/errors';

/** whisper.cpp reports a failure in this form, with status 200. */
const errorBodySchema = z.object({ error: z.string() });

interface InferenceRequest<Result> {
  url: string;
  authorization: string | undefined;
  /** Its type sets the Content-Type header. */
  body: Blob | FormData;
  timeoutMs: number;
  responseSchema: z.ZodType<Result>;
  errorCode: ErrorCode;
}

/** Throws `errorCode` for every failure. The cause is only logged, since it can name an internal host. */
export async function requestInference<Result>(request: InferenceRequest<Result>): Promise<Result> {
  const { url, authorization, body, timeoutMs, responseSchema, errorCode } = request;
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: authorization ? { Authorization: authorization } : {},
      body,
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) throw new Error(`Status ${response.status}: ${await response.text()}`);
    const responseBody: unknown = await response.json();
    const errorBody = errorBodySchema.safeParse(responseBody).data;
    if (errorBody) throw new Error(errorBody.error);
    return responseSchema.parse(responseBody);
  } catch (error) {
    logError(errorCode, error);
    throw new DomainError(errorCode, 'The request to the model server failed');
  }
}
