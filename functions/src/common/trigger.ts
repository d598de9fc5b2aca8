// ─── trigger ─────────────────────────────────────────────────────────────────
// The declaration of a Firestore trigger, and which of its events reach the handler.

import { isEqual } from 'es-toolkit';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { ParamsOf } from 'firebase-functions';
import { error as logError } from 'firebase-functions/logger';
import type { MemoryOption } from 'firebase-functions/options';
import { HOUR_MS } from '@domain/common/durations';
import type { Dependencies } from './dependencies';

/** Eventarc retries a failing event for 24 hours, then drops it without logging an error. */
export const MAX_EVENT_AGE_MS = 20 * HOUR_MS;

export interface FunctionResources {
  /** Without the secrets, a function receives only `auth`, `clock` and `firestore`. */
  hasSecrets: boolean;
  maxInstances?: number;
  memory?: MemoryOption;
  timeoutSeconds?: number;
  concurrency?: number;
}

export interface EventSnapshot extends Pick<DocumentSnapshot, 'id' | 'exists' | 'data'> {
  get: (fieldPath: string) => unknown;
}

export interface DocumentChange<Params = Record<string, string>> {
  params: Params;
  before: EventSnapshot | undefined;
  after: EventSnapshot | undefined;
}

export interface Trigger<Document extends string = string> extends FunctionResources {
  document: Document;
  eventType: 'write' | 'update' | 'delete';
  /** An update that leaves this field unchanged is ignored. */
  watchedField?: string;
  /** Otherwise an event waits until the migrations have finished. */
  isActiveDuringMigration?: boolean;
  handleChange: (dependencies: Dependencies, change: DocumentChange<ParamsOf<Document>>) => Promise<unknown>;
}

/** Infers the type of `params` from `document`. */
export function defineTrigger<Document extends string>(trigger: Trigger<Document>): Trigger {
  return trigger as unknown as Trigger;
}

export function isRelevantChange({ watchedField }: Trigger, { before, after }: DocumentChange): boolean {
  if (watchedField === undefined || !before?.exists || !after?.exists) return true;
  return !isEqual(before.get(watchedField), after.get(watchedField));
}

/** A rejection makes the platform deliver the event again, until it is older than MAX_EVENT_AGE_MS. */
export async function runTrigger(
  dependencies: Dependencies,
  trigger: Trigger,
  change: DocumentChange,
  eventTime: number,
): Promise<void> {
  if (!isRelevantChange(trigger, change)) return;
  const ageMs = dependencies.clock.getTime() - eventTime;
  if (ageMs > MAX_EVENT_AGE_MS) logError(`Dropped an event of ${trigger.document}`, { ...change.params, ageMs });
  else await trigger.handleChange(dependencies, change);
}
