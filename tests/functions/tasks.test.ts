import { randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { DAY_MS } from '@domain/common/durations';
import { getNotificationsPath } from '@domain/notifications/notification';
import { getPresencePath } from '@domain/people/presence';
import { getTasksPath } from '@domain/tasks/task';
import { getMembersPath } from '@domain/workspaces/workspace';
import { insertTask } from '@dev/seed/seedTasks';
import { createTeam } from '@dev/seed/team';
import { announceDueTasks } from '@functions/tasks/announceDueTasks';
import { returnOpenTasks } from '@functions/tasks/returnOpenTasks';
import { handleTaskChange } from '@functions/tasks/taskTrigger';
import { advanceClock, backend, clock, getOutcome, listDocuments, readDocument } from '../support/functions';
import { FORMAT_1, loadMigratedFormat1 } from '../support/format1';
import { registerTestDevice } from '../support/push';

const { dependencies } = backend;
const DUE_AT = Date.parse('2021-03-15');

const readTask = ({ workspaceId, taskId }) => readDocument(getTasksPath(workspaceId), taskId);
const updateTask = (caller, key, changes) => backend.callFunction(caller, 'updateTask', { ...key, changes });

/** Runs `writeTask`, then the trigger twice. Returns a function that delivers the same event again. */
async function processWrite(key, writeTask = async () => {}) {
  const before = (await readTask(key)) ?? null;
  await writeTask();
  const after = (await readTask(key)) ?? null;
  const deliverEvent = () => handleTaskChange(dependencies, before, after);
  await deliverEvent();
  await deliverEvent();
  return deliverEvent;
}

async function listEvents(workspaceId, { userId }) {
  const notifications = await listDocuments(getNotificationsPath(workspaceId, userId));
  return notifications.map(({ event, title }) => `${event}: ${title}`).sort();
}

test('creation checks its fields, owner and source, and a repeated call creates one task', async () => {
  const { ana, bo, workspaceId, general } = await createTeam(backend);
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [], { isPublic: false });
  const [privateId] = await backend.insertMessages(hiring, [{ authorId: bo.userId, text: 'Salary' }]);
  const [deletedId] = await backend.insertMessages(general, [{ authorId: bo.userId, text: '', deletedAt: 1 }]);
  const taskId = randomUUID();
  const createTask = (fields, source = null, caller = ana) =>
    getOutcome(
      backend.callFunction(caller, 'createTask', {
        workspaceId,
        taskId,
        source,
        fields: { title: 'Review', ownerId: ana.userId, dueAt: null, status: 'open', ...fields },
      }),
    );
  expect(await createTask({ title: ' ' })).toBe('task-title-length');
  expect(await createTask({ title: 'x'.repeat(201) })).toBe('task-title-length');
  expect(await createTask({ ownerId: undefined })).toBe('task-owner-required');
  expect(await createTask({ ownerId: 'unknown' })).toBe('member-not-found');
  expect(await createTask({ dueAt: 0 })).toBe('task-due-date-range');
  expect(await createTask({ dueAt: DUE_AT + 1 })).toBe('invalid-request');
  expect(await createTask({}, { ...hiring, messageId: privateId }, bo)).toBe('not-found');
  expect(await createTask({}, { ...general, messageId: deletedId })).toBe('message-deleted');

  expect([await createTask({}), await createTask({ title: 'Retried' })]).toEqual(['ok', 'ok']);
  expect(await createTask({ title: 'Overwritten' }, null, bo)).toBe('not-found');
  expect(await listDocuments(getTasksPath(workspaceId))).toMatchObject([{ title: 'Retried' }]);
});

test('only the creator and the current owner edit and delete', async () => {
  const { ana, bo, cy, dee, workspaceId } = await createTeam(backend);
  const key = await insertTask(backend, bo, { workspaceId, title: 'Review', ownerId: cy.userId, dueAt: DUE_AT });
  const deleteTask = (caller) => getOutcome(backend.callFunction(caller, 'deleteTask', key));
  expect(await getOutcome(updateTask(ana, key, { title: 'By an admin' }))).toBe('not-found');
  expect(await getOutcome(updateTask(bo, key, { title: 'x'.repeat(201) }))).toBe('task-title-length');
  expect(await getOutcome(updateTask(bo, key, { ownerId: 'unknown' }))).toBe('member-not-found');
  await updateTask(bo, key, { status: 'done' });
  expect(await readTask(key)).toMatchObject({ status: 'done', completedAt: expect.any(Number), dueAt: DUE_AT });
  await updateTask(cy, key, { status: 'open', ownerId: dee.userId, dueAt: null });
  expect(await readTask(key)).toMatchObject({ completedAt: null, dueAt: null, readerIds: [bo.userId, dee.userId] });
  expect([await deleteTask(cy), await deleteTask(dee), await deleteTask(dee)]).toEqual(['not-found', 'ok', 'ok']);
  expect(await readTask(key)).toBeUndefined();
});

