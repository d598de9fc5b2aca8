// ─── callPush ────────────────────────────────────────────────────────────────
// The text of the pushes for an incoming and a missed call.

import type { PushMessage } from '../notifications/push';
import type { CallKind } from './callSummaries';

export function formatCallPush(
  event: 'Incoming' | 'Missed',
  kind: CallKind,
  callerName: string,
): Pick<PushMessage, 'title' | 'body'> {
  return { title: callerName, body: `📞 ${event} ${kind} call` };
}
