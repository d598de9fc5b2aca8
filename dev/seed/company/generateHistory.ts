// ─── generateHistory ─────────────────────────────────────────────────────────
// Generates a conversation's history: exchanges on working days, some in threads, with reactions, quotes and edits.

import type { Faker } from '@faker-js/faker';
import { range, sortBy } from 'es-toolkit';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@domain/common/durations';
import { createMentionToken } from '@domain/messages/mentions';
import type { MessageSeed } from '../localBackend';
import type { Department } from './companyDirectory';

export const HISTORY_DAY_COUNT = 120;

export type DatedSeed = MessageSeed & { id: string; createdAt: number };

/** An opening message and its replies. `{{name}}` is a key of `createTemplateValues`. */
const EXCHANGES: Record<Department | 'direct', string[][]> = {
  engineering: [
    [
      'Could someone review https://example.com/pull/{{id}}? It moves {{feature}} off the old queue.',
      'Looking now.',
      'Two small comments, otherwise good to go.',
      'Merged, thanks!',
    ],
    [
      'p95 on `{{service}}` went from 180 ms to {{id}} ms after the last deploy.',
      'That lines up with the new index. Rolling back.',
      'Back to normal. I’ll write it up by {{weekday}}.',
    ],
    [
      'This fails one run in ten:\n```ts\nconst seats = await reserveSeats(sailing, { count: {{count}} });\nexpect(seats).toHaveLength({{count}}); // received 0\n```',
      'The fixture shares a sailing with the refund test.',
      'Of course it does 🤦',
    ],
    [
      '**Deploy plan for {{weekday}}**\n1. Freeze `main` at 10:00\n2. Migrate `{{service}}`\n3. Watch the {{port}} sailings for an hour',
      'I can take the second step.',
    ],
    [
      'Who owns `{{service}}` these days?',
      'We do, since the spring.',
      'Its certificate expires in {{count}} days.',
      'Renewed.',
    ],
    [
      "```sql\nSELECT port, count(*) FROM bookings\nWHERE status = 'pending' GROUP BY port;\n```\n{{port}} has {{id}} stuck bookings.",
      'Their webhook was down overnight. Replaying.',
    ],
    ['Version 4.{{count}} is out, with the fix for {{feature}}.'],
  ],
  product: [
    [
      'New flow for {{feature}}: https://example.com/designs/{{id}}',
      'Much clearer. Does it hold up with large text?',
      'It does, the summary wraps under the price.',
    ],
    [
      'Notes from {{count}} interviews in {{port}}:\n- People book on the way to the harbour\n- Nobody found {{feature}}\n- _Everyone_ takes a screenshot of the ticket',
      'The screenshot thing keeps coming up.',
      'Offline tickets move up the list, then.',
    ],
    [
      'The experiment on {{feature}} ended: conversion is up **{{count}}%**.',
      'Is that significant?',
      'Yes, on {{id}} bookings in each arm.',
      'Ship it 🚢',
    ],
    ['Can we move the review to {{weekday}}?', 'Fine by me.'],
    [
      'I’ve been thinking about {{feature}}. We treat it as a setting, but passengers meet it at the worst moment: in a queue, with one hand, on a weak signal.\n\nI’d rather choose a good default and offer the change afterwards. It costs us a week, and should remove about a fifth of the questions that support gets from {{port}}.',
      'Agreed. Could you write a one-pager?',
    ],
    ['> I booked in under a minute while parking.\nFrom a passenger in {{port}} this morning.'],
  ],
  business: [
    [
      '{{port}} Ferries signed for {{count}} years 🎉',
      'Brilliant news!',
      'When do they want to go live?',
      'Before the summer timetable.',
    ],
    [
      'We have {{count}} open tickets about {{feature}}, all from {{port}}.',
      'Is there a workaround?',
      'Signing out and in again. I’ve updated the saved reply.',
    ],
    ['Reminder: expenses are due on {{weekday}}.'],
    [
      'The draft is ready for comments: https://example.com/docs/{{id}}',
      'Read it. The second section could be half as long.',
      'Fair. Trimmed.',
    ],
    ['Can anyone join a call with {{port}} on {{weekday}} at 14:00?', 'I can.', 'Thanks, invitation sent.'],
    ['**This week**\n- {{id}} bookings\n- {{count}} refunds\n- Median first reply in 11 minutes', 'Best week so far.'],
  ],
  social: [
    ['Anyone for lunch? Thinking of the noodle place.', 'Yes please', 'Give me five minutes', '🍜'],
    ['Back from a week in {{port}}. It rained on {{count}} of the days and I’d go again tomorrow.', 'Photos, please!'],
    ['There’s cake in the kitchen 🎂', 'Was. There *was* cake.'],
    ['Quiz night is on {{weekday}}. We need {{count}} more people.', 'Count me in.', 'Only if there’s no sport round.'],
    ['Bom dia! O escritório de Lisboa está aberto ☀️', 'おはようございます！', 'صباح الخير جميعاً'],
    ['A big thank you to everyone who stayed late for {{feature}} 👏'],
  ],
  direct: [
    ['Do you have ten minutes on {{weekday}}?', 'Sure, after stand-up?', 'Perfect.'],
    ['Quick question about {{feature}}: is it still planned for this month?', 'Yes, unless {{port}} slips.'],
    ['Thanks for covering for me yesterday.', 'Any time 🙂'],
    ['Here’s the document I mentioned: https://example.com/docs/{{id}}', 'Got it, I’ll read it tonight.'],
    ['Running {{count}} minutes late, sorry!', 'No problem.'],
  ],
};

