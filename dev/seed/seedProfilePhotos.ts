// ─── seedProfilePhotos ───────────────────────────────────────────────────────
// Gives one of the demo's people a drawn profile photo.

import sharp from 'sharp';
import { handleUserUpdate } from '@functions/auth/userTrigger';
import type { LocalBackend } from './localBackend';
import type { Team } from './team';

const SAILBOAT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="384" height="384" viewBox="0 0 100 100">
  <rect width="100" height="100" fill="#fdba74"/><circle cx="74" cy="34" r="11" fill="#fef3c7"/>
  <rect y="70" width="100" height="30" fill="#0e7490"/><path d="M48 16v48H22zM52 28v36h20z" fill="#fff"/>
  <path d="M22 67h54l-9 11H31z" fill="#7c2d12"/>
</svg>`;

export async function seedProfilePhotos(backend: LocalBackend, { dee }: Team): Promise<void> {
  const jpeg = await sharp(Buffer.from(SAILBOAT_SVG)).jpeg().toBuffer();
  await backend.callFunction(dee, 'setProfilePhoto', { jpegBase64: jpeg.toString('base64') });
  await handleUserUpdate(backend.dependencies, dee.userId);
}
