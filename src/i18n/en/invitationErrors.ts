import { MAX_POSTER_COUNT } from '@domain/conversations/conversation';
import {
  MAX_INVITATION_CHANNEL_COUNT,
  MAX_INVITED_ADDRESS_COUNT,
  MAX_INVITE_DOMAIN_COUNT,
} from '@domain/workspaces/inviteCode';
import { MAX_WORKSPACE_MEMBER_COUNT } from '@domain/workspaces/workspace';

export const invitationErrors = {
  'guest-channel-required': 'Choose at least one channel for a guest.',
  'guest-general-channel': 'Guests can’t be in #general.',
  'guest-manager-required': 'Only an admin or the channel’s creator can add a guest.',
  'invitation-address-required': 'Enter at least one email address.',
  'invitation-channel-limit': `Choose up to ${MAX_INVITATION_CHANNEL_COUNT} channels.`,
  'invitation-limit': `Invite up to ${MAX_INVITED_ADDRESS_COUNT} addresses at a time.`,
  'invite-domain-invalid': `Enter up to ${MAX_INVITE_DOMAIN_COUNT} domains, such as example.com.`,
  'invite-domain-mismatch': 'This invite is only for addresses at {{domains}}. Sign in with one of those.',
  'invite-email-mismatch': 'This invitation is for {{email}}. Sign in with that address.',
  'invite-email-unverified': 'Verify your email address to use this invite.',
  'invite-use-count': `Enter a whole number from 1 to ${MAX_WORKSPACE_MEMBER_COUNT}, or leave it empty.`,
  'invite-used': 'This invite has been used up. Ask an admin for a new one.',
  'poster-limit': `Choose up to ${MAX_POSTER_COUNT} people who can post.`,
  'poster-required': 'Only chosen people post here. You can react and reply in threads.',
};
