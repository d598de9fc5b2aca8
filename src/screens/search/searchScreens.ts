// ─── searchScreens ───────────────────────────────────────────────────────────
// Both search screens as one lazy chunk. With two chunks, Metro would move their shared code into the initial script.

export { ConversationSearchScreen } from './ConversationSearchScreen';
export { WorkspaceSearchScreen } from './WorkspaceSearchScreen';
