// ─── conversationHandlers ────────────────────────────────────────────────────
// The handlers of this area's callables.

import {
  addChannelMembers,
  createChannel,
  joinChannel,
  leaveChannel,
  listRestorableChannels,
  removeChannelMember,
  restoreChannel,
  setChannelArchived,
  setChannelPolicy,
  updateChannel,
} from './channels';
import { openDirectConversation } from './directConversations';

export const conversationHandlers = {
  addChannelMembers,
  createChannel,
  joinChannel,
  leaveChannel,
  listRestorableChannels,
  openDirectConversation,
  removeChannelMember,
  restoreChannel,
  setChannelArchived,
  setChannelPolicy,
  updateChannel,
};
