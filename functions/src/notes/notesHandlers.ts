// ─── notesHandlers ───────────────────────────────────────────────────────────
// The handlers of this area's callables.

import { postNotes } from './postNotes';
import { summarizeNotes } from './summarizeNotes';
import { setTranscription, transcribeChunk } from './transcription';

export const notesHandlers = {
  postNotes,
  setTranscription,
  summarizeNotes,
  transcribeChunk,
};
