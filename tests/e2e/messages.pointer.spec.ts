import AxeBuilder from '@axe-core/playwright';
import { range } from 'es-toolkit';
import { buildMessageLink } from '@domain/messages/messageLink';
import {
  clickToolbarButton,
  getButton,
  getContextOptions,
  getConversationUrl,
  getMessageRow,
  submitMessage,
  WIDE_VIEWPORT,
} from '../support/browser';
import { expect, test } from '../support/fixtures';
import { performLongPress, startTouch } from '../support/gestures';

async function insertTexts(backend, { bo, general }, texts) {
  for (const text of texts) await backend.insertMessage(general, { authorId: bo.userId, text });
}

test('a mouse reacts with one click and gets menus at the pointer, and arrow keys do the same', async ({
  backend,
  team,
  openDevice,
}) => {
  await insertTexts(backend, team, ['First', 'Second']);
  const page = await openDevice(team.ana, getConversationUrl(team.general), { viewport: WIDE_VIEWPORT });
  const [firstRow, secondRow] = [getMessageRow(page, 'First'), getMessageRow(page, 'Second')];
  const popover = page.getByTestId('popover');
  await clickToolbarButton(page, 'Second', 'React with 👍');
  await expect(secondRow.getByRole('checkbox', { name: '👍 1: Ana Lee' })).toBeChecked();

  const textBox = await firstRow.getByTestId('message-text').boundingBox();
  await page.mouse.click(textBox.x + 5, textBox.y + 5, { button: 'right' });
  await expect.poll(async () => Math.abs((await popover.boundingBox()).x - textBox.x - 5)).toBeLessThan(2);
  await expect(popover).toBeInViewport({ ratio: 1 });
  expect((await new AxeBuilder({ page }).include('[data-popover]').analyze()).violations).toEqual([]);
  await getButton(popover, 'Add reaction').click();
  await expect(popover.getByRole('textbox').or(popover.getByRole('searchbox'))).toBeFocused();
  await page.keyboard.type('rocket');
  await page.keyboard.press('Enter');
  await expect(firstRow.getByRole('checkbox', { name: '🚀 1: Ana Lee' })).toBeChecked();

  await page.mouse.move(0, 0);
  await getButton(secondRow, 'Message actions').focus();
  await page.keyboard.press('ArrowUp');
  await expect(getButton(firstRow, 'Message actions')).toBeFocused();
  await expect(firstRow.getByRole('toolbar')).toBeVisible();
  for (const key of ['Home', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  await expect(firstRow.getByRole('checkbox', { name: '✅ 1: Ana Lee' })).toBeChecked();
  for (const key of ['End', 'Enter']) await page.keyboard.press(key);
  await expect(page.getByRole('menuitem', { name: 'Reply in thread' })).toBeFocused();
  await page.keyboard.press('ArrowDown');
  await expect(page.getByRole('menuitem', { name: 'Quote' })).toBeFocused();
  await page.keyboard.press('f');
  await expect(page.getByRole('menuitem', { name: 'Forward' })).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(getButton(firstRow, 'Message actions')).toBeFocused();
});

test('a finger swipes to quote, and gets a sheet below the chosen message', async ({ backend, team, openDevice }) => {
  await insertTexts(backend, team, ['Budget approved']);
  const page = await openDevice(team.ana, getConversationUrl(team.general), { hasTouch: true });
  const row = getMessageRow(page, 'Budget approved');
  const touch = await startTouch(row);
  for (const distance of range(20, 140, 20)) await touch.moveBy(-distance, 0);
  await touch.release();
  await expect(getButton(page, 'Remove quote')).toBeVisible();

  await performLongPress(row.getByTestId('message-text'));
  await expect(page.getByTestId('menu-preview')).toContainText('Budget approved');
  await expect(page.getByTestId('menu-preview')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('popover')).toBeHidden();
});

test('long text expands in place, code is copied whole, and only readers see a linked message', async ({
  backend,
  team,
  openDevice,
}) => {
  const { ana, bo, cy, general, workspaceId } = team;
  const hiring = await backend.createChannel(workspaceId, 'hiring', ana, [bo], { isPublic: false });
  const { id: messageId } = await backend.insertMessage(hiring, { authorId: bo.userId, text: 'Offer sent' });
  const link = buildMessageLink(getContextOptions().baseURL, { ...hiring, parentId: null, messageId });
  const code = range(30)
    .map((index) => `const value${index} = '${'wide '.repeat(15)}';`)
    .join('\n');
  await insertTexts(backend, team, [`\`\`\`js\n${code}\n\`\`\``, link]);
  const page = await openDevice(ana, getConversationUrl(general));
  const cyPage = await openDevice(cy, getConversationUrl(general));
  await expect(getButton(page, 'Open linked message. Bo Kim: Offer sent')).toBeVisible();
  await expect(getMessageRow(cyPage, link)).toBeVisible();

  await expect(page.getByText('const', { exact: true })).toHaveCount(8);
  expect(
    await page.getByRole('group', { name: 'Code' }).evaluate((element) => element.scrollWidth / element.clientWidth),
  ).toBeGreaterThan(2);
  await getButton(page, 'Copy code').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  await getButton(page, 'Show all 30 lines').click();
  await expect(page.getByText('const', { exact: true })).toHaveCount(30);
  await expect(cyPage.getByText('Offer sent')).toHaveCount(0);

  await backend.insertMessage(general, { authorId: ana.userId, text: 'x\n'.repeat(1999) + 'y' });
  await submitMessage(page, 'End');
  const longRow = page.getByTestId('message-row').filter({ hasText: 'x x x' });
  await expect(getMessageRow(page, 'End')).not.toContainText('Pending');
  await expect(longRow).toBeInViewport({ ratio: 0.99 });
  await getButton(longRow, 'Show more').click();
  await expect(longRow).toContainText('x y');
  await expect.poll(async () => (await longRow.boundingBox()).y).toBeGreaterThan(0);
});
