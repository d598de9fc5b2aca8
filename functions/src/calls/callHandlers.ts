// ─── callHandlers ────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { joinCall } from './joinCall';
import { joinCallRoom } from './joinCallRoom';
import { getCallCapacity, leaveCall, sendCallHeartbeat } from './participation';
import { declineCall, ringCallMember } from './ringing';

export const callHandlers = {
  declineCall,
  getCallCapacity,
  joinCall,
  joinCallRoom,
  leaveCall,
  ringCallMember,
  sendCallHeartbeat,
};
