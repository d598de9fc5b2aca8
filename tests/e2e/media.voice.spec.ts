import type { Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { createAudio } from '@dev/seed/demoFiles';
import { postFiles } from '@dev/seed/seedAttachments';
import { deleteMessage } from '@functions/messages/messageWrites';
import {
  confirmDialog,
  getButton,
  getComposer,
  getConversationRow,
  getConversationUrl,
  restartApp,
} from '../support/browser';
import { CONNECTION_ERROR_PATTERN, expect, fullBrowserTest as test } from '../support/fixtures';
import { performLongPress, startTouch } from '../support/gestures';

const VOICE_MESSAGE = { attachments: [{ kind: 'voice', mime: 'audio/mp4', waveform: expect.any(Array) }] };

const getMicrophoneButton = (page: Page) => getButton(page, 'Record a voice message');
const waitForRecordedSecond = (page: Page) => expect(page.getByRole('timer')).toHaveText(/[1-9]/);

async function playVoiceMessage(page: Page) {
  await expect(page.getByTestId('message-row')).not.toContainText('Pending');
  const mediaRequest = page.waitForRequest((request) => request.resourceType() === 'media');
  await getButton(page, 'Play Voice message').click();
  const recording = await (await fetch((await mediaRequest).url())).arrayBuffer();
  const track = await new Input({ source: new BufferSource(recording), formats: [MP4] }).getPrimaryAudioTrack();
  return { codec: await track.getCodec(), durationSec: await track.computeDuration() };
}

test('hold records, a slide cancels or locks, and release sends AAC', async ({ backend, team, openDevice }) => {
  const url = getConversationUrl(team.general);
  const [page, boPage] = await Promise.all([
    openDevice(team.ana, url, { hasTouch: true, permissions: ['microphone'] }),
    openDevice(team.bo, url),
  ]);
  const holdAndSlide = async (deltaX: number, deltaY: number) => {
    const touch = await startTouch(getMicrophoneButton(page));
    await expect(page.getByText('Slide to cancel')).toBeVisible();
    await waitForRecordedSecond(page);
    await touch.moveBy(deltaX, deltaY);
    await touch.release();
  };

  await holdAndSlide(-150, 0);
  await expect(getComposer(page)).toBeVisible();
  await holdAndSlide(0, -100);
  await expect(getButton(page, 'Stop recording')).toBeEnabled();
  await getButton(page, 'Delete recording').click();
  await confirmDialog(page, 'Delete');
  await holdAndSlide(0, 0);

  expect(await playVoiceMessage(boPage)).toMatchObject({ codec: 'aac' });
  expect(await backend.listMessages(team.general)).toMatchObject([VOICE_MESSAGE]);

  await getMicrophoneButton(boPage).click();
  await expect(boPage.getByText(/blocking the microphone/)).toBeVisible();
});

test('releasing the mouse sends, a long press on the waveform opens the menu, and deletion stops the sound', async ({
  backend,
  team,
  openDevice,
}) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general), { permissions: ['microphone'] });
  await getMicrophoneButton(page).hover();
  await page.mouse.down();
  await waitForRecordedSecond(page);
  await page.mouse.up();
  await expect.poll(() => backend.listMessages(team.general)).toMatchObject([VOICE_MESSAGE]);

  const { id } = await postFiles(backend, team.bo, team.general, [await createAudio('Long.wav', 'audio', 200)]);
  await getButton(page, 'Play Long.wav').click();
  const getLockScreenTitle = () => page.evaluate(() => navigator.mediaSession.metadata?.title);
  await expect.poll(getLockScreenTitle).toBe('Long.wav');
  const { firestore } = backend.dependencies;
  const message = await backend.readMessage(team.general, id);
  await firestore.runTransaction(async (transaction) =>
    deleteMessage(firestore, transaction, team.workspaceId, message),
  );
  await expect.poll(getLockScreenTitle).toBeUndefined();

  const phone = await openDevice(team.bo, getConversationUrl(team.general), { hasTouch: true });
  await performLongPress(phone.getByRole('slider'));
  await expect(phone.getByRole('menuitem', { name: 'Forward' })).toBeVisible();
  await expect(phone.locator('[role="slider"]')).toHaveAttribute('aria-valuenow', '0');
});

test('a disconnected microphone keeps a first recording made offline, which is sent as AAC', async ({
  backend,
  team,
  expectedErrors,
  openDevice,
}) => {
  expectedErrors.push(CONNECTION_ERROR_PATTERN);
  const page = await openDevice(team.ana, getConversationUrl(team.general), { permissions: ['microphone'] });
  const streams = await page.evaluateHandle(() => {
    const openedStreams: Promise<MediaStream>[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) => (openedStreams[0] = getUserMedia(constraints));
    return openedStreams;
  });
  await getMicrophoneButton(page).waitFor();
  await page.context().setOffline(true);
  await getMicrophoneButton(page).click();
  await waitForRecordedSecond(page);
  await streams.evaluate(async ([stream]) => (await stream).getTracks()[0].stop());

  await expect(page.getByText(/recording was interrupted/)).toBeVisible();
  await expect(getButton(page, 'Play Voice message')).toBeVisible();
  await getButton(page, 'Send voice message').click();
  await expect(getButton(page.getByTestId('message-row'), 'Play Voice message')).toBeVisible();
  await expect(getComposer(page)).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(() => backend.listMessages(team.general)).toMatchObject([VOICE_MESSAGE]);
  expect(await playVoiceMessage(page)).toMatchObject({ codec: 'aac' });
});

test('the keyboard records, and a reload during a recording leaves a draft', async ({ backend, team, openDevice }) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general), { permissions: ['microphone'] });
  await getMicrophoneButton(page).press('Enter');
  await getButton(page, 'Delete recording').press('Enter');
  await getButton(page.getByRole('dialog'), 'Delete').press('Enter');
  await expect(getMicrophoneButton(page)).toBeFocused();
  await page.keyboard.press('Enter');
  // The stored entry describes a checkpoint only after that checkpoint's bytes are stored, except for the first.
  const readEntry = () =>
    page.evaluate(() => Object.entries(localStorage).find(([key]) => /:outbox:(?!write:)/.test(key)));
  await expect.poll(readEntry).toBeDefined();
  await expect.poll(readEntry).not.toEqual(await readEntry());

  await restartApp(page, '/');
  await expect(getConversationRow(page, 'general')).toContainText('Draft: Voice message');
  await getConversationRow(page, 'general').click();
  await expect(getButton(page, 'Play Voice message')).toBeVisible();
  expect(await backend.listMessages(team.general)).toEqual([]);
  await getButton(page, 'Send voice message').press('Enter');
  await expect.poll(() => backend.listMessages(team.general)).toMatchObject([VOICE_MESSAGE]);
  expect((await playVoiceMessage(page)).durationSec).toBeGreaterThan(0);
});
