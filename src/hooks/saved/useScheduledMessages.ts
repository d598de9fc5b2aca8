// ─── useScheduledMessages ────────────────────────────────────────────────────
// The user's scheduled messages, and changing or cancelling one.

import type { StoredText } from '@domain/messages/mentions';
import type { ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveResultStore';
import {
  buildScheduleDeletionOperation,
  buildScheduleUpdateOperation,
  createScheduledMessagesSource,
} from '@/services/saved/scheduledMessageStore';
import { useLiveQuery } from '../common/useLiveQuery';
import { useSubmitOperation } from '../outbox/useSubmitOperation';

/** Each resolves to whether the server has applied the change yet. */
interface ScheduleOperations {
  updateSchedule: (message: ScheduledMessage, sendAt: number, content?: StoredText) => Promise<boolean>;
  cancelSchedule: (message: ScheduledMessage) => Promise<boolean>;
}

export function useScheduledMessages(): LiveResult<ScheduledMessage[]> {
  return useLiveQuery(createScheduledMessagesSource(useWorkspace().id, useSession().userId));
}

export function useScheduleOperations(): ScheduleOperations {
  const submitOperation = useSubmitOperation();
  return {
    updateSchedule: (...parameters) => submitOperation(buildScheduleUpdateOperation(...parameters)),
    cancelSchedule: (message) => submitOperation(buildScheduleDeletionOperation(message)),
  };
}
