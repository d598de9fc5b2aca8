// ─── useAdjacentConversationId ───────────────────────────────────────────────
// The id of the conversation in the pane beside the list. It is null in the phone layout.

import { createContext, use } from 'react';

export const AdjacentConversationContext = createContext<string | null>(null);

export function useAdjacentConversationId(): string | null {
  return use(AdjacentConversationContext);
}
