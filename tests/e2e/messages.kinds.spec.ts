import { EMPTY_MESSAGE_CONTENT } from '@domain/messages/message';
import { insertImportedMessages } from '@functions/derivedData/insertImportedMessages';
import { chooseMessageAction, confirmDialog, getConversationRow, getVisibleText } from '../support/browser';
import { expect, test } from '../support/fixtures';

const UNSUPPORTED_TEXT = 'Update Halyard to see this message';

test('an unknown kind asks for an update, an import is not unread, and a pinned forward is deleted', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, cy, general } = team;
  const forward = await backend.insertMessage(general, {
    kind: 'forward',
    authorId: ana.userId,
    forwardedAuthorId: cy.userId,
    text: 'Budget draft',
    reactions: { '👍': [bo.userId] },
    pinnedById: bo.userId,
    pinnedAt: Date.now(),
  });
  await insertImportedMessages(backend.dependencies, general, [
    {
      id: 'imported',
      authorId: bo.userId,
      parentId: null,
      kindFields: { kind: 'text' },
      content: { ...EMPTY_MESSAGE_CONTENT, text: 'From the archive' },
      history: { createdAt: forward.createdAt + 1 },
    },
  ]);
  await backend.insertMessage(general, { kind: 'futureKind', authorId: bo.userId, text: 'Raw content' });

  const page = await openDevice(ana);
  const row = getConversationRow(page, 'general');
  await expect(row).toContainText(UNSUPPORTED_TEXT);
  await expect(row.getByText('1', { exact: true })).toBeVisible();
  await row.click();
  await expect(page.getByTestId('message-row').getByText(UNSUPPORTED_TEXT)).toBeVisible();
  await expect(getVisibleText(page, 'From the archive')).toBeVisible();

  await chooseMessageAction(page, 'Budget draft', 'Delete');
  await confirmDialog(page, 'Delete');
  await expect(getVisibleText(page, 'Message deleted')).toBeVisible();
  expect(await backend.readMessage(general, forward.id)).not.toHaveProperty('forwardedAuthorId');
});
