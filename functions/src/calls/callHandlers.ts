// ─── callHandlers ────────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { joinCall } from './joinCall';
import { joinCallRoom } from './joinCallRoom';
import { declineCall, getCallCapacity, leaveCall, sendCallHeartbeat } from './participation';

export const callHandlers = {
  declineCall,
  getCallCapacity,
  joinCall,
  joinCallRoom,
  leaveCall,
  sendCallHeartbeat,
};
