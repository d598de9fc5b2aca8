// ─── callCallables ───────────────────────────────────────────────────────────
// The contracts for joining, staying in and leaving a call.

import { idSchema } from '../common/validation';
import { conversationKeySchema } from '../conversations/conversationCallables';

export const callKeySchema = conversationKeySchema.extend({ callId: idSchema });
