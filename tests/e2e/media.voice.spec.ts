import type { Page } from '@playwright/test';
import { BufferSource, Input, MP4 } from 'mediabunny';
import { getButton, getComposer, getConversationUrl } from '../support/browser';
import { expect, test } from '../support/fixtures';
import { startTouch } from '../support/gestures';

const getMicrophoneButton = (page: Page) => getButton(page, 'Record a voice message');
const waitForRecordedSecond = (page: Page) => expect(page.getByRole('timer')).toHaveText(/0:0[1-9]/);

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
  await holdAndSlide(0, 0);

  const mediaRequest = boPage.waitForRequest((request) => request.resourceType() === 'media');
  await getButton(boPage, 'Play Voice message').click();
  const recording = await (await fetch((await mediaRequest).url())).arrayBuffer();
  const track = await new Input({ source: new BufferSource(recording), formats: [MP4] }).getPrimaryAudioTrack();
  expect(await track.getCodec()).toBe('aac');
  expect(await backend.listMessages(team.general)).toMatchObject([
    { attachments: [{ kind: 'voice', mime: 'audio/mp4', waveform: expect.any(Array) }] },
  ]);

  await getMicrophoneButton(boPage).click();
  await expect(boPage.getByText(/blocking the microphone/)).toBeVisible();
});

test('a click records, and a disconnected microphone keeps the recording', async ({ team, openDevice }) => {
  const page = await openDevice(team.ana, getConversationUrl(team.general), { permissions: ['microphone'] });
  const streams = await page.evaluateHandle(() => {
    const openedStreams: Promise<MediaStream>[] = [];
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) => (openedStreams[0] = getUserMedia(constraints));
    return openedStreams;
  });
  await getComposer(page).fill('Listen to this');
  await getButton(page, 'Send').dblclick({ delay: 30 });
  await page.waitForTimeout(1000);
  await expect(page.getByRole('timer')).toBeHidden();
  await getMicrophoneButton(page).click();
  await waitForRecordedSecond(page);
  await streams.evaluate(async ([stream]) => (await stream).getTracks()[0].stop());

  await expect(page.getByText(/recording was interrupted/)).toBeVisible();
  await expect(getButton(page, 'Play Voice message')).toBeVisible();
  await getButton(page, 'Send voice message').click();
  await expect(getButton(page.getByTestId('message-row'), 'Play Voice message')).toBeVisible();
  await expect(getComposer(page)).toBeVisible();
});
