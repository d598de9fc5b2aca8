// ─── poll ────────────────────────────────────────────────────────────────────
// A poll is a message whose text is the question. A voter writes their own vote, and a function copies it to the message.

import { uniq } from 'es-toolkit';
import * as z from '../common/zod';
import type { CallableContracts } from '../common/contract';
import type { CollectionPath } from '../common/documents';
import { foldText } from '../common/text';
import { createLineSchema, idSchema } from '../common/validation';
import { getMessagesPath, type Message, type MessageKey } from '../messages/message';
import { messageKeySchema } from '../messages/messageActionCallables';

export const MAX_POLL_QUESTION_LENGTH = 300;
export const MAX_POLL_OPTION_LENGTH = 100;
export const MIN_POLL_OPTION_COUNT = 2;
export const MAX_POLL_OPTION_COUNT = 10;

export interface PollVote {
  /** The voter's user id. */
  id: string;
  /** Empty once the vote is withdrawn. */
  optionIndexes: number[];
}

export function getPollVotesPath(key: MessageKey): CollectionPath<PollVote> {
  return `${getMessagesPath(key)}/${key.messageId}/pollVotes`;
}

/** The voters' ids for each option. */
export function listOptionVoterIds({ poll, votes }: Pick<Message<'poll'>, 'poll' | 'votes'>): string[][] {
  return poll.options.map((_option, index) => Object.keys(votes).filter((userId) => votes[userId]?.includes(index)));
}

export const pollSchema = z.object({
  question: createLineSchema(1, MAX_POLL_QUESTION_LENGTH, 'poll-question-length'),
  options: z
    .array(createLineSchema(0, MAX_POLL_OPTION_LENGTH, 'poll-option-length'))
    .max(MAX_POLL_OPTION_COUNT, 'poll-option-count')
    .overwrite((options) => options.filter((option) => option !== ''))
    .min(MIN_POLL_OPTION_COUNT, 'poll-option-count')
    .refine((options) => uniq(options.map(foldText)).length === options.length, 'poll-option-duplicate'),
  isMultipleChoice: z.boolean(),
});

export type PollDraft = z.input<typeof pollSchema>;

/** Reads `"Question" "A" "B"`, `Question | A | B`, or one part on each line. */
export function parsePollArguments(text: string): PollDraft {
  const isQuoted = /^(?:["“][^"“”]*["”]\s*)+$/.test(text);
  const parts = isQuoted
    ? (text.match(/["“][^"“”]*["”]/g) ?? []).map((part) => part.slice(1, -1))
    : text.split(/[|\n]/);
  const [question = '', ...options] = parts.map((part) => part.trim().replace(/^- /, '')).filter(Boolean);
  return { question, options, isMultipleChoice: false };
}

export const pollCallables = {
  /** The client chooses `messageId`, so that a repeated call creates one poll. */
  createPoll: {
    access: 'postMessages',
    request: messageKeySchema.extend({ ...pollSchema.shape, parentId: idSchema.nullable() }),
    response: z.void(),
  },
  closePoll: { access: 'postMessages', request: messageKeySchema, response: z.void() },
} as const satisfies CallableContracts;
