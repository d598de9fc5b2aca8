// ─── mediaHandlers ───────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { signMediaUrls } from './downloads';
import { setProfilePhoto } from './profilePhotos';
import { cancelUpload, completeUpload, startUpload } from './uploads';

export const mediaHandlers = {
  cancelUpload,
  completeUpload,
  setProfilePhoto,
  signMediaUrls,
  startUpload,
};
