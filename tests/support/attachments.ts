// ─── attachments ─────────────────────────────────────────────────────────────
// Attaches and sends files through the composer.

import { mkdirSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { FileChooser, Page } from '@playwright/test';
import { getStackPath } from '@dev/stack/stackEnvironment';
import { chooseMenuItem, getButton, submitMessage } from './browser';

type ChosenFiles = Parameters<FileChooser['setFiles']>[0];

export function getFixturePath(name: string): string {
  return `tests/fixtures/media/${name}`;
}

/** Creates a file of zeros that takes no disk space, and returns its path. */
export function createSparseFile(name: string, sizeBytes: number): string {
  const filePath = getStackPath('files', name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, '');
  truncateSync(filePath, sizeBytes);
  return filePath;
}

/** Answers the file chooser that `openChooser` opens. */
export async function chooseFiles(page: Page, files: ChosenFiles, openChooser: () => Promise<void>): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), openChooser()]);
  await chooser.setFiles(files);
}

export async function attachFiles(page: Page, files: ChosenFiles, source = 'File'): Promise<void> {
  await getButton(page, 'Attach').last().click();
  await chooseFiles(page, files, () => chooseMenuItem(page, source));
}

export async function sendFiles(page: Page, files: ChosenFiles, caption = ''): Promise<void> {
  const stagedFile = page.getByTestId('staged-file').first();
  await attachFiles(page, files);
  await stagedFile.waitFor();
  await submitMessage(page, caption);
  await stagedFile.waitFor({ state: 'detached' });
}
