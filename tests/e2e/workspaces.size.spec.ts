import { range } from 'es-toolkit';
import { buildMemberNameIndex } from '@domain/search/nameIndex';
import { getMembersPath } from '@domain/workspaces/workspace';
import { insertConversation } from '@functions/conversations/conversationStore';
import { recordFirestoreTraffic } from '../../bench/firestoreTraffic';
import {
  getButton,
  getComposer,
  getConversationRow,
  getMessageRow,
  getTextbox,
  restartApp,
  submitMessage,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, test } from '../support/fixtures';

const readListenStream = (page) => page.evaluate(() => firestoreTraffic.listenResponses.map(({ text }) => text).join());

test('people and unjoined channels are read on demand, and what was seen starts offline', async ({
  backend,
  team: { workspaceId, ana, bo, general },
  openDevice,
  expectedErrors,
}) => {
  const { firestore } = backend.dependencies;
  const members = firestore.collection(getMembersPath(workspaceId));
  const template = (await members.doc(bo.userId).get()).data();
  const batch = firestore.batch();
  for (const [index, displayName] of [
    ...range(50).map((number) => `Eli ${number}`),
    'Yara Diaz',
    'Zoë Ångström',
  ].entries()) {
    const profile = { userId: `extra${index}`, displayName, email: `extra${index}@example.test` };
    batch.set(members.doc(profile.userId), { ...template, ...profile, ...buildMemberNameIndex(profile) });
  }
  await batch.commit();
  const unjoinedChannel = await backend.createChannel(workspaceId, 'garden-club', ana, [bo]);
  await backend.callFunction(ana, 'leaveChannel', unjoinedChannel);
  // More channels than the rules may read documents for one request.
  await firestore.runTransaction(async (transaction) => {
    const channel = {
      workspaceId,
      type: 'channel',
      topic: '',
      isPublic: true,
      creatorId: ana.userId,
      memberIds: [ana.userId],
    };
    for (const id of range(25).map((index) => `team-${index}`))
      insertConversation(backend.dependencies, transaction, { ...channel, id, name: id });
  });
  await backend.insertMessage(general, { authorId: ana.userId, text: 'Welcome' });
  const page = await openDevice(ana);
  await getConversationRow(page, 'general').waitFor();
  await page.addInitScript(recordFirestoreTraffic);
  await restartApp(page);

  await backend.insertMessage(unjoinedChannel, { authorId: bo.userId, text: 'Tomatoes are ripe' });
  await backend.insertMessage(general, { authorId: bo.userId, text: 'Good morning' });
  await expect(getConversationRow(page, 'general')).toContainText('Bo: Good morning');
  expect(await readListenStream(page)).not.toMatch(/garden-club|Yara|extra51/);

  await getConversationRow(page, 'general').click();
  await getComposer(page).pressSequentially('@angs');
  await page.getByRole('menuitem', { name: /Zoë Ångström/ }).click();
  await getComposer(page).press('End');
  await submitMessage(page, `${await getComposer(page).inputValue()}meet @yara, please`);
  await expect(getMessageRow(page, /meet/)).toContainText('@Yara Diaz');
  await expect.poll(async () => (await backend.listMessages(general)).at(-1).mentions).toEqual(['extra51', 'extra50']);
  const readCache = (name) =>
    page.evaluate((suffix) => Object.entries(localStorage).find(([key]) => key.endsWith(suffix))?.[1], name);
  await expect.poll(() => readCache(':messages:general')).toContain('meet');
  await expect.poll(() => readCache(':knownMembers')).toContain('Yara Diaz');

  await restartApp(page, '/channels');
  await getTextbox(page, 'Find a channel').fill('club');
  await getButton(page, /garden-club/).click();
  await expect(getMessageRow(page, 'Tomatoes are ripe')).toBeVisible();
  await backend.insertMessage(general, { authorId: bo.userId, text: 'Lunch?' });
  await backend.insertMessage(unjoinedChannel, { authorId: bo.userId, text: 'So are the beans' });
  await expect(getMessageRow(page, 'So are the beans')).toBeVisible();
  await expect(getButton(page, 'Join channel')).toBeVisible();

  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  await page.context().route(/google\.firestore|\/v1\/projects/, (route) => route.abort());
  await restartApp(page, '/');
  await getConversationRow(page, 'general').click();
  await expect(getMessageRow(page, /meet/)).toContainText('@Yara Diaz');
});