test('notifications and the chip follow the task, under repeated and late triggers', async () => {
  const { ana, bo, cy, workspaceId } = await createTeam(backend);
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [], { isPublic: false });
  const [messageId] = await backend.insertMessages(hiring, [{ authorId: ana.userId, text: 'Salary' }]);
  const readChips = async () => (await backend.readMessage(hiring, messageId)).tasks;
  const listAllEvents = () => Promise.all([ana, bo, cy].map((person) => listEvents(workspaceId, person)));
  const device = await registerTestDevice(backend, bo);
  const key = await insertTask(backend, ana, {
    workspaceId,
    title: 'Draft',
    ownerId: bo.userId,
    source: { ...hiring, messageId },
  });
  const deliverCreation = await processWrite(key);
  await processWrite(key, () => updateTask(ana, key, { title: 'Offer' }));
  expect(await listAllEvents()).toEqual([[], ['assigned: Offer'], []]);
  expect(await device.drainBodies()).toEqual(['📋 Draft']);

  await processWrite(key, () => updateTask(ana, key, { ownerId: cy.userId, dueAt: DUE_AT }));
  await processWrite(key, () => updateTask(cy, key, { status: 'done' }));
  await deliverCreation();
  expect(await listAllEvents()).toEqual([['completed: Offer'], [], ['assigned: Offer']]);
  expect(await readChips()).toEqual([
    { id: key.taskId, creatorId: ana.userId, ownerId: cy.userId, dueAt: DUE_AT, status: 'done' },
  ]);

  await processWrite(key, () => updateTask(ana, key, { status: 'open' }));
  expect(await listEvents(workspaceId, cy)).toEqual(['assigned: Offer', 'reopened: Offer']);
  await processWrite(key, () => updateTask(ana, key, { isPrivate: true }));
  expect(await readChips()).toEqual([]);
  await processWrite(key, () => updateTask(ana, key, { status: 'done' }));
  expect(await listEvents(workspaceId, ana)).toEqual([]);

  await processWrite(key, () => backend.callFunction(ana, 'deleteTask', key));
  await deliverCreation();
  expect([await listAllEvents(), await readChips(), await device.drainBodies()].flat(2)).toEqual([]);
});

test('an open task is announced once, at 09:00 of its due date in the time zone of its owner', async () => {
  const { ana, bo, cy, workspaceId } = await createTeam(backend);
  const device = await registerTestDevice(backend, ana);
  const keys = [
    await insertTask(backend, ana, { workspaceId, title: 'Done', dueAt: DUE_AT, status: 'done' }),
    await insertTask(backend, ana, { workspaceId, title: 'Overdue', dueAt: Date.parse('2021-03-01') }),
  ];
  for (const [timeZone, owner] of Object.entries({ 'Pacific/Auckland': ana, 'America/Los_Angeles': bo, Invalid: cy })) {
    await dependencies.firestore.doc(`${getPresencePath(workspaceId)}/${owner.userId}`).set({ timeZone });
    keys.push(await insertTask(backend, owner, { workspaceId, title: timeZone, dueAt: DUE_AT }));
  }
  const countEventsAt = async (time) => {
    advanceClock(Date.parse(time) - clock.getTime());
    await announceDueTasks(dependencies);
    const tasks = await Promise.all(keys.map(readTask));
    await announceDueTasks(dependencies);
    expect(await Promise.all(keys.map(readTask))).toEqual(tasks);
    for (const task of tasks.filter(({ dueNotifiedAt }) => dueNotifiedAt))
      await handleTaskChange(dependencies, null, task);
    return Promise.all([ana, bo, cy].map(async (person) => (await listEvents(workspaceId, person)).length));
  };
  expect(await countEventsAt('2021-03-15T08:59+13:00')).toEqual([0, 0, 0]);
  expect(await countEventsAt('2021-03-15T09:00+13:00')).toEqual([1, 0, 0]);
  expect(await countEventsAt('2021-03-15T08:59-07:00')).toEqual([1, 0, 1]);
  expect(await countEventsAt('2021-03-15T09:00-07:00')).toEqual([1, 1, 1]);
  expect(await device.drainBodies()).toEqual(['⏰ Pacific/Auckland']);
});

test('the open tasks of a departed member return to their creator', async () => {
  const { ana, bo, workspaceId } = await createTeam(backend);
  const { userId } = bo;
  const openKey = await insertTask(backend, ana, { workspaceId, title: 'Open', ownerId: userId });
  const doneKey = await insertTask(backend, ana, { workspaceId, title: 'Done', ownerId: userId, status: 'done' });
  const personalKey = await insertTask(backend, bo, { workspaceId, title: 'Personal' });
  const listOwnersAfter = async (status) => {
    await dependencies.firestore.doc(`${getMembersPath(workspaceId)}/${userId}`).update({ status });
    await processWrite(openKey, () => returnOpenTasks(dependencies, { workspaceId, userId }));
    return (await Promise.all([openKey, doneKey, personalKey].map(readTask))).map((task) => task?.ownerId);
  };
  expect(await listOwnersAfter('active')).toEqual([userId, userId, userId]);
  expect(await listOwnersAfter('removed')).toEqual([ana.userId, userId, userId]);
  expect(await listOwnersAfter('deleted')).toEqual([ana.userId, userId, undefined]);
  expect(await listEvents(workspaceId, ana)).toEqual(['returned: Open']);
  await updateTask(ana, doneKey, { status: 'open' });
  expect(await readTask(doneKey)).toMatchObject({ ownerId: ana.userId, readerIds: [ana.userId] });
});

