// ─── transcription ───────────────────────────────────────────────────────────
// Converts participants' audio chunks into a transcript, and charges each transcribed second of the call once.

import { difference, range } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { isUserInCall, type Call, type CallKey } from '@domain/calls/call';
import type { CollectionPath } from '@domain/common/documents';
import { MINUTE_MS, SECOND_MS } from '@domain/common/durations';
import { DomainError } from '@domain/common/errors';
import {
  getMeetingNotesPath,
  getTranscriptSegmentsPath,
  RECAP_SOURCE_ID,
  type MeetingNotes,
  type TranscriptSegment,
} from '@domain/notes/meetingNotes';
import { MAX_CHUNK_AGE_MS, MAX_CHUNK_DURATION_MS } from '@domain/notes/notesCallables';
import { spendTranscriptionSeconds, type ChargeResult } from '../billing/balances';
import { getCallReference } from '../calls/callAccess';
import type { CallableHandler } from '../common/callable';
import { getCollection, requireData } from '../common/collections';
import type { Dependencies } from '../common/dependencies';
import { consumeRateLimit } from '../common/rateLimit';
import { getUsageReference } from '../common/usage';
import { loadJoinedCall, loadNotes, updateNotes } from './notesStore';
import { handleNotesChange } from './postNotes';

const CHUNK_RATE_LIMIT = { name: 'transcribeChunk', maxAttemptCount: 40, windowMs: MINUTE_MS };
/** Exceeds a chunk's maximum duration, age and processing time together. */
const MAX_LEDGER_LENGTH = 180;

/** The latest seconds of a call that were charged, in epoch seconds. No client reads it. */
interface TranscriptionLedger {
  id: string;
  chargedSeconds: number[];
}

function getLedgersPath(key: CallKey): CollectionPath<TranscriptionLedger> {
  return `${getMeetingNotesPath(key)}/${key.callId}/transcriptionLedgers`;
}

export const setTranscription: CallableHandler<'setTranscription'> = async ({ isEnabled, ...key }, context) => {
  const { firestore, clock, transcriber, caller } = context;
  if (!isUserInCall(await loadJoinedCall(context, key), caller.userId))
    throw new DomainError('call-participant-required', `userId ${caller.userId} has left callId ${key.callId}`);
  if (isEnabled) {
    transcriber.assertConfigured();
    const usage = requireData(await getUsageReference(firestore, key.workspaceId).get());
    if (usage.transcriptionSeconds === 0) throw new DomainError('transcription-exhausted');
  }
  await updateNotes(firestore, key, ({ transcriptionStatus }) => {
    if (isEnabled === (transcriptionStatus === 'on')) return null;
    return isEnabled
      ? { transcriptionStatus: 'on', transcriptionStarterId: caller.userId, transcriptionStoppedAt: null }
      : { transcriptionStatus: 'off', transcriptionStoppedAt: clock.getTime() };
  });
};

/** A client sends its last chunk after transcription is turned off or the call ends. */
function isAcceptingChunks(call: Call, notes: MeetingNotes, time: number): boolean {
  const isRecent = (stopTime: number | null): boolean => stopTime !== null && time - stopTime <= MAX_CHUNK_AGE_MS;
  return (
    (call.endedAt === null || isRecent(call.endedAt)) &&
    (notes.transcriptionStatus === 'on' || isRecent(notes.transcriptionStoppedAt))
  );
}

/** Stores `segment`, and returns how many of its seconds no earlier segment has covered. */
function insertSegment(
  firestore: Firestore,
  key: CallKey,
  segment: TranscriptSegment,
  endedAt: number,
): Promise<number> {
  const segmentReference = getCollection(firestore, getTranscriptSegmentsPath(key)).doc(segment.id);
  const ledgerReference = getCollection(firestore, getLedgersPath(key)).doc(key.callId);
  const seconds = range(Math.floor(segment.startedAt / SECOND_MS), Math.floor(endedAt / SECOND_MS));
  return firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(segmentReference)).exists) return 0;
    const previousSeconds = (await transaction.get(ledgerReference)).data()?.chargedSeconds ?? [];
    const newSeconds = difference(seconds, previousSeconds);
    const chargedSeconds = [...previousSeconds, ...newSeconds].slice(-MAX_LEDGER_LENGTH);
    transaction.create(segmentReference, segment);
    if (newSeconds.length > 0) transaction.set(ledgerReference, { id: key.callId, chargedSeconds });
    return newSeconds.length;
  });
}

async function chargeSegment(
  dependencies: Dependencies,
  key: CallKey,
  segmentId: string,
  durationSec: number,
): Promise<void> {
  const chargeKey = { workspaceId: key.workspaceId, chargeId: `transcription:${key.callId}:${segmentId}` };
  const { chargedAmount, remainingAmount } = await spendTranscriptionSeconds(
    dependencies,
    chargeKey,
    durationSec,
  ).catch((error: unknown): ChargeResult => {
    // Another call of the workspace has spent the remaining balance.
    if (error instanceof DomainError && error.code === 'transcription-exhausted')
      return { chargedAmount: 0, remainingAmount: 0 };
    throw error;
  });
  await updateNotes(dependencies.firestore, key, ({ transcribedSeconds }) => ({
    transcribedSeconds: transcribedSeconds + chargedAmount,
    ...(remainingAmount === 0 && { transcriptionStatus: 'exhausted', transcriptionStoppedAt: null }),
  }));
}

/** Ignores a chunk that arrives while transcription is off, and charges nothing for one without speech. */
export const transcribeChunk: CallableHandler<'transcribeChunk'> = async (
  { chunkId, audio, mime, ageMs, ...key },
  context,
) => {
  const { firestore, clock, transcriber, caller } = context;
  const receivedAt = clock.getTime();
  const [call, notes] = await Promise.all([loadJoinedCall(context, key), loadNotes(firestore, key)]);
  if (!isAcceptingChunks(call, notes, receivedAt)) return;
  await consumeRateLimit(context, CHUNK_RATE_LIMIT, caller.userId);
  const { text, durationMs } = await transcriber.transcribeAudio(
    new Blob([Buffer.from(audio, 'base64')], { type: mime }),
  );
  if (durationMs > MAX_CHUNK_DURATION_MS)
    throw new DomainError('invalid-request', `audio has durationMs ${durationMs}, above ${MAX_CHUNK_DURATION_MS}`);
  if (text === '') return;

  const endedAt = receivedAt - ageMs;
  const segment = { id: chunkId, speakerId: caller.userId, text, startedAt: endedAt - durationMs };
  const newSecondCount = await insertSegment(firestore, key, segment, endedAt);
  if (newSecondCount > 0) await chargeSegment(context, key, segment.id, newSecondCount);
  // The end of the call indexes the segments that were stored before it.
  if (requireData(await getCallReference(firestore, key).get()).endedAt === null) return;
  await handleNotesChange(context, key, {
    sourceId: RECAP_SOURCE_ID,
    userId: caller.userId,
    segmentTime: segment.startedAt,
  });
};
