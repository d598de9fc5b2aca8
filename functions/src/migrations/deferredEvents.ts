// ─── deferredEvents ──────────────────────────────────────────────────────────
// Holds trigger events back while a migration is pending. The platform redelivers a rejected event, and one that is
// about to expire is stored as a job, so a migration of any duration loses none.

import { get } from 'es-toolkit/compat';
import type { DocumentData } from 'firebase-admin/firestore';
import { HOUR_MS } from '@domain/common/durations';
import { hashText } from '../common/crypto';
import type { Dependencies } from '../common/dependencies';
import {
  isRelevantChange,
  MAX_EVENT_AGE_MS,
  runTrigger,
  type DocumentChange,
  type EventSnapshot,
  type Trigger,
} from '../common/trigger';
import { enqueueJob, type JobDefinition } from '../jobs/jobStore';
import { assertMigrated, isMigrated } from './migrationJob';

/** The margin exceeds the platform's longest retry delay, so no rejected event is next delivered after its expiry. */
const DEFERRAL_AGE_MS = MAX_EVENT_AGE_MS - HOUR_MS;

type StoredSnapshot = { id: string; data: DocumentData | null } | null;

interface DeferredEvent {
  triggerName: string;
  params: DocumentChange['params'];
  before: StoredSnapshot;
  after: StoredSnapshot;
}

interface TriggerEvent {
  id: string;
  time: number;
  triggerName: string;
  change: DocumentChange;
}

function serializeSnapshot(snapshot: EventSnapshot | undefined): StoredSnapshot {
  return snapshot ? { id: snapshot.id, data: snapshot.data() ?? null } : null;
}

function deserializeSnapshot(snapshot: StoredSnapshot): EventSnapshot | undefined {
  if (!snapshot) return undefined;
  const { id, data } = snapshot;
  return { id, exists: data !== null, data: () => data ?? undefined, get: (path: string): unknown => get(data, path) };
}

export function createDeferredEventJob(triggers: Record<string, Trigger>): JobDefinition<DeferredEvent> {
  return {
    kind: 'deferredEvent',
    runStep: async (dependencies, { triggerName, params, before, after }) => {
      const change = { params, before: deserializeSnapshot(before), after: deserializeSnapshot(after) };
      await triggers[triggerName]?.handleChange(dependencies, change);
      return { nextCursor: null };
    },
  };
}

/** Runs `trigger` unless a migration is pending. Then it rejects, or stores an event older than DEFERRAL_AGE_MS. */
export async function deliverEvent(
  dependencies: Dependencies,
  trigger: Trigger,
  { id, time, triggerName, change }: TriggerEvent,
): Promise<void> {
  const { firestore, clock } = dependencies;
  if (!trigger.isActiveDuringMigration && isRelevantChange(trigger, change)) {
    if (clock.getTime() - time > DEFERRAL_AGE_MS && !(await isMigrated(firestore))) {
      const { params, before, after } = change;
      const cursor = { triggerName, params, before: serializeSnapshot(before), after: serializeSnapshot(after) };
      const job = createDeferredEventJob({ [triggerName]: trigger });
      return firestore.runTransaction((transaction) =>
        Promise.resolve(enqueueJob(dependencies, transaction, job, hashText(`${triggerName}:${id}`), cursor)),
      );
    }
    await assertMigrated(firestore);
  }
  return runTrigger(dependencies, trigger, change, time);
}
