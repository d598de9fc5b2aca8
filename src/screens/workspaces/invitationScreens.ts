// ─── invitationScreens ───────────────────────────────────────────────────────
// The screens for inviting people, as one lazy chunk.

export { DefaultChannelsScreen } from './DefaultChannelsScreen';
export { GuestAccessScreen } from './GuestAccessScreen';
export { InvitationListScreen } from './InvitationListScreen';
export { InvitesScreen } from './InvitesScreen';
export { NewInvitationsScreen } from './NewInvitationsScreen';
