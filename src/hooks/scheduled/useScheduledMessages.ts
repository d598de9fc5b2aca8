// ─── useScheduledMessages ────────────────────────────────────────────────────
// The user's scheduled messages, and changing or cancelling one.

import { noop } from 'es-toolkit';
import type { StoredText } from '@domain/messages/mentions';
import type { ScheduledMessage } from '@domain/scheduled/scheduledMessage';
import { useSession } from '@/context/ServicesContext';
import { useWorkspace } from '@/context/WorkspaceContext';
import type { LiveResult } from '@/services/common/liveQueries';
import { callFunction } from '@/services/common/requests';
import {
  createScheduledMessagesSource,
  deleteScheduledMessage,
  updateScheduledMessage,
} from '@/services/scheduled/scheduledMessageStore';
import { useLiveQuery } from '../common/useLiveQuery';

interface ScheduleOperations {
  updateSchedule: (message: ScheduledMessage, sendAt: number, content?: StoredText) => Promise<void>;
  cancelSchedule: (message: ScheduledMessage) => Promise<void>;
}

export function useScheduledMessages(): LiveResult<ScheduledMessage[]> {
  return useLiveQuery(createScheduledMessagesSource(useWorkspace().id, useSession().userId));
}

export function useScheduleOperations(): ScheduleOperations {
  const { firebase } = useSession();
  return {
    updateSchedule: (...parameters) => updateScheduledMessage(firebase, ...parameters),
    cancelSchedule: async (message) => {
      await deleteScheduledMessage(firebase, message);
      // After a failure, the cleanup of abandoned uploads frees the file within a day.
      for (const attachmentId of message.attachmentIds)
        await callFunction(firebase, 'cancelUpload', { workspaceId: message.workspaceId, attachmentId }).catch(noop);
    },
  };
}