function createTemplateValues({ helpers, number }: Faker): Record<string, string> {
  return {
    id: String(number.int({ min: 400, max: 4000 })),
    count: String(number.int({ min: 2, max: 7 })),
    weekday: helpers.arrayElement(['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']),
    port: helpers.arrayElement(['Oban', 'Piraeus', 'Bergen', 'Split', 'Tallinn', 'Naples', 'Funchal']),
    service: helpers.arrayElement(['checkout', 'timetable', 'payments', 'ticket-scanner', 'fares']),
    feature: helpers.arrayElement(['seat selection', 'refunds', 'vehicle booking', 'group fares', 'delay alerts']),
  };
}

/** A working hour of a weekday, at least one day before `now`. */
function generateStartTime(faker: Faker, now: number): number {
  const dayStart = (Math.floor(now / DAY_MS) - faker.number.int({ min: 2, max: HISTORY_DAY_COUNT - 1 })) * DAY_MS;
  if ([0, 6].includes(new Date(dayStart).getUTCDay())) return generateStartTime(faker, now);
  return dayStart + faker.number.int({ min: 8 * HOUR_MS, max: 17 * HOUR_MS });
}

function generateExchange(faker: Faker, lines: string[], memberIds: string[], now: number): DatedSeed[] {
  const { helpers, datatype } = faker;
  const values = createTemplateValues(faker);
  const authorIds = helpers.arrayElements(memberIds, 2);
  const firstId = faker.string.uuid();
  const isThread = memberIds.length > 2 && lines.length > 2 && datatype.boolean(0.25);
  let createdAt = generateStartTime(faker, now);
  return lines.map((line, index) => {
    createdAt += faker.number.int({ min: MINUTE_MS / 2, max: 9 * MINUTE_MS });
    const mentions = index === 0 && /^\w/.test(line) && datatype.boolean(0.1) ? authorIds.slice(1) : [];
    return {
      id: index === 0 ? firstId : faker.string.uuid(),
      authorId: authorIds[index % authorIds.length] ?? '',
      text: [...mentions.map((userId) => createMentionToken(userId)), helpers.mustache(line, values)].join(' '),
      mentions,
      createdAt,
      parentId: isThread && index > 0 ? firstId : null,
      quotedId: !isThread && index === 2 && datatype.boolean(0.15) ? firstId : null,
      editedAt: datatype.boolean(0.03) ? createdAt : null,
      reactions: Object.fromEntries(
        helpers
          .arrayElements(['👍', '🎉', '👀', '❤️', '😂', '✅'], datatype.boolean(0.2) ? { min: 1, max: 3 } : 0)
          .map((emoji) => [emoji, helpers.arrayElements(memberIds, { min: 1, max: 5 })]),
      ),
    };
  });
}

/** Oldest first. */
export function generateHistory(
  faker: Faker,
  subject: keyof typeof EXCHANGES,
  { memberIds, exchangeCount, now }: { memberIds: string[]; exchangeCount: number; now: number },
): DatedSeed[] {
  const seeds = range(exchangeCount).flatMap(() =>
    generateExchange(faker, faker.helpers.arrayElement(EXCHANGES[subject]), memberIds, now),
  );
  return sortBy(seeds, ['createdAt']);
}
