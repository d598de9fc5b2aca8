import { MAX_CUSTOM_EMOJI_COUNT, MAX_EMOJI_NAME_LENGTH, MAX_EMOJI_SOURCE_BYTES } from '@domain/emoji/customEmoji';
import { formatFileSize } from '@domain/media/formatMedia';
import {
  MAX_POLL_OPTION_COUNT,
  MAX_POLL_OPTION_LENGTH,
  MAX_POLL_QUESTION_LENGTH,
  MIN_POLL_OPTION_COUNT,
} from '@domain/polls/poll';
import { MAX_SCHEDULE_DAY_COUNT } from '@domain/scheduled/scheduledMessage';
import {
  MAX_GROUP_DESCRIPTION_LENGTH,
  MAX_GROUP_HANDLE_LENGTH,
  MAX_GROUP_MEMBER_COUNT,
  MAX_USER_GROUP_COUNT,
} from '@domain/userGroups/userGroup';

export const composerErrors = {
  'mention-ambiguous': 'More than one person here is called {{name}}. Choose the one you mean.',
  'mention-everyone-denied': 'You can’t use @channel or @here in this conversation.',
  'group-handle-invalid': `Use up to ${MAX_GROUP_HANDLE_LENGTH} letters from a to z and digits, with hyphens between words.`,
  'group-handle-taken': 'That name is already in use.',
  'group-description-length': `A description can have up to ${MAX_GROUP_DESCRIPTION_LENGTH} characters.`,
  'group-member-limit': `A group can have up to ${MAX_GROUP_MEMBER_COUNT} people.`,
  'group-limit': `A workspace can have up to ${MAX_USER_GROUP_COUNT} groups.`,
  'emoji-name-invalid': `Use up to ${MAX_EMOJI_NAME_LENGTH} letters from a to z, digits, hyphens and underscores.`,
  'emoji-name-taken': 'An emoji already has that name.',
  'emoji-image-invalid': `Choose a PNG, JPEG, GIF or WebP picture of up to ${formatFileSize(MAX_EMOJI_SOURCE_BYTES)}.`,
  'emoji-limit': `A workspace can have up to ${MAX_CUSTOM_EMOJI_COUNT.toLocaleString('en')} emoji of its own.`,
  'emoji-unknown': 'This workspace doesn’t have that emoji.',
  'poll-question-length': `Ask a question of up to ${MAX_POLL_QUESTION_LENGTH} characters.`,
  'poll-option-length': `An option can have up to ${MAX_POLL_OPTION_LENGTH} characters.`,
  'poll-option-count': `A poll needs ${MIN_POLL_OPTION_COUNT} to ${MAX_POLL_OPTION_COUNT} options.`,
  'poll-option-duplicate': 'Two options are the same.',
  'schedule-too-far': `You can schedule up to ${MAX_SCHEDULE_DAY_COUNT} days ahead.`,
  'schedule-settled': 'This message has already been sent or cancelled.',
  'command-unknown': '/{{name}} isn’t a command, so nothing was sent.',
  'command-not-schedulable': 'A command can’t be sent later.',
  'reminder-repeating': 'A reminder can’t repeat. For something regular, make a repeating task with /task.',
  'command-channel-only': 'That command works only in a channel.',
  'reminder-unreadable': 'Say what and when, such as /remind me to call Bo tomorrow at 10.',
  'reminder-self-only': 'You can only remind yourself. To reach others at a set time, use Send later.',
  'invite-unreadable': 'Name the people with @, such as /invite @Ana Lee.',
  'general-not-leavable': 'Everyone stays in #general.',
};
