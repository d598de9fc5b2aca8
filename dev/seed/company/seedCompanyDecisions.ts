// ─── seedCompanyDecisions ────────────────────────────────────────────────────
// The company's decisions, its team tasks and a reviewed meeting.

import { convertToCalendarDate } from '@domain/common/calendarDates';
import { DAY_MS, MINUTE_MS } from '@domain/common/durations';
import { getCollection, requireData } from '@functions/common/collections';
import { getCallReference } from '@functions/calls/callAccess';
import { handleMessageChange } from '@functions/derivedData/messageTrigger';
import { finalizeCallNotes } from '@functions/notes/postNotes';
import { getRecordsPath, updateRecordEntry } from '@functions/search/recordIndex';
import { handleTaskChange } from '@functions/tasks/taskTrigger';
import {
  advanceCallTime,
  joinSimulatedParticipant,
  removeSimulatedParticipants,
} from '../../calls/simulatedParticipants';
import type { LocalBackend } from '../localBackend';
import { findMessageKey, insertDecision } from '../seedDecisions';
import { getSeededLineId, insertNoteSection } from '../seedMeetingNotes';
import { insertTask } from '../seedTasks';
import type { Company } from './companyDirectory';

const TEAM_TASKS = [
  { channel: 'incidents', title: 'Raise the connection pool limit', ownerIndex: 3, dayOffset: -1 },
  { channel: 'incidents', title: 'Write up the Bergen checkout incident', ownerIndex: 3, dayOffset: 2 },
  { channel: 'design', title: 'Export the summer hero in both themes', ownerIndex: 2, dayOffset: 1 },
  { channel: 'launch', title: 'Brief the Oban ticket office', ownerIndex: 5, dayOffset: 4 },
  { channel: 'launch', title: 'Send the weekly booking figures', ownerIndex: 4, dayOffset: 5, recurrence: 'weekly' },
] as const;

async function seedMeeting(backend: LocalBackend, { maya, tomas, noor, getChannel }: Company): Promise<void> {
  const { dependencies } = backend;
  const channel = getChannel('engineering');
  for (const account of [tomas, noor]) await backend.callFunction(account, 'joinChannel', channel);
  const key = await joinSimulatedParticipant(backend, maya, channel, 'video');
  for (const account of [tomas, noor]) await joinSimulatedParticipant(backend, account, channel);
  await advanceCallTime(backend, key, 14 * MINUTE_MS);
  await backend.callFunction(maya, 'setMeetingTitle', { ...key, title: 'Stand-up' });
  await insertNoteSection(backend, key, maya, 'Decided: we ship on Friday\n- Tomas will update the pricing page today');
  await removeSimulatedParticipants(backend, key);
  await backend.callFunction(maya, 'reviewMeeting', {
    ...key,
    decisions: [{ lineId: getSeededLineId(maya, 0), statement: 'We ship on Friday' }],
    tasks: [
      {
        lineId: getSeededLineId(maya, 1),
        title: 'Update the pricing page',
        ownerId: tomas.userId,
        dueAt: convertToCalendarDate(Date.now()),
      },
    ],
  });
  await finalizeCallNotes(dependencies, requireData(await getCallReference(dependencies.firestore, key).get()));
  for (const after of (await backend.listMessages(channel)).filter(({ origin }) => origin === 'system'))
    await handleMessageChange(dependencies, { ...channel, before: null, after });
}

/** Derives its data itself, since the history is seeded without triggers. */
export async function seedCompanyDecisions(backend: LocalBackend, company: Company): Promise<void> {
  const { maya, workspaceId, getChannel, getPerson } = company;
  for (const [channel, excerpt, statement] of [
    ['launch', 'Season tickets get two months free', 'Season tickets get two months free'],
    ['incidents', 'the pool was exhausted. ', 'Deploys are frozen until the pool is fixed'],
    ['design', 'My favourite, at full size', 'The summer page uses the evening picture'],
  ] as const)
    await insertDecision(backend, maya, await findMessageKey(backend, getChannel(channel), excerpt), statement);
  for (const { channel, ownerIndex, dayOffset, ...fields } of TEAM_TASKS) {
    const dueAt = convertToCalendarDate(Date.now()) + dayOffset * DAY_MS;
    await insertTask(backend, maya, {
      ...fields,
      workspaceId,
      dueAt,
      ownerId: getPerson(ownerIndex).userId,
      source: getChannel(channel),
    });
  }
  await seedMeeting(backend, company);

  const { dependencies } = backend;
  for (const type of ['decision', 'task'] as const) {
    for (const snapshot of (await getCollection(dependencies.firestore, getRecordsPath(workspaceId, type)).get())
      .docs) {
      const record = snapshot.data();
      await updateRecordEntry(dependencies.firestore, record);
      if ('title' in record) await handleTaskChange(dependencies, null, record);
    }
  }
}