test('a shared task is listed for the readers of its conversation, in pages, and only its two people edit it', async () => {
  const { ana, bo, cy, dee, workspaceId, general } = await createTeam(backend);
  await backend.callFunction(ana, 'updateWorkspace', { workspaceId, membersCanCreateChannels: true });
  const hiring = await backend.createChannel(workspaceId, 'hiring', bo, [cy, dee], { isPublic: false });
  const direct = await backend.callFunction(bo, 'openDirectConversation', { workspaceId, userIds: [cy.userId] });
  const hiringKey = await insertTask(backend, bo, { workspaceId, title: 'Hiring', ownerId: cy.userId, source: hiring });
  await insertTask(backend, bo, { workspaceId, title: 'Direct', source: direct });
  await insertTask(backend, bo, { workspaceId, title: 'Private', source: general, isPrivate: true });
  for (const index of range(3))
    await insertTask(backend, ana, {
      workspaceId,
      title: `Step ${index}`,
      source: general,
      dueAt: DUE_AT + index * DAY_MS,
    });
  const listTitles = async (caller, filters = {}, cursor = null) => {
    const { items, nextCursor } = await backend.callFunction(caller, 'listTasks', {
      workspaceId,
      pageSize: 2,
      cursor,
      ...filters,
    });
    return [...items.map(({ title }) => title), ...(nextCursor ? await listTitles(caller, filters, nextCursor) : [])];
  };
  const steps = ['Step 0', 'Step 1', 'Step 2'];
  expect(await listTitles(ana)).toEqual(steps);
  expect((await listTitles(cy)).sort()).toEqual(['Direct', 'Hiring', ...steps]);
  expect(await listTitles(dee, { ownerId: cy.userId })).toEqual(['Hiring']);
  expect(await listTitles(cy, { ownerId: ana.userId })).toEqual(steps);
  expect(await getOutcome(listTitles(ana, hiring))).toBe('not-found');
  expect(await getOutcome(listTitles(ana, {}, 'a/b:c'))).toBe('invalid-request');

  expect(await getOutcome(updateTask(dee, hiringKey, { status: 'done' }))).toBe('task-read-only');
  expect(await getOutcome(updateTask(ana, hiringKey, { status: 'done' }))).toBe('not-found');
  await updateTask(cy, hiringKey, { isPrivate: true });
  expect(await listTitles(dee)).toEqual(steps);
});

test('completing a repeating task creates one next occurrence, which reopening withdraws unless it was edited', async () => {
  const { ana, workspaceId } = await createTeam(backend);
  const fields = { workspaceId, title: 'Rotate', recurrence: 'monthly' } as const;
  expect(await getOutcome(insertTask(backend, ana, fields))).toBe('task-recurrence-date');
  const key = await insertTask(backend, ana, { ...fields, dueAt: Date.parse('2099-01-31') });
  const listOpenDates = async () =>
    (await listDocuments(getTasksPath(workspaceId)))
      .filter(({ status }) => status === 'open')
      .map(({ dueAt }) => new Date(dueAt).toISOString().slice(0, 10))
      .sort();
  const setStatus = (taskKey, status) => processWrite(taskKey, () => updateTask(ana, taskKey, { status }));
  const deliverCompletion = await setStatus(key, 'done');
  expect(await listOpenDates()).toEqual(['2099-02-28']);
  await setStatus(key, 'open');
  await deliverCompletion();
  expect(await listOpenDates()).toEqual(['2099-01-31']);

  await setStatus(key, 'done');
  await setStatus({ workspaceId, taskId: (await readTask(key)).nextTaskId }, 'done');
  expect(await listOpenDates()).toEqual(['2099-03-31']);
  await setStatus(key, 'open');
  await setStatus(key, 'done');
  expect(await listOpenDates()).toEqual(['2099-03-31']);
});

test('the tasks of format 1 stay private', async () => {
  const { firestore } = await loadMigratedFormat1();
  const { docs } = await firestore.collection(getTasksPath(FORMAT_1.workspaceId)).get();
  expect(docs.length).toBeGreaterThan(0);
  for (const task of docs) expect(task.data()).toMatchObject({ isPrivate: true, audienceIds: [], description: '' });
  const messages = await firestore.collectionGroup('messages').get();
  expect(messages.docs.flatMap((message) => message.get('tasks') ?? [])).toEqual([]);
});
