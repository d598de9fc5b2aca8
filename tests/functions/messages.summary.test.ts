import { getSummariesPath } from '@domain/conversations/conversation';
import { createTeam } from '@dev/seed/team';
import { handleMessageChange } from '@functions/derivedData/messageTrigger';
import { backend, readDocument } from '../support/functions';
import { writeCreation, writeDeletion, writeEdit } from '../support/messageChanges';

test.each([
  ['in order', [0, 1, 2, 3]],
  ['in reverse', [3, 2, 1, 0]],
  ['repeatedly', [1, 3, 0, 2, 3, 1, 1]],
])('the summary shows no deleted or stale text when triggers run %s', async (_description, order) => {
  const { ana, general } = await createTeam(backend);
  const first = await writeCreation(backend, general, { authorId: ana.userId, text: 'Draft' });
  const second = await writeCreation(backend, general, { authorId: ana.userId, text: 'Confidential' });
  const changes = [
    first,
    second,
    await writeEdit(backend, first, { text: 'Final\ntext' }),
    await writeDeletion(backend, second),
  ];
  for (const index of order) await handleMessageChange(backend.dependencies, changes[index]);
  expect(await readDocument(getSummariesPath(general.workspaceId), 'general')).toMatchObject({
    lastMessage: { authorId: ana.userId, text: 'Final text' },
    lastMessageAt: first.after.createdAt,
    lastEditedAt: changes[3].after.deletedAt,
  });
});
