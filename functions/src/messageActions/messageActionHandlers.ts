// ─── messageActionHandlers ───────────────────────────────────────────────────
// The handlers of this area's callables.

import { createForwardedMessage } from './createForwardedMessage';
import { setMessagePinned } from './setMessagePinned';
import { setReaction } from './setReaction';

export const messageActionHandlers = {
  createForwardedMessage,
  setMessagePinned,
  setReaction,
};
