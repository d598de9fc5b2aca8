// ─── callVideo ───────────────────────────────────────────────────────────────
// The props that the phone and browser versions of CallVideo share.

export interface CallVideoProps {
  stream: MediaStream;
  objectFit: 'cover' | 'contain';
  isMirrored: boolean;
}
