// ─── TimelineContext ────────────────────────────────────────────────────────
// The timeline that a message is rendered in. It is null elsewhere, as in a list of saved messages.

import { createContext } from 'react';
import type { MessageTimeline } from '@/services/messages/messageTimeline';

export const TimelineContext = createContext<MessageTimeline | null>(null);

/** Notifies the enclosing list that the user is expanding a row, so that it does not follow its end. */
export const RowExpansionContext = createContext<(() => void) | null>(null);
